import type { Friend } from '@driving-tracker/contract';

export type Measure = 'distanceM' | 'score' | 'streak';

/** Best first. Equals share a rank, and a driver with no score comes last with none. */
export function rankFriends(drivers: Friend[], measure: Measure): { driver: Friend; rank: number | null }[] {
  const valueOf = (driver: Friend) => driver[measure] ?? -1;
  const sorted = [...drivers].sort((a, b) => valueOf(b) - valueOf(a) || a.handle.localeCompare(b.handle));
  return sorted.map((driver) => ({
    driver,
    rank: driver[measure] === null ? null : sorted.findIndex((other) => valueOf(other) === valueOf(driver)) + 1,
  }));
}
