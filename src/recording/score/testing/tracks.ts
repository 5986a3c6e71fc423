import { buildDrive, type DrivePlan, type Leg } from '@/simulator/drives';
import type { TrackPoint } from '@/types/trip';
import { assessDrive } from '..';

export const START = Date.UTC(2027, 0, 6, 9);

export const held = (speedMps: number, seconds: number) => Array<number>(seconds).fill(speedMps);

/** One fix a second due north. `reported` is what the receiver says, and `real` what moves the car. */
export function trackOf(reported: (number | null)[], real = reported): TrackPoint[] {
  let northM = 0;
  return reported.map((speedMps, i) => {
    if (i > 0) northM += ((real[i - 1] ?? 0) + (real[i] ?? 0)) / 2;
    return { t: START + i * 1000, lat: northM / 111_195, lon: 0, speedMps, accuracyM: 5, isEstimated: false };
  });
}

export const assessTrack = (points: TrackPoint[]) =>
  assessDrive(points, Math.max(...points.map(({ lat }) => lat)) * 111_195);

export function assessLegs(
  legs: readonly Leg[],
  { everyS = 1, ...plan }: Partial<DrivePlan> & { everyS?: number } = {},
) {
  const { fixes, distanceM } = buildDrive({ startAt: START, legs, ...plan });
  const points = fixes.filter((_, i) => i % everyS === 0).map((fix) => ({ ...fix, isEstimated: false }));
  return assessDrive(points, distanceM);
}
