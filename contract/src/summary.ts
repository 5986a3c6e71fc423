import { z } from 'zod';
import { weekIdSchema } from './week';

export const TRIP_LIMITS = {
  minDistanceM: 500,
  minDurationS: 120,
  maxDurationS: 24 * 3600,
  maxAverageKmh: 250,
  maxDayDistanceM: 2_500_000,
  maxFutureMs: 10 * 60_000,
} as const;

/** All that the server learns of a trip. */
export const tripSummarySchema = z.strictObject({
  tripId: z.uuid(),
  weekId: weekIdSchema,
  distanceM: z.number().nonnegative(),
  durationS: z.int().nonnegative(),
  score: z.int().min(0).max(100).nullable(),
  endedAt: z.iso.datetime({ offset: true }),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

/** What a set of scored trips adds up to. Unscored and passenger trips add nothing. */
export interface ScoreTotals {
  scoredDistanceM: number;
  /** The sum of each trip's score times its distance. */
  scoreMetres: number;
}

/** A week's score is the distance-weighted mean of its scored trips. */
export function meanScore({ scoredDistanceM, scoreMetres }: ScoreTotals): number | null {
  return scoredDistanceM > 0 ? Math.round(scoreMetres / scoredDistanceM) : null;
}
