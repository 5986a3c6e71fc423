import type { Fix } from '@/types/sensing';
import { metresBetween, paceBetween, secondsBetween } from '../geo';
import { ASSUMED_ACCURACY_M, NEW_SCREENING, screenFix, type Screening } from './screening';

const STRIDE_PER_ACCURACY = 1.7;
/** The less the receiver vouches for movement, the further the position has to go to prove it. */
const MIN_STRIDE_M = { moving: 12, unknown: 30, standing: 75 };
export const STANDING_MPS = 0.5;
/** A parked phone can report this much. */
const DRIFT_MPS = 1.2;
const BRISK_WALK_MPS = 2.1;
const CAR_LIKE_MPS = 2.5;
const WANDER_PER_ACCURACY = 8;
const OUT_AND_BACK_SHARE = 0.5;

/** Where the last car-like stride ended, or else the track began, and the distance up to there. */
interface Driven {
  to: Fix;
  stridesM: number;
}

/** Distance is measured in strides much longer than a fix's error, so that jitter and drift add nothing. */
export interface Track {
  screening: Screening;
  /** Where the last stride ended, and where it began. */
  mark: Fix | null;
  markBefore: Fix | null;
  /** The last fix with a new position. In a tunnel, some receivers repeat one and then jump to the exit. */
  fresh: Fix | null;
  stridesM: number;
  driven: Driven | null;
}

export interface TrackStep {
  track: Track;
  believed: Fix[];
  /** The pace of a car-like stride that ended here, if one did. */
  carPaceMps: number | null;
}

export const NEW_TRACK: Track = {
  screening: NEW_SCREENING,
  mark: null,
  markBefore: null,
  fresh: null,
  stridesM: 0,
  driven: null,
};

function strideFor({ accuracyM, speedMps }: Fix): number {
  const motion = speedMps === null ? 'unknown' : speedMps < DRIFT_MPS ? 'standing' : 'moving';
  return Math.max(MIN_STRIDE_M[motion], STRIDE_PER_ACCURACY * (accuracyM ?? ASSUMED_ACCURACY_M));
}

/** One quick stride can be a wandering fix, so the receiver's speed or the stride before has to agree. */
function isCarLike(markBefore: Fix | null, mark: Fix, fix: Fix, drivenTo: Fix): boolean {
  if (paceBetween(mark, fix) < CAR_LIKE_MPS) return false;
  if ((fix.speedMps ?? 0) >= STANDING_MPS) return (fix.speedMps ?? 0) >= BRISK_WALK_MPS;
  if (!markBefore || metresBetween(markBefore, fix) <= metresBetween(markBefore, mark)) return false;
  // Indoors, positions wander briskly but never get far from where the car stopped.
  const wanderM = WANDER_PER_ACCURACY * (fix.accuracyM ?? ASSUMED_ACCURACY_M);
  if (mark.t !== drivenTo.t && metresBetween(drivenTo, fix) < wanderM) return false;
  return paceBetween(markBefore, mark) >= CAR_LIKE_MPS;
}

/** A jump counts only for what the receiver's speeds say was driven meanwhile. */
function drivenDuringJump(from: Fix, to: Fix): number {
  const speedMps = Math.min(from.speedMps ?? 0, to.speedMps ?? 0);
  return Math.min(speedMps * secondsBetween(from, to), metresBetween(from, to));
}

/** A jam crawls onwards. Slow strides that end near where they began were a walk from the car and back, or drift. */
function withoutRoundTrip(driven: Driven, setOffFrom: Fix, stridesM: number): number {
  const straightM = metresBetween(driven.to, setOffFrom);
  return straightM < (stridesM - driven.stridesM) * OUT_AND_BACK_SHARE ? driven.stridesM + straightM : stridesM;
}

/** Includes the stride under way. */
export function trackDistanceM({ stridesM, mark, screening: { last } }: Track): number {
  return stridesM + (mark && last ? metresBetween(mark, last) : 0);
}

export function extendTrack(track: Track, next: Fix): TrackStep {
  const { screening, believed, isJump } = screenFix(track.screening, next);
  let { mark, markBefore, fresh, stridesM, driven } = track;
  let carPaceMps: number | null = null;
  if (isJump && fresh && believed[0]) {
    stridesM = trackDistanceM(track) + drivenDuringJump(fresh, believed[0]);
    mark = driven = null;
  }
  for (const fix of believed) {
    if (fix.lat !== fresh?.lat || fix.lon !== fresh.lon) fresh = fix;
    driven ??= { to: fix, stridesM };
    if (mark && metresBetween(mark, fix) < strideFor(fix)) continue;
    if (mark && isCarLike(markBefore, mark, fix, driven.to)) {
      carPaceMps = paceBetween(mark, fix);
      stridesM = withoutRoundTrip(driven, mark, stridesM) + metresBetween(mark, fix);
      driven = { to: fix, stridesM };
    } else if (mark) stridesM += metresBetween(mark, fix);
    [markBefore, mark] = [mark, fix];
  }
  return { track: { screening, mark, markBefore, fresh, stridesM, driven }, believed, carPaceMps };
}
