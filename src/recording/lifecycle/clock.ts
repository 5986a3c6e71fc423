import type { SensedEvent } from '@/types/sensing';
import { metresBetween } from '../geo';
import type { RecorderEvent, RecorderState, Turn } from './state';
import { forgetPlace } from './trip';

/** A smaller step of the phone's clock is not told apart from a late batch. */
const CLOCK_JUMP_MS = 60_000;
const DRIVING_MPS = 5;
const SAME_MOMENT_S = 10;

type ClockMove = Extract<RecorderEvent, { shiftMs: number }>;

function phoneTime({ now, clockShiftMs }: RecorderState): number {
  return now + clockShiftMs;
}

export function takeClockMove(turn: Turn, { type, t, shiftMs }: ClockMove) {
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
 * at speed. False when the event is a tick to be set aside until a fix can tell.
 */
export function absorbForwardJump(state: RecorderState, event: SensedEvent): boolean {
  const last = event.t - phoneTime(state) > CLOCK_JUMP_MS ? lastFixAtSpeed(state) : null;
  const isFirstDoubt = last !== null && event.type === 'tick' && !state.doubtsClock;
  state.doubtsClock = isFirstDoubt;
  if (!last || event.type !== 'fix' || event.speedMps === null || event.speedMps < DRIVING_MPS) return !isFirstDoubt;
  const drivenS = metresBetween(last, event) / event.speedMps;
  if (drivenS > SAME_MOMENT_S) return true;
  state.inferredShiftMs = event.t - state.clockShiftMs - last.t - Math.max(1, Math.round(drivenS)) * 1000;
  state.clockShiftMs += state.inferredShiftMs;
  return true;
}

function rank(event: SensedEvent): number {
  return event.type === 'activity' && event.activity !== 'automotive' ? 1 : 0;
}

function isRepeat(state: RecorderState, { t, shiftMs }: ClockMove): boolean {
  const fitsOldClock =
    Math.abs(t - shiftMs - phoneTime(state)) <= Math.min(CLOCK_JUMP_MS, Math.abs(t - phoneTime(state)));
  return t === state.lastClockChangeAt && !fitsOldClock;
}

/** Puts a batch in time order on each side of its clock changes, and announces a clock that went back unannounced. */
export function orderBatch(state: RecorderState, batch: SensedEvent[], clockNow: number): RecorderEvent[] {
  const runs: SensedEvent[][] = [[]];
  for (const event of batch.filter(({ t }) => Number.isFinite(t))) {
    if (event.type !== 'clockChange') runs.at(-1)?.push(event);
    // The batch has been here before, and what precedes this change was stamped by the old clock.
    else if (isRepeat(state, event)) runs.splice(0, runs.length, []);
    else runs.push([event], []);
  }
  const ordered = runs.flatMap((run) => run.sort((a, b) => a.t - b.t || rank(a) - rank(b)));
  if (runs.length > 1 || clockNow >= phoneTime(state) - CLOCK_JUMP_MS) return ordered;

  const before = ordered.filter(({ t }) => t > clockNow + CLOCK_JUMP_MS);
  const after = ordered.slice(0, ordered.length - before.length);
  const t = after[0]?.t ?? clockNow;
  const shiftMs = t - 1000 - Math.max(phoneTime(state), before.at(-1)?.t ?? 0);
  return [...before, { type: 'clockSlip', t, shiftMs }, ...after];
}
