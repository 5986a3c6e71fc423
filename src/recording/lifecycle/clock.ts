import type { SensedEvent } from '@/types/sensing';
import { metresBetween } from '../geo';
import type { EventOf, RecorderState, Turn } from './state';
import { forgetPlace } from './trip';

/** A smaller step of the phone's clock is not told apart from a late batch. */
export const CLOCK_JUMP_MS = 60_000;
const DRIVING_MPS = 5;
const SAME_MOMENT_S = 10;

export function phoneTime({ now, clockShiftMs }: RecorderState): number {
  return now + clockShiftMs;
}

export function takeClockMove(turn: Turn, { type, t, shiftMs }: EventOf<'clockChange' | 'clockSlip'>) {
  const { state } = turn;
  const wasInferred = type === 'clockChange' && Math.abs(shiftMs - (state.inferredShiftMs ?? Infinity)) < CLOCK_JUMP_MS;
  state.inferredShiftMs = type === 'clockSlip' ? shiftMs : null;
  if (type === 'clockChange') state.lastClockChangeAt = t;
  if (wasInferred) return;
  state.clockShiftMs += Math.round(shiftMs);
  if (state.trip || Math.abs(shiftMs) < CLOCK_JUMP_MS) return;
  // How long ago the phone was at those places, or was stopped by hand, is no longer certain.
  state.awaits = null;
  forgetPlace(turn);
}

/** The last fix, if the car was at speed up to the last moment that the recorder knows of. */
function lastFixAtSpeed({ trip, now }: RecorderState) {
  const last = trip?.track.screening.last;
  return last && (last.speedMps ?? 0) >= DRIVING_MPS && now - last.t <= SAME_MOMENT_S * 1000 ? last : null;
}

/**
 * Spots a clock that went forward unannounced: much time has passed, yet the car has barely moved and is still
 * at speed. The first tick of such a time is set aside, so that the next fix can tell.
 */
export function absorbForwardJump(state: RecorderState, event: SensedEvent): 'take' | 'setAside' {
  const last = event.t - phoneTime(state) > CLOCK_JUMP_MS ? lastFixAtSpeed(state) : null;
  state.doubtsClock = last !== null && event.type === 'tick' && !state.doubtsClock && !state.trip?.outage;
  if (state.doubtsClock) return 'setAside';
  if (!last || event.type !== 'fix' || event.speedMps === null || event.speedMps < DRIVING_MPS) return 'take';
  const drivenS = metresBetween(last, event) / event.speedMps;
  if (drivenS > SAME_MOMENT_S) return 'take';
  state.inferredShiftMs = event.t - state.clockShiftMs - last.t - Math.max(1, Math.round(drivenS)) * 1000;
  state.clockShiftMs += state.inferredShiftMs;
  return 'take';
}
