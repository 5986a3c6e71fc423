import {
  localDateAt,
  offsetOfStamp,
  weekClosesAt,
  type RankChange,
  type TripSummary,
  type WeekId,
} from '@driving-tracker/contract';
import { lockCaller } from '../accounts/driver';
import { recordUtcOffset } from '../accounts/utcOffset';
import type { Queryable } from '../database/database';
import { seatIfReady } from '../leagues/seating';
import { settleIfDue } from '../leagues/settlement';
import { refreshStreak } from '../streaks/streakStore';
import { assertPlausibleDay } from './plausibility';
import { readRankChange } from './rankChange';

/** Sums the week afresh, so that no order of additions and removals can leave it wrong. */
async function recountWeek(tx: Queryable, userId: string, weekId: WeekId, utcOffsetMin: number) {
  const [week] = await tx.query<{ awaitsSeat: boolean }>(
    `INSERT INTO driver_weeks
       (user_id, week_id, distance_m, scored_distance_m, score_metres, reached_at, closes_at, awaiting_seat)
     SELECT $1, $2, coalesce(sum(distance_m), 0), coalesce(sum(distance_m) FILTER (WHERE score IS NOT NULL), 0),
       coalesce(sum(distance_m * score), 0), max(ended_at), $3, true
     FROM trip_summaries WHERE user_id = $1 AND week_id = $2
     ON CONFLICT (user_id, week_id) DO UPDATE SET
       distance_m = excluded.distance_m, scored_distance_m = excluded.scored_distance_m,
       score_metres = excluded.score_metres, reached_at = excluded.reached_at
     RETURNING awaiting_seat AS "awaitsSeat"`,
    [userId, weekId, new Date(weekClosesAt(weekId, utcOffsetMin))],
  );
  return { awaitsSeat: week?.awaitsSeat };
}

/** Gives nothing when the trip is already there. */
async function insertSummary(tx: Queryable, userId: string, summary: TripSummary) {
  const { tripId, weekId, distanceM, durationS, score, endedAt } = summary;
  const end = Date.parse(endedAt);
  const dates = [end - durationS * 1000, end].map((moment) => localDateAt(moment, offsetOfStamp(endedAt)));
  // The subquery sees the table as it was before this statement.
  const [inserted] = await tx.query<{ earlierThatDayM: number }>(
    `INSERT INTO trip_summaries (user_id, trip_id, week_id, distance_m, duration_s, score, ended_at, start_date, end_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING
     RETURNING (SELECT coalesce(sum(distance_m), 0) FROM trip_summaries
                WHERE user_id = $1 AND week_id = $3 AND end_date = $9) AS "earlierThatDayM"`,
    [userId, tripId, weekId, distanceM, durationS, score, new Date(end), ...dates],
  );
  return inserted && { ...inserted, mayAddDate: inserted.earlierThatDayM === 0 || dates[0] !== dates[1] };
}

export async function addSummary(
  tx: Queryable,
  userId: string,
  summary: TripSummary,
  now: number,
): Promise<RankChange> {
  const driver = await lockCaller(tx, userId);
  await settleIfDue(tx, userId, now);
  const inserted = await insertSummary(tx, userId, summary);
  if (inserted) {
    assertPlausibleDay(inserted.earlierThatDayM + summary.distanceM);
    const seenAt = Math.min(now, Date.parse(summary.endedAt));
    const offsetMin = await recordUtcOffset(tx, driver, offsetOfStamp(summary.endedAt), seenAt);
    const { awaitsSeat } = await recountWeek(tx, userId, summary.weekId, offsetMin);
    if (inserted.mayAddDate) await refreshStreak(tx, userId);
    if (awaitsSeat) await seatIfReady(tx, userId, now);
  }
  return readRankChange(tx, userId, summary.tripId);
}

export async function removeSummary(tx: Queryable, userId: string, tripId: string, now: number): Promise<void> {
  const driver = await lockCaller(tx, userId);
  await settleIfDue(tx, userId, now);
  const [removed] = await tx.query<{ weekId: WeekId }>(
    'DELETE FROM trip_summaries WHERE user_id = $1 AND trip_id = $2 RETURNING week_id AS "weekId"',
    [userId, tripId],
  );
  if (!removed) return;
  await recountWeek(tx, userId, removed.weekId, driver.utcOffsetMin);
  await refreshStreak(tx, userId);
}
