import { LEAGUE_RULES, type WeekId } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { latestLeagueOf, settlementCutoff, tierOf } from './schedule';

interface Applicant {
  weekId: WeekId;
  tier: number;
  closesAt: Date;
}

async function takeSeat(tx: Queryable, { weekId, tier, closesAt }: Applicant, cutoff: Date) {
  // One applicant at a time in a tier, so that two never open a group each.
  await tx.query('SELECT pg_advisory_xact_lock(hashtext($1), $2)', [weekId, tier]);
  const [league] = await tx.query<{ id: string }>(
    `WITH joined AS (
       UPDATE leagues SET seats_taken = seats_taken + 1, closes_at = greatest(closes_at, $3)
       WHERE NOT settled AND id = (
         SELECT id FROM leagues
         WHERE week_id = $1 AND tier = $2 AND seats_taken < ${LEAGUE_RULES.groupSize} AND NOT settled AND closes_at > $4
         ORDER BY abs(date_part('epoch', closes_at - $3)), seats_taken DESC, id LIMIT 1)
       RETURNING id
     ), opened AS (
       INSERT INTO leagues (week_id, tier, seats_taken, closes_at)
       SELECT $1, $2, 1, $3 WHERE NOT EXISTS (SELECT FROM joined) RETURNING id
     )
     SELECT id FROM joined UNION ALL SELECT id FROM opened`,
    [weekId, tier, closesAt, cutoff],
  );
  return league?.id;
}

/** Seats a locked driver for the week that awaits it, unless an earlier league has yet to decide their tier. */
export async function seatIfReady(tx: Queryable, userId: string, now: number): Promise<void> {
  const cutoff = settlementCutoff(now);
  const applications = await tx.query<Applicant & { seatedWeek: WeekId | null; isUndecided: boolean }>(
    `SELECT w.week_id AS "weekId", w.closes_at AS "closesAt", ${tierOf('$1')} AS tier,
       latest.week_id AS "seatedWeek", latest.settled IS FALSE AS "isUndecided"
     FROM driver_weeks w LEFT JOIN leagues latest ON latest.id = ${latestLeagueOf('$1')}
     WHERE w.user_id = $1 AND w.awaiting_seat ORDER BY w.week_id`,
    [userId],
  );
  for (const applicant of applications) {
    const isTooLate = applicant.closesAt <= cutoff || applicant.weekId < (applicant.seatedWeek ?? '');
    if (!isTooLate && applicant.isUndecided) return;
    const leagueId = isTooLate ? null : await takeSeat(tx, applicant, cutoff);
    await tx.query(
      'UPDATE driver_weeks SET league_id = $3, awaiting_seat = false WHERE user_id = $1 AND week_id = $2',
      [userId, applicant.weekId, leagueId],
    );
    if (!isTooLate) return;
  }
}

/** Makes room in the league of a driver who is about to be deleted. */
export async function releaseSeat(tx: Queryable, userId: string): Promise<void> {
  await tx.query(
    `UPDATE leagues SET seats_taken = seats_taken - 1 WHERE id = ${latestLeagueOf('$1')} AND NOT settled`,
    [userId],
  );
}
