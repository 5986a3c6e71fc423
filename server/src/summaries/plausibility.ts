import { offsetOfStamp, TRIP_LIMITS, utcOffsetSchema, weekAt, type TripSummary } from '@driving-tracker/contract';
import { Refusal } from '../http/refusal';

const { minDistanceM, minDurationS, maxDurationS, maxAverageKmh, maxDayDistanceM, maxFutureMs } = TRIP_LIMITS;
/** Anything earlier comes from a clock that was never set. */
const EARLIEST_YEAR = 2000;

const impossible = (reason: string) => new Refusal('impossible_summary', reason);

export function assertPlausible({ weekId, distanceM, durationS, endedAt }: TripSummary, now: number): void {
  const end = Date.parse(endedAt);
  const offsetMin = offsetOfStamp(endedAt);
  if (distanceM < minDistanceM) throw impossible(`A trip is at least ${minDistanceM} m long`);
  if (durationS < minDurationS) throw impossible(`A trip lasts at least ${minDurationS} s`);
  if (durationS > maxDurationS) throw impossible(`A trip lasts at most ${maxDurationS / 3600} hours`);
  if (distanceM * 3600 > maxAverageKmh * 1000 * durationS) throw impossible('No car covers that distance in that time');
  if (!utcOffsetSchema.safeParse(offsetMin).success) throw impossible('No time zone has the UTC offset of endedAt');
  if (end < Date.UTC(EARLIEST_YEAR)) throw impossible(`endedAt is before the year ${EARLIEST_YEAR}`);
  if (end > now + maxFutureMs)
    throw new Refusal('ends_in_future', "endedAt is in the future. Check the phone's clock.");
  const endWeek = weekAt(end, offsetMin);
  if (weekId !== endWeek) throw impossible(`The trip ended in ${endWeek}, not in ${weekId}`);
}

export function assertPlausibleDay(dayDistanceM: number): void {
  if (dayDistanceM > maxDayDistanceM) throw impossible(`A day's trips add up to at most ${maxDayDistanceM / 1000} km`);
}
