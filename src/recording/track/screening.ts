import type { Fix } from '@/types/sensing';
import { metresBetween, secondsBetween } from '../geo';

const MAX_ACCURACY_M = 50;
export const ASSUMED_ACCURACY_M = 10;
/** Closer fixes are twins. Every whole second of a receiver that gives up to ten a second gets through. */
const MIN_SPACING_MS = 180;
/** Above any train and below any airliner. */
const TOP_SPEED_MPS = 110;
const SPEED_GAIN_MPS2 = 3;
const SLACK_M = 30;
const SILENCE = { seconds: 10, metres: 200 };
/** How many fixes in a row must agree before the first or a guess is believed, and before a jump is. */
const WITNESSES = { first: 3, jump: 8 };

/** Tells the fixes that follow the car from stale, stray and repeated ones. */
export interface Screening {
  last: Fix | null;
  /** Fixes that agree with one another but not with `last`. */
  doubted: Fix[];
  /** A speed has come, and no guess has had to be believed since. */
  reportsSpeed: boolean;
}

export interface Screened {
  screening: Screening;
  believed: Fix[];
  /** The car cannot have driven from the last believed fix to these. */
  isJump: boolean;
}

export const NEW_SCREENING: Screening = { last: null, doubted: [], reportsSpeed: false };

export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

function canFollow(from: Fix, to: Fix): boolean {
  const seconds = secondsBetween(from, to);
  // A zero can mean unknown, so only a speed above it narrows the reach.
  const reported = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);
  const speed = reported > 0 ? Math.min(TOP_SPEED_MPS, reported + SPEED_GAIN_MPS2 * seconds) : TOP_SPEED_MPS / 2;
  const blurM = (from.accuracyM ?? ASSUMED_ACCURACY_M) + (to.accuracyM ?? ASSUMED_ACCURACY_M) + SLACK_M;
  return metresBetween(from, to) <= speed * seconds + blurM;
}

/** After a silence almost anywhere is in reach, and a fix that lacks the receiver's usual speed may be a Wi-Fi guess. */
function isLoneGuess({ last, reportsSpeed }: Screening, fix: Fix): boolean {
  if (!last || !reportsSpeed || fix.speedMps) return false;
  return secondsBetween(last, fix) > SILENCE.seconds && metresBetween(last, fix) > SILENCE.metres;
}

export function screenFix(screening: Screening, fix: Fix): Screened {
  const { last, doubted } = screening;
  const previous = doubted.at(-1) ?? last;
  if (previous && fix.t - previous.t < MIN_SPACING_MS) return { screening, believed: [], isJump: false };
  const isGuess = isLoneGuess(screening, fix);
  const moved = { last: fix, doubted: [], reportsSpeed: Boolean(fix.speedMps) || (screening.reportsSpeed && !isGuess) };
  const isJump = last !== null && !canFollow(last, fix);
  if (last && !isJump && !isGuess) return { screening: moved, believed: [fix], isJump };

  const run = previous && canFollow(previous, fix) ? [...doubted, fix] : [fix];
  if (run.length < (isJump ? WITNESSES.jump : WITNESSES.first)) {
    return { screening: { ...screening, doubted: run }, believed: [], isJump: false };
  }
  return { screening: moved, believed: last && !isJump ? run.filter((to) => canFollow(last, to)) : run, isJump };
}
