import {
  weekAt,
  weekClosesAt,
  type League,
  type Standing,
  type WeekId,
  type WeekResult,
} from '@driving-tracker/contract';
import { callerQuery, callersWeekAt, type Caller } from '../accounts/callerQuery';
import type { Database } from '../database/database';
import { photoUrl } from '../photos/photoUrl';
import { membersOf, toMembers, type MemberTuples } from './members';
import { rankGroup } from './ranking';
import { latestLeagueOf, settlementCutoff, tierOf } from './schedule';
import { catchUpDriver } from './settlement';

interface TableRow {
  /** The week of the driver's seat, if it is this week's or has yet to settle. */
  seatWeek: WeekId | null;
  tier: number;
  members: MemberTuples;
  blocked: string[] | null;
  lastWeek: WeekResult | null;
  /** A settlement or a seat is due, and the timer has not got to it. */
  isBehind: boolean;
}

const readTable = callerQuery<TableRow>(`
  SELECT l.week_id AS "seatWeek", coalesce(l.tier, ${tierOf('caller.id')}) AS tier, ${membersOf('l.id')} AS members,
    (SELECT json_agg(blocked_id) FROM blocks WHERE blocker_id = caller.id) AS blocked,
    (SELECT json_build_object('weekId', week_id, 'tier', tier, 'rank', rank, 'distanceM', distance_m, 'outcome', outcome)
     FROM week_results WHERE user_id = caller.id AND week_id = weeks.last) AS "lastWeek",
    CASE WHEN l.id IS NULL THEN EXISTS (SELECT FROM driver_weeks WHERE user_id = caller.id AND awaiting_seat)
      ELSE NOT l.settled AND l.closes_at <= $3 END AS "isBehind"
  FROM (SELECT ${callersWeekAt('$2::timestamptz')}, ${callersWeekAt(`$2 - interval '168 hours'`)}) AS weeks (current, last)
  LEFT JOIN leagues l ON l.id = ${latestLeagueOf('caller.id')} AND (l.week_id >= weeks.current OR NOT l.settled)`);

function toStandings({ members, blocked, tier }: TableRow): Standing[] {
  const hidden = new Set(blocked);
  return rankGroup(toMembers(members), tier).map(({ member, rank, zone }) => {
    const isHidden = hidden.has(member.userId);
    return {
      userId: member.userId,
      handle: isHidden ? null : member.handle,
      carArtId: isHidden ? null : member.carArtId,
      carPhotoUrl: isHidden ? null : photoUrl(member.photoId),
      rank,
      distanceM: member.distanceM,
      zone,
    };
  });
}

export async function readLeague(db: Database, caller: Caller, now: number): Promise<League> {
  const row = await readTable(db, caller, [new Date(now), settlementCutoff(now)]);
  if (row.isBehind) {
    await catchUpDriver(db, row.id, now);
    return readLeague(db, caller, now);
  }

  const weekId = weekAt(now, row.utcOffsetMin);
  const { seatWeek, tier, lastWeek } = row;
  const standings = toStandings(row);
  const closesAt = new Date(weekClosesAt(weekId, row.utcOffsetMin)).toISOString();
  const league = { weekId, tier, closesAt, standings, lastWeek };
  if (seatWeek === null) return { ...league, state: 'unseated' };
  if (seatWeek >= weekId) return { ...league, state: 'open' };

  const own = standings.find(({ userId }) => userId === row.id);
  const soFar = own ? { weekId: seatWeek, tier, rank: own.rank, distanceM: own.distanceM, outcome: null } : null;
  return { ...league, state: 'finalising', lastWeek: soFar };
}
