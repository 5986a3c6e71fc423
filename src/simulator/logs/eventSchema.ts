import { z } from 'zod';
import { DriveLogError, type LogEvent } from './types';

export const TIME_RANGE = { min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) };
const NOT_A_TIME = 'expected a time between 1990 and 2100, in epoch milliseconds';

const time = z.number(NOT_A_TIME).min(TIME_RANGE.min, NOT_A_TIME).max(TIME_RANGE.max, NOT_A_TIME).transform(Math.round);
/** Receivers write a negative number for "unknown". */
const measure = z
  .number()
  .nullish()
  .transform((value) => (value === undefined || value === null || value < 0 ? null : value));
const position = { t: time, lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180), accuracyM: measure };

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('fix'), ...position, speedMps: measure }),
  z.object({ type: z.literal('coarse'), ...position }),
  z.object({
    type: z.literal('activity'),
    t: time,
    activity: z.enum(['automotive', 'walking', 'running', 'cycling', 'stationary', 'unknown']),
    confidence: z.enum(['low', 'medium', 'high']),
  }),
  z.object({
    type: z.literal('command'),
    t: time,
    command: z.enum(['start', 'stop']),
    source: z.enum(['manual', 'control', 'carconnect']),
  }),
  z.object({ type: z.literal('kill'), t: time, untilT: time }),
]);

/** `where` names the line or the point for the error. */
export function toLogEvent(value: unknown, where: string): LogEvent {
  const { data, error } = eventSchema.safeParse(value);
  if (data) return data;
  const [issue] = error.issues;
  throw new DriveLogError(`${where} has a bad "${issue?.path.join('.') || 'type'}": ${issue?.message}.`);
}
