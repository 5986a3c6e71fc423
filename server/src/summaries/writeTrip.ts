import { weekClosesAt } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { withDriveDates } from '../streaks/streak';
import { STREAK_COLUMNS, streakValues } from '../streaks/streakStore';
import type { Ledger } from './ledger';
import { assertPlausibleDay } from './plausibility';
import type { Trip } from './trip';
import { TOTAL_COLUMNS, withTrip, type WeekTotals } from './weekTotals';

const writing = (streakSql: string) => `
  WITH driver AS (
    UPDATE users SET revision = revision + 1, utc_offset_at = greatest(utc_offset_at, $3) ${streakSql}
    WHERE id = $1 AND revision = $2 RETURNING id
  ), trip AS (
    INSERT INTO trip_summaries (user_id, trip_id, week_id, distance_m, duration_s, score, ended_at, start_date, end_date)
    SELECT id, $4, $5, $6, $7, $8, $9, $10, $11 FROM driver
  )
  INSERT INTO driver_weeks (user_id, week_id, ${TOTAL_COLUMNS}, closes_at, awaiting_seat)
  SELECT id, $5, $12, $13, $14, to_timestamp($15), $16, true FROM driver
  ON CONFLICT (user_id, week_id) DO UPDATE SET (${TOTAL_COLUMNS}) = ($12, $13, $14, to_timestamp($15))
  RETURNING user_id`;

const WRITE = writing('');
const WRITE_WITH_STREAK = writing(`, (${STREAK_COLUMNS}) = ($17, $18, $19)`);

/** Stores the trip and gives its week's new totals, or does nothing if the driver has changed since the ledger. */
export async function writeTrip(db: Queryable, ledger: Ledger, trip: Trip): Promise<WeekTotals | undefined> {
  const { tripId, weekId, distanceM, durationS, score } = trip.summary;
  assertPlausibleDay(ledger.others.sameDayM + distanceM);
  const totals = withTrip(ledger.others, trip);
  const streak = ledger.history && streakValues(withDriveDates(ledger.history, [trip.startDate, trip.endDate]));
  const written = await db.query(streak ? WRITE_WITH_STREAK : WRITE, [
    ...[ledger.id, ledger.revision, new Date(trip.offsetSeenAt)],
    ...[tripId, weekId, distanceM, durationS, score, new Date(trip.end), trip.startDate, trip.endDate],
    ...[totals.distanceM, totals.scoredDistanceM, totals.scoreMetres, totals.reachedAt],
    new Date(weekClosesAt(weekId, ledger.utcOffsetMin)),
    ...(streak ?? []),
  ]);
  return written.length > 0 ? totals : undefined;
}
