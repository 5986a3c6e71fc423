import type { Fix } from '@/types/sensing';
import { metresBetween, paceBetween, secondsBetween } from '../geo';
import { ASSUMED_ACCURACY_M, NEW_SCREENING, screenFix, type Screening } from './screening';

const MIN_STRIDE_M = 30;
const STRIDE_PER_ACCURACY = 2;
/** While the receiver says that the car stands, it takes this many strides to prove it wrong. */
const STANDING_STRIDES = 2.5;
export const STANDING_MPS = 0.5;
const CAR_LIKE_MPS = 3;

/** Distance is measured in strides much longer than a fix's error, so that jitter and drift add nothing. */
export interface Track {
  screening: Screening;
  /** Where the last stride ended, and where it began. */
  mark: Fix | null;
  markBefore: Fix | null;
  stridesM: number;
}

export interface TrackStep {
  track: Track;
  believed: Fix[];
  /** The pace of a car-like stride that ended here, if one did. */
  carPaceMps: number | null;
}

export const NEW_TRACK: Track = { screening: NEW_SCREENING, mark: null, markBefore: null, stridesM: 0 };

function strideFor({ accuracyM, speedMps }: Fix): number {
  const strideM = Math.max(MIN_STRIDE_M, STRIDE_PER_ACCURACY * (accuracyM ?? ASSUMED_ACCURACY_M));
  return speedMps !== null && speedMps < STANDING_MPS ? strideM * STANDING_STRIDES : strideM;
}

/** One quick stride can be a wandering fix, so the receiver's speed or the stride before has to agree. */
function isCarLike(markBefore: Fix | null, mark: Fix, fix: Fix): boolean {
  if (paceBetween(mark, fix) < CAR_LIKE_MPS) return false;
  if ((fix.speedMps ?? 0) >= STANDING_MPS) return (fix.speedMps ?? 0) >= CAR_LIKE_MPS * 0.75;
  if (!markBefore || metresBetween(markBefore, fix) <= metresBetween(markBefore, mark)) return false;
  return paceBetween(markBefore, mark) >= CAR_LIKE_MPS;
}

/** A jump counts only for what the receiver's speeds say was driven meanwhile. */
function drivenDuringJump(from: Fix, to: Fix): number {
  return Math.min(from.speedMps ?? 0, to.speedMps ?? 0) * secondsBetween(from, to);
}

/** Includes the stride under way. */
export function trackDistanceM({ stridesM, mark, screening: { last } }: Track): number {
  return stridesM + (mark && last ? metresBetween(mark, last) : 0);
}

export function extendTrack(track: Track, next: Fix): TrackStep {
  const { screening, believed, isJump } = screenFix(track.screening, next);
  let { mark, markBefore, stridesM } = track;
  let carPaceMps: number | null = null;
  if (isJump && track.screening.last && believed[0]) {
    stridesM = trackDistanceM(track) + drivenDuringJump(track.screening.last, believed[0]);
    mark = null;
  }
  for (const fix of believed) {
    if (mark && metresBetween(mark, fix) < strideFor(fix)) continue;
    if (mark) stridesM += metresBetween(mark, fix);
    if (mark && isCarLike(markBefore, mark, fix)) carPaceMps = paceBetween(mark, fix);
    [markBefore, mark] = [mark, fix];
  }
  return { track: { screening, mark, markBefore, stridesM }, believed, carPaceMps };
}
