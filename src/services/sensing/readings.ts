import type { LocationObject } from 'expo-location';
import { z } from 'zod';
import type { PhonePlatform } from '@/types/permissions';
import type { SensedEvent } from '@/types/sensing';
import type { JournalEntry } from '../../../modules/drive-sensing/types';

const t = z.number().transform(Math.round);

// iOS says "unknown" with a negative accuracy, and Android with zero.
const knownAccuracy = (metres: number | null) => (metres !== null && metres > 0 ? metres : null);

const journalEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('coarse'),
    t,
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().transform(knownAccuracy),
  }),
  z.object({
    type: z.literal('activity'),
    t,
    activity: z.enum(['automotive', 'walking', 'running', 'cycling', 'stationary', 'unknown']),
    confidence: z.enum(['low', 'medium', 'high']),
  }),
  z.object({
    type: z.literal('command'),
    t,
    command: z.enum(['start', 'stop']),
    source: z.enum(['control', 'carconnect']),
  }),
  z.object({ type: z.literal('tick'), t }),
  z.object({ type: z.literal('clockChange'), t, shiftMs: t }),
]);

/** An entry cut short by a kill or a full disk is skipped, so that it cannot hold up the rest. */
export function readJournalEvents(entries: JournalEntry[]): SensedEvent[] {
  return entries.flatMap(({ json }) => {
    try {
      return [journalEventSchema.parse(JSON.parse(json))];
    } catch {
      return [];
    }
  });
}

function knownSpeed({ speed, heading }: LocationObject['coords'], platform: PhonePlatform): number | null {
  if (speed === null || speed < 0) return null;
  // Android sends zero for both when it has neither. A zero beside a real heading is a car that has stopped.
  if (platform === 'android' && speed === 0 && !heading) return null;
  return speed;
}

export function readFix({ coords, timestamp }: LocationObject, platform: PhonePlatform): SensedEvent {
  return {
    type: 'fix',
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: knownSpeed(coords, platform),
    accuracyM: knownAccuracy(coords.accuracy),
  };
}
