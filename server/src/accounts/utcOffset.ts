import { weekAt, weekClosesAt } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import type { Driver } from './driver';

/**
 * Follows a locked driver's clock through travel and daylight saving, which moves the end of their week.
 * An offset seen before the latest known one, as in a late summary, is ignored. Gives the offset that now holds.
 */
export async function recordUtcOffset(
  tx: Queryable,
  driver: Driver,
  offsetMin: number,
  seenAt: number,
): Promise<number> {
  const latest = await tx.query(
    `UPDATE users SET utc_offset_min = $2, utc_offset_at = $3
     WHERE id = $1 AND (utc_offset_at IS NULL OR utc_offset_at <= $3) RETURNING id`,
    [driver.id, offsetMin, new Date(seenAt)],
  );
  if (latest.length === 0) return driver.utcOffsetMin;
  if (offsetMin !== driver.utcOffsetMin) await moveClose(tx, driver, offsetMin, seenAt);
  return offsetMin;
}

async function moveClose(tx: Queryable, driver: Driver, offsetMin: number, seenAt: number): Promise<void> {
  // Near Sunday midnight the two clocks can be in different weeks. The earlier week's end is the one in question.
  const weekId = weekAt(seenAt, Math.min(offsetMin, driver.utcOffsetMin));
  const [seat] = await tx.query<{ leagueId: string | null }>(
    'UPDATE driver_weeks SET closes_at = $3 WHERE user_id = $1 AND week_id = $2 RETURNING league_id AS "leagueId"',
    [driver.id, weekId, new Date(weekClosesAt(weekId, offsetMin))],
  );
  if (!seat?.leagueId) return;
  // Locked first, so that the next statement sees every member.
  await tx.query('SELECT FROM leagues WHERE id = $1 FOR NO KEY UPDATE', [seat.leagueId]);
  await tx.query(
    `UPDATE leagues SET closes_at = (SELECT max(closes_at) FROM driver_weeks WHERE league_id = $1)
     WHERE id = $1 AND NOT settled`,
    [seat.leagueId],
  );
}
