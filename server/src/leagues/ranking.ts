import { LEAGUE_RULES, type Outcome } from '@driving-tracker/contract';

export interface Contender {
  userId: string;
  distanceM: number;
  /** When the last counted trip ended, in epoch seconds. Null when there is none. */
  reachedAt: number | null;
}

export const TIER_STEP: Record<Outcome, number> = { promote: 1, stay: 0, demote: -1 };

function byStanding(a: Contender, b: Contender): number {
  return (
    Math.round(b.distanceM) - Math.round(a.distanceM) ||
    (a.reachedAt ?? 0) - (b.reachedAt ?? 0) ||
    (a.userId < b.userId ? -1 : 1)
  );
}

function zoneOf(rank: number, distanceM: number, groupSize: number, tier: number): Outcome {
  if (distanceM === 0) return 'stay';
  // In a small group the two zones overlap. A leader is never demoted, in the top tier either.
  if (rank <= LEAGUE_RULES.promoted) return tier < LEAGUE_RULES.tiers ? 'promote' : 'stay';
  return tier > 1 && rank > groupSize - LEAGUE_RULES.demoted ? 'demote' : 'stay';
}

export function rankGroup<Member extends Contender>(members: Member[], tier: number) {
  return members.toSorted(byStanding).map((member, index) => ({
    member,
    rank: index + 1,
    zone: zoneOf(index + 1, member.distanceM, members.length, tier),
  }));
}

/** The rank that a driver with these totals has, or would have, in the group. */
export function rankAmong(members: Contender[], driver: Contender): number {
  return 1 + members.filter((other) => other.userId !== driver.userId && byStanding(other, driver) < 0).length;
}
