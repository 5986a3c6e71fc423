import type { LocalDate } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { traceStreak, type StreakHistory } from './streak';

/**
 * An SQL expression for the `StreakHistory` of a row of `users`. It starts at their checkpoint, so that it costs the
 * same after years of drives, unless something has changed on or before the checkpoint's date.
 */
export const streakHistoryOf = (userSql: string, changedOnSql = `'infinity'`) => `(
  SELECT json_build_object(
    'checkpoint', checkpoint,
    'driveDates', ARRAY(
      SELECT DISTINCT day FROM trip_summaries, unnest(ARRAY[start_date, end_date]) AS day
      WHERE user_id = ${userSql}.id AND end_date >= since AND day >= since ORDER BY day),
    'premiumPeriods', ARRAY(
      SELECT json_build_object('first', first_date, 'last', last_date) FROM premium_periods WHERE user_id = ${userSql}.id))
  FROM (
    SELECT CASE WHEN (${userSql}.streak_checkpoint ->> 'date')::date < ${changedOnSql} THEN ${userSql}.streak_checkpoint END
  ) AS usable (checkpoint),
  LATERAL (SELECT coalesce((checkpoint ->> 'date')::date, '-infinity') AS since OFFSET 0) AS start)`;

/** What `users` keeps of a history: the copy that the friends board reads, and the next checkpoint. */
export const STREAK_COLUMNS = 'streak, streak_stands_through, streak_checkpoint';

export function streakValues(history: StreakHistory) {
  const { count, standsThrough, checkpoint } = traceStreak(history);
  return [count, standsThrough, checkpoint];
}

/** Call it, with the driver locked, whenever the history changes. */
export async function refreshStreak(tx: Queryable, userId: string, changedOn: LocalDate): Promise<void> {
  const [{ history }] = (await tx.query(`SELECT ${streakHistoryOf('u', '$2')} AS history FROM users u WHERE id = $1`, [
    userId,
    changedOn,
  ])) as [{ history: StreakHistory }];
  await tx.query(`UPDATE users SET (${STREAK_COLUMNS}) = ($2, $3, $4) WHERE id = $1`, [
    userId,
    ...streakValues(history),
  ]);
}

const OPEN_PERIOD = `
  INSERT INTO premium_periods (user_id, first_date)
  SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM premium_periods WHERE user_id = $1 AND last_date IS NULL)
  ON CONFLICT (user_id, first_date) DO UPDATE SET last_date = NULL RETURNING user_id`;
const CLOSE_PERIOD = `
  UPDATE premium_periods SET last_date = $2 WHERE user_id = $1 AND last_date IS NULL RETURNING user_id`;

export async function recordEntitlement(tx: Queryable, userId: string, isPremium: boolean, today: LocalDate) {
  const changed = await tx.query(isPremium ? OPEN_PERIOD : CLOSE_PERIOD, [userId, today]);
  if (changed.length > 0) await refreshStreak(tx, userId, today);
}
