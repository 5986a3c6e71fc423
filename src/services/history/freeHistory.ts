import { localDateAt, shiftDate, type LocalDate } from '@driving-tracker/contract';
import type { Clock } from '../clock';

const FREE_DATES = 7;
const MINUTE_MS = 60_000;

export const todayOn = (clock: Clock, now: number): LocalDate => localDateAt(now, clock.utcOffsetMin(now));

/** The midnight that begins the free tier's history: today and the six dates before. */
export function freeHistoryStart(clock: Clock, now: number): number {
  const utcMidnight = Date.parse(shiftDate(todayOn(clock, now), 1 - FREE_DATES));
  // The clocks may have changed since, so the offset is read again near that midnight.
  const nearMidnight = utcMidnight - clock.utcOffsetMin(now) * MINUTE_MS;
  return utcMidnight - clock.utcOffsetMin(nearMidnight) * MINUTE_MS;
}
