import type { WeekId } from '@driving-tracker/contract';
import { lockDrivers } from '../accounts/driver';
import type { Database, Queryable } from '../database/database';
import { contendersOf, toContenders, type ContenderTuples } from './members';
import { rankGroup, TIER_STEP } from './ranking';
import { latestLeagueOf, settlementCutoff } from './schedule';
import { seatIfReady } from './seating';

interface ClaimedLeague {
  id: string;
  weekId: WeekId;
  tier: number;
}

/** Whoever sets `settled` writes the results in the same transaction. Anyone else finds nothing to claim. */
const claim = (leagueIdSql: string) => `
  UPDATE leagues SET settled = true WHERE id = ${leagueIdSql} AND NOT settled AND closes_at <= $1
  RETURNING id, week_id AS "weekId", tier`;

const CLAIM_DRIVERS_LEAGUE = claim(latestLeagueOf('$2'));
const CLAIM_ANY_LEAGUE = claim(`(
  SELECT id FROM leagues WHERE NOT settled AND closes_at <= $1 ORDER BY closes_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)`);

async function writeResults(tx: Queryable, { id, weekId, tier }: ClaimedLeague): Promise<void> {
  const [league] = await tx.query<{ members: ContenderTuples }>(`SELECT ${contendersOf('$1')} AS members`, [id]);
  const results = rankGroup(toContenders(league?.members ?? null), tier).map(({ member, rank, zone }) => ({
    user_id: member.userId,
    week_id: weekId,
    tier,
    rank,
    distance_m: member.distanceM,
    outcome: zone,
    next_tier: tier + TIER_STEP[zone],
  }));
  await tx.query(
    `INSERT INTO week_results SELECT * FROM json_populate_recordset(NULL::week_results, $1) AS result
     WHERE (SELECT true FROM users WHERE id = result.user_id FOR KEY SHARE)`,
    [JSON.stringify(results)],
  );
}

/** Call before changing a driver's totals, so that outcomes do not depend on how punctually the timer ran. */
export async function settleIfDue(tx: Queryable, userId: string, now: number): Promise<void> {
  const [league] = await tx.query<ClaimedLeague>(CLAIM_DRIVERS_LEAGUE, [settlementCutoff(now), userId]);
  if (league) await writeResults(tx, league);
}

/** Settles one driver's league if it is due, and gives them the seat that was waiting for it. */
export function catchUpDriver(db: Database, userId: string, now: number): Promise<void> {
  return db.transaction(async (tx) => {
    await lockDrivers(tx, [userId]);
    await settleIfDue(tx, userId, now);
    await seatIfReady(tx, userId, now);
  });
}

async function settleNext(tx: Queryable, now: number): Promise<boolean> {
  const [league] = await tx.query<ClaimedLeague>(CLAIM_ANY_LEAGUE, [settlementCutoff(now)]);
  if (league) await writeResults(tx, league);
  return league !== undefined;
}

/** Safe to run late, twice, or on several servers at once. What `signal` cuts short is left for the next run. */
export async function settleDueLeagues(db: Database, now: number, signal?: AbortSignal): Promise<void> {
  while (await db.transaction((tx) => settleNext(tx, now))) {
    if (signal?.aborted) return;
  }
  const ready = await db.query<{ userId: string }>(
    `SELECT w.user_id AS "userId" FROM driver_weeks w
     WHERE w.awaiting_seat AND (SELECT settled FROM leagues WHERE id = ${latestLeagueOf('w.user_id')})
     ORDER BY w.reached_at`,
  );
  for (const { userId } of ready) {
    if (signal?.aborted) return;
    await catchUpDriver(db, userId, now);
  }
}
