import type { RankChange } from '@driving-tracker/contract';
import { callerQuery, type Caller } from '../accounts/callerQuery';
import type { Queryable } from '../database/database';
import { contendersOf, toContenders, type ContenderTuples } from '../leagues/members';
import { rankAmong } from '../leagues/ranking';
import { settlementCutoff } from '../leagues/schedule';
import type { StreakHistory } from '../streaks/streak';
import { streakHistoryOf } from '../streaks/streakStore';
import type { Trip } from './trip';
import { inWeekOf, SUM_TRIPS, type WeekTotals } from './weekTotals';

interface LedgerRow {
  revision: string;
  isCounted: boolean;
  /** The week's other trips, and those of them that ended on this one's date. */
  others: WeekTotals & { sameDayM: number };
  /** Null unless the driver sits in a league of that week which is not yet due to settle. */
  contenders: ContenderTuples;
  /** Null when the trip adds no date to the streak. */
  history: StreakHistory | null;
}

/** All that is needed to count a trip, as it stood at one revision of its driver. */
export type Ledger = Awaited<ReturnType<typeof readLedger>>;

const queryLedger = callerQuery<LedgerRow>(`
  SELECT caller.revision, row_to_json(others) AS others,
    EXISTS (SELECT FROM trip_summaries WHERE user_id = caller.id AND trip_id = $2) AS "isCounted",
    ${contendersOf(`(
      SELECT l.id FROM driver_weeks w JOIN leagues l ON l.id = w.league_id
      WHERE w.user_id = caller.id AND w.week_id = $3 AND NOT l.settled AND l.closes_at > $6)`)} AS contenders,
    CASE WHEN others."sameDayM" = 0 OR $4::date <> $5::date THEN ${streakHistoryOf('caller', '$4')} END AS history
  FROM (
    SELECT ${SUM_TRIPS}, date_part('epoch', max(ended_at)) AS "reachedAt",
      coalesce(sum(distance_m) FILTER (WHERE end_date = $5::date), 0) AS "sameDayM"
    FROM trip_summaries WHERE user_id = caller.id AND ${inWeekOf('$5::date')} AND trip_id <> $2
  ) AS others`);

export function readLedger(db: Queryable, caller: Caller, { summary, startDate, endDate }: Trip, now: number) {
  return queryLedger(db, caller, [summary.tripId, summary.weekId, startDate, endDate, settlementCutoff(now)]);
}

/** Worked out from what is stored, so that a repeated summary gets the reply that was lost. */
export function rankChangeOf({ id: userId, others, contenders }: Ledger, newTotals?: WeekTotals): RankChange {
  const members = toContenders(contenders);
  const stored = members.find((member) => member.userId === userId);
  if (!stored) return { rankBefore: null, rankAfter: null };
  const rankAt = ({ distanceM, reachedAt }: Pick<WeekTotals, 'distanceM' | 'reachedAt'>) =>
    rankAmong(members, { userId, distanceM, reachedAt });
  return { rankBefore: others.reachedAt === null ? null : rankAt(others), rankAfter: rankAt(newTotals ?? stored) };
}
