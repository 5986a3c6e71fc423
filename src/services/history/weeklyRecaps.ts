import type { WeekId } from '@driving-tracker/contract';
import type { Queries } from '../database/types';
import type { TripStore } from '../trips/types';

export interface WeeklyRecap {
  weekId: WeekId;
  distanceM: number;
  avgScore: number | null;
  /** As the week ended. Like the rank, null until the server has told it. */
  streak: number | null;
  rank: number | null;
}

/**
 * Stores the week's recap and returns it, or null for a week without driving. Its totals follow the phone's trips,
 * while what the server once told of the week is kept for reading offline.
 */
export async function refreshWeeklyRecap(
  { database, trips }: { database: Queries; trips: Pick<TripStore, 'weekTotals'> },
  weekId: WeekId,
  told: { streak?: number; rank?: number } = {},
): Promise<WeeklyRecap | null> {
  const totals = await trips.weekTotals(weekId);
  if (totals.trips === 0) {
    await database.run('DELETE FROM weekly_recaps WHERE week_id = ?', [weekId]);
    return null;
  }
  const [recap] = await database.all<WeeklyRecap>(
    `INSERT INTO weekly_recaps (week_id, distance_m, avg_score, streak, rank) VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT (week_id) DO UPDATE
       SET distance_m = ?2, avg_score = ?3, streak = coalesce(?4, streak), rank = coalesce(?5, rank)
     RETURNING week_id AS weekId, distance_m AS distanceM, avg_score AS avgScore, streak, rank`,
    [weekId, totals.distanceM, totals.score, told.streak ?? null, told.rank ?? null],
  );
  return recap ?? null;
}
