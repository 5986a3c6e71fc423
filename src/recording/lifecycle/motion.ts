import type { Activity } from '@/types/sensing';
import { metresBetween } from '../geo';
import { addToTrail } from '../track/leadIn';
import { CONFIRM_MS, type EventOf, type RecorderState, type Turn } from './state';
import { noteMiss, wasLastSeenAtSpeed } from './trip';

const LEFT_THE_PLACE_M = 500;

const isOwnPower = (activity?: Activity) => activity === 'walking' || activity === 'running' || activity === 'cycling';

export function isOutOfCar({ motion, trip }: RecorderState): boolean {
  return isOwnPower(motion?.activity) && !trip?.doubtsMotion;
}

function mayStart({ isArmed, trip, awaits }: RecorderState): boolean {
  return isArmed && !trip && !awaits;
}

/** Phones say "automotive" for a few seconds on the walk from the car. With no movement, that resets nothing. */
function resumesStillness({ motion, stillSince, trip }: RecorderState, t: number): boolean {
  if (!trip || !motion || stillSince === null || stillSince < trip.openedAt) return false;
  // With no sign of a walk, it is a car creeping in a jam.
  if ((trip.outOfCarAt ?? 0) < stillSince) return false;
  // In a tunnel there is no fix to show the movement.
  if (wasLastSeenAtSpeed(trip)) return false;
  return t - motion.since < CONFIRM_MS && (trip.movedAt ?? 0) < motion.since;
}

export function takeReading(turn: Turn, { t, activity, confidence }: EventOf<'activity'>) {
  const { state } = turn;
  const { motion } = state;
  state.lastActivityAt = Math.max(state.lastActivityAt ?? t, t);
  if (confidence === 'low' || activity === 'unknown') return;
  // Of two readings at one instant, automotive wins.
  if (motion && (t < motion.t || (t === motion.t && motion.activity === 'automotive'))) return;

  if (state.trip && isOwnPower(activity)) state.trip.outOfCarAt = t;
  if (activity === 'automotive') {
    if (mayStart(state)) state.drivingSince ??= t;
    if (state.trip) state.trip.doubtsMotion = false;
  } else {
    if (state.drivingSince !== null) noteMiss(turn, 'auto', 'notConfirmed');
    state.drivingSince = null;
    if (state.awaits === 'freshEvidence') state.awaits = null;
    if (!motion || (motion.activity === 'automotive' && !resumesStillness(state, t))) state.stillSince = t;
  }
  state.motion = { activity, t, since: motion?.activity === activity ? motion.since : t };
}

export function takeCoarse({ state }: Turn, seen: EventOf<'coarse'>) {
  if (!state.isArmed || state.trip?.track.mark) return;
  const before = state.trail.at(-1);
  state.trail = addToTrail(state.trail, seen);
  const after = state.trail.at(-1);
  if (!before || !after || metresBetween(before, after) < LEFT_THE_PLACE_M) return;
  if (state.trip || state.awaits === 'realStop' || state.motion?.activity !== 'automotive') return;
  // A sensor that already says automotive will not say so again, and now the phone really is moving.
  state.awaits = null;
  state.drivingSince ??= seen.t;
}
