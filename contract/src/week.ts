import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { lightFormat } from 'date-fns/lightFormat';
import { setISOWeek } from 'date-fns/setISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DATE_PATTERN = 'yyyy-MM-dd';

/** An ISO week with its week-year, such as `2027-W01`. Sorts by time as text. */
export type WeekId = string;
/** A calendar date on the driver's own clock, such as `2027-01-06`. Sorts by time as text. */
export type LocalDate = string;

export const weekIdSchema = z
  .string()
  .regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/, 'Expected an ISO week such as 2027-W01');
export const localDateSchema = z.iso.date();
/** Minutes east of UTC. */
export const utcOffsetSchema = z
  .int()
  .min(-12 * 60)
  .max(14 * 60);

/** Nearly every call asks about the same few days, and the calendar has few enough to keep them all. */
function remembering<Key>(compute: (key: Key) => string) {
  const known = new Map<Key, string>();
  return (key: Key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as string;
  };
}

const dateOfDay = remembering((day: number) => new Date(day * DAY_MS).toISOString().slice(0, DATE_PATTERN.length));

export function localDateAt(epochMs: number, utcOffsetMin: number): LocalDate {
  return dateOfDay(Math.floor((epochMs + utcOffsetMin * MINUTE_MS) / DAY_MS));
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return localDateAt(Date.parse(date) + days * DAY_MS, 0);
}

/** date-fns reads a `Date` in the machine's own zone. Noon there is on the same date in any zone and season. */
const atNoon = (date: LocalDate) => new Date(`${date}T12:00:00`);

export const weekOfDate = remembering((date: LocalDate): WeekId => {
  const noon = atNoon(date);
  return `${getISOWeekYear(noon)}-W${String(getISOWeek(noon)).padStart(2, '0')}`;
});

export function weekAt(epochMs: number, utcOffsetMin: number): WeekId {
  return weekOfDate(localDateAt(epochMs, utcOffsetMin));
}

export const mondayOf = remembering((weekId: WeekId): LocalDate => {
  const [year, week] = weekId.split('-W');
  // 4 January is always in week 1.
  return lightFormat(startOfISOWeek(setISOWeek(atNoon(`${year}-01-04`), Number(week))), DATE_PATTERN);
});

export function shiftWeek(weekId: WeekId, weeks: number): WeekId {
  return weekOfDate(shiftDate(mondayOf(weekId), weeks * 7));
}

/** The instant of the Monday 00:00 that ends the week, on a clock with this offset. */
export function weekClosesAt(weekId: WeekId, utcOffsetMin: number): number {
  return Date.parse(shiftDate(mondayOf(weekId), 7)) - utcOffsetMin * MINUTE_MS;
}

/** ISO 8601 with the phone's offset, which gives the server a local date but no zone or place. */
export function stampWithOffset(epochMs: number, utcOffsetMin: number): string {
  const wallClock = new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(utcOffsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

export function offsetOfStamp(stamp: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(stamp) ?? [];
  if (!sign) return 0;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}
