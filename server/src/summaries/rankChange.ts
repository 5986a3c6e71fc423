import type { RankChange } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { membersOf, toMembers, type MemberTuples } from '../leagues/members';
import { rankAmong } from '../leagues/ranking';

/** Worked out from what is stored, so that a repeated summary gets the reply that was lost. */
export async function readRankChange(db: Queryable, userId: string, tripId: string): Promise<RankChange> {
  const [row] = await db.query<{ members: MemberTuples; distanceM: number | null; reachedAt: number | null }>(
    `SELECT ${membersOf('l.id')} AS members, without.*
     FROM trip_summaries trip
     JOIN driver_weeks w USING (user_id, week_id)
     JOIN leagues l ON l.id = w.league_id AND NOT l.settled,
     LATERAL (SELECT sum(distance_m) AS "distanceM", date_part('epoch', max(ended_at)) AS "reachedAt" FROM trip_summaries
              WHERE user_id = $1 AND week_id = trip.week_id AND trip_id <> $2) AS without
     WHERE trip.user_id = $1 AND trip.trip_id = $2`,
    [userId, tripId],
  );
  const members = toMembers(row?.members ?? null);
  const own = members.find((member) => member.userId === userId);
  if (!row || !own) return { rankBefore: null, rankAfter: null };
  const { distanceM, reachedAt } = row;
  return {
    rankBefore: distanceM === null ? null : rankAmong(members, { userId, distanceM, reachedAt }),
    rankAfter: rankAmong(members, own),
  };
}
