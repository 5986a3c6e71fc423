import type { LocalDate } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { traceStreak, type StreakHistory } from './streak';

export async function readStreakHistory(db: Queryable, userId: string): Promise<StreakHistory> {
  const [row] = await db.query<{ [Key in keyof StreakHistory]: StreakHistory[Key] | null }>(
    `SELECT
       (SELECT json_agg(DISTINCT day ORDER BY day) FROM trip_summaries, unnest(ARRAY[start_date, end_date]) AS day
        WHERE user_id = $1) AS "driveDates",
       (SELECT json_agg(json_build_object('first', first_date, 'last', last_date)) FROM premium_periods
        WHERE user_id = $1) AS "premiumPeriods"`,
    [userId],
  );
  return { driveDates: row?.driveDates ?? [], premiumPeriods: row?.premiumPeriods ?? [] };
}

/** Renews the copy that the friends board reads. Call it, with the driver locked, whenever the history changes. */
export async function refreshStreak(tx: Queryable, userId: string): Promise<void> {
  const { count, standsThrough } = traceStreak(await readStreakHistory(tx, userId));
  await tx.query('UPDATE users SET streak = $2, streak_stands_through = $3 WHERE id = $1', [
    userId,
    count,
    standsThrough,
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
  if (changed.length > 0) await refreshStreak(tx, userId);
}
