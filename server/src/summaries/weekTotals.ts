import type { ScoreTotals } from '@driving-tracker/contract';
import type { Trip } from './trip';

export interface WeekTotals extends ScoreTotals {
  distanceM: number;
  /** When the last trip ended, in epoch seconds. Null when there is none. */
  reachedAt: number | null;
}

/** The columns of `driver_weeks` that hold the totals. */
export const TOTAL_COLUMNS = 'distance_m, scored_distance_m, score_metres, reached_at';

/** Sums rows of `trip_summaries` afresh, so that no order of additions and removals can leave a week wrong. */
export const SUM_TRIPS = `
  coalesce(sum(distance_m), 0) AS "distanceM",
  coalesce(sum(distance_m) FILTER (WHERE score IS NOT NULL), 0) AS "scoredDistanceM",
  coalesce(sum(distance_m * score), 0) AS "scoreMetres",
  max(ended_at) AS "lastEnd"`;

/** An SQL condition on `trip_summaries`: the trip ended in the same ISO week as this date. */
export const inWeekOf = (dateSql: string) => {
  const monday = `date_trunc('week', ${dateSql}::timestamp)::date`;
  return `end_date BETWEEN ${monday} AND ${monday} + 6`;
};

export function withTrip(totals: WeekTotals, { summary: { distanceM, score }, end }: Trip): WeekTotals {
  return {
    distanceM: totals.distanceM + distanceM,
    scoredDistanceM: totals.scoredDistanceM + (score === null ? 0 : distanceM),
    scoreMetres: totals.scoreMetres + distanceM * (score ?? 0),
    reachedAt: Math.max(totals.reachedAt ?? 0, end / 1000),
  };
}
