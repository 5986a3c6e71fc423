import { parseISO } from 'date-fns/parseISO';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { metresBetween } from '@/recording/geo';
import type { Fix } from '@/types/sensing';
import { TIME_RANGE, toLogEvent } from './eventSchema';
import { DriveLogError, type LogEvent } from './types';

const BREAK = { ms: 15 * 60_000, metres: 150 };
const HAS_ZONE = /:\d\d([.,]\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;
const MAX_TIME_LENGTH = 40;
const MAX_DEPTH = 100;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  maxNestedTags: MAX_DEPTH,
});

function children(node: unknown, name: string): unknown[] {
  return typeof node === 'object' && node !== null && name in node ? [Reflect.get(node, name) as unknown].flat() : [];
}

function textOf(node: unknown): string | undefined {
  const text = typeof node === 'string' ? node : children(node, '#text')[0];
  return typeof text === 'string' && text !== '' ? text : undefined;
}

/** GPX 1.0 has `speed` on the point. In 1.1 each app nests it somewhere of its own under `extensions`. */
function findNumber(node: unknown, name: RegExp): number | undefined {
  if (typeof node !== 'object' || node === null) return undefined;
  for (const [key, child] of Object.entries(node)) {
    const text = name.test(key) ? textOf(child) : undefined;
    const found = text === undefined ? findNumber(child, name) : Number(text);
    if (found !== undefined) return found;
  }
}

function timeOf(text: string, where: string): number {
  // GPX times are UTC, so one with no zone must not be read on this computer's clock.
  const shown = text.slice(0, MAX_TIME_LENGTH);
  const upper = shown.toUpperCase();
  const t = parseISO(HAS_ZONE.test(upper) ? upper : `${upper}Z`).getTime();
  if (shown === text && t >= TIME_RANGE.min && t <= TIME_RANGE.max) return t;
  throw new DriveLogError(
    `${where} has the time "${shown}". Expected one like 2027-01-06T08:30:00Z, from 1990 to 2100.`,
  );
}

function fixOf(point: unknown, index: number): LogEvent[] {
  const where = `Track point ${index + 1}`;
  const time = textOf(children(point, 'time')[0]);
  if (time === undefined) return [];
  const fix = {
    type: 'fix',
    t: timeOf(time, where),
    lat: findNumber(point, /^lat$/),
    lon: findNumber(point, /^lon$/),
    speedMps: findNumber(point, /^speed$/i),
    accuracyM: findNumber(point, /^(accuracy|hacc)$/i),
  };
  return [toLogEvent(fix, where)];
}

/** Stops at once at the limit of depth, and lets most other damage pass. */
function parseLeniently(text: string): unknown {
  try {
    return parser.parse(text);
  } catch (error) {
    throw new DriveLogError(`The XML cannot be read: ${String(error).slice(0, 200)}`);
  }
}

function parse(text: string): unknown {
  const parsed = parseLeniently(text);
  const verdict = XMLValidator.validate(text);
  if (verdict === true) return parsed;
  const { line, msg } = verdict.err;
  // The validator reports a file that was cut short as a list of the open tags, at line 1.
  if (msg.startsWith("Invalid '[")) throw new DriveLogError('The XML is broken: it ends before its tags are closed.');
  throw new DriveLogError(`The XML is broken at line ${line}: ${msg.slice(0, 200)}`);
}

/** A track has no motion readings, so Start is pressed at its beginning and after each long break. */
function withCommands(fixes: LogEvent[]): LogEvent[] {
  const press = (command: 'start' | 'stop', t: number): LogEvent => ({ type: 'command', t, command, source: 'manual' });
  const events: LogEvent[] = [];
  let rest: Fix | null = null;
  for (const fix of fixes.filter((event) => event.type === 'fix')) {
    if (!rest || metresBetween(rest, fix) > BREAK.metres) {
      if (rest && fix.t - rest.t > BREAK.ms) events.push(press('stop', fix.t - 2));
      if (!rest || fix.t - rest.t > BREAK.ms) events.push(press('start', fix.t - 1));
      rest = fix;
    }
    events.push(fix);
  }
  return [...events, press('stop', (fixes.at(-1)?.t ?? 0) + 1)];
}

export function readGpx(text: string): LogEvent[] {
  const roots = children(parse(text), 'gpx');
  if (roots.length === 0) throw new DriveLogError('This is XML but not GPX, so it is not a drive log.');
  const points = ['trk', 'trkseg', 'trkpt'].reduce((nodes, name) => nodes.flatMap((n) => children(n, name)), roots);
  if (points.length === 0) {
    throw new DriveLogError('This GPX file has no track points. A planned route or waypoints have no times to play.');
  }
  const fixes = points.flatMap(fixOf).sort((a, b) => a.t - b.t);
  if (fixes.length === 0) throw new DriveLogError('This GPX track has no times. Export it again with timestamps.');
  return withCommands(fixes);
}
