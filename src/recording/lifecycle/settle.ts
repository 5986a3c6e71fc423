import { TRIP_LIMITS } from '@driving-tracker/contract';
import type { Fix } from '@/types/sensing';
import type { TrackPoint } from '@/types/trip';
import { metresBetween } from '../geo';
import { leadInDistanceM } from '../track/leadIn';
import { extendTrack, NEW_TRACK, trackDistanceM } from '../track/track';
import type { Ending } from './state';

const PASSENGER_KMH = 200;
/** A leg this long in both time and distance, such as a tunnel, is a guess at the road. */
const GAP = { ms: 30_000, metres: 200 };

export interface SettledTrip {
  startedAt: number;
  endedAt: number;
  durationS: number;
  distanceM: number;
  estimatedM: number;
  isPassenger: boolean;
  points: TrackPoint[];
}

/** `strides` is the route without the jitter of single fixes. */
function measure(fixes: Fix[]): { believed: Fix[]; strides: Fix[]; measuredM: number } {
  const believed: Fix[] = [];
  const strides: Fix[] = [];
  let track = NEW_TRACK;
  for (const fix of fixes) {
    const next = extendTrack(track, fix);
    if (next.track.mark && next.track.mark !== track.mark) strides.push(next.track.mark);
    track = next.track;
    believed.push(...next.believed);
  }
  return { believed, strides, measuredM: trackDistanceM(track) };
}

function isGap(from: Fix | undefined, to: Fix): boolean {
  return from !== undefined && to.t - from.t > GAP.ms && metresBetween(from, to) > GAP.metres;
}

/** Measures a closed trip from its fixes in time order, up to its arrival. Null when it is too short to keep. */
export function settleTrip(
  { startedAt, arrivedAt, boardedAt, clockShiftMs, ...ending }: Ending,
  fixes: Fix[],
): SettledTrip | null {
  if (arrivedAt === null) return null;
  const { believed, strides, measuredM } = measure(fixes.filter(({ t }) => t >= (boardedAt ?? t) && t <= arrivedAt));
  const [firstFix] = believed;
  if (!firstFix) return null;

  const leadIn = ending.leadIn.filter(({ t }) => t < firstFix.t);
  const estimatedM = Math.round(leadInDistanceM(leadIn, firstFix, strides));
  const distanceM = Math.round(measuredM) + estimatedM;
  const durationS = Math.round((arrivedAt - startedAt) / 1000);
  if (distanceM < TRIP_LIMITS.minDistanceM || durationS < TRIP_LIMITS.minDurationS) return null;

  const path: Fix[] = [...leadIn.map((place) => ({ ...place, speedMps: null, accuracyM: null })), ...believed];
  return {
    startedAt: startedAt + clockShiftMs,
    endedAt: arrivedAt + clockShiftMs,
    durationS,
    distanceM,
    estimatedM,
    isPassenger: (distanceM / durationS) * 3.6 > PASSENGER_KMH,
    points: path.map((fix, i) => ({
      t: fix.t + clockShiftMs,
      lat: fix.lat,
      lon: fix.lon,
      speedMps: fix.speedMps,
      accuracyM: fix.accuracyM,
      isEstimated: (i > 0 && i <= leadIn.length) || isGap(path[i - 1], fix),
    })),
  };
}
