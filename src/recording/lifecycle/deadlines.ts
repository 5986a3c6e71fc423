import { CONFIRM_MS, STALL_MS, STOP_WINDOW_MS, type OpenTrip, type RecorderState, type Turn } from './state';
import { closeTrip, forgetPlace, openTrip, wasLastSeenAtSpeed } from './trip';

const WALKED_AWAY_MS = 30_000;
/** No drive goes on for this long without a single reading, so the one that ended it was lost. */
const SENSOR_SILENT_MS = 3 * 3_600_000;

function parkedDeadline({ motion, stillSince }: RecorderState, trip: OpenTrip): number {
  if (!motion || motion.activity === 'automotive' || stillSince === null) return Infinity;
  if (trip.source !== 'auto' && trip.movedAt === null) return Infinity;
  // A smooth tunnel reads as stationary and gives no fix to say otherwise.
  if (motion.activity === 'stationary' && motion.since === stillSince && wasLastSeenAtSpeed(trip)) return Infinity;
  return Math.max(stillSince, trip.overruledAt) + STOP_WINDOW_MS;
}

/** Slow progress that may be a walk holds the trip open only while it lasts. */
function stalledDeadline({ progress, slowProgress, openedAt }: OpenTrip): number {
  return Math.max((progress?.t ?? openedAt) + STALL_MS, (slowProgress?.t ?? 0) + STOP_WINDOW_MS);
}

function hasLongBeenSilent({ lastActivityAt, lastFixAt }: RecorderState, t: number): boolean {
  return t - Math.max(lastActivityAt ?? t, lastFixAt ?? 0) >= SENSOR_SILENT_MS;
}

function hasReallyStopped({ motion, stillSince, lastCommand }: RecorderState, t: number): boolean {
  if (!motion) return t - (lastCommand?.t ?? 0) >= STOP_WINDOW_MS;
  if (motion.activity === 'automotive' || stillSince === null) return false;
  return t - stillSince >= STOP_WINDOW_MS || (motion.activity === 'walking' && t - motion.since >= WALKED_AWAY_MS);
}

/** Acts on every deadline up to `t` as of its own time, so a late tick gives the same result as a punctual one. */
export function passTime(turn: Turn, t: number) {
  const { state } = turn;
  state.now = Math.max(state.now, t);
  if (state.drivingSince !== null && t >= state.drivingSince + CONFIRM_MS) {
    openTrip(turn, 'auto', state.drivingSince, state.drivingSince + CONFIRM_MS);
  }
  const { trip } = state;
  if (trip) {
    const parkedAt = parkedDeadline(state, trip);
    const due = Math.min(parkedAt, stalledDeadline(trip));
    if (t >= due) closeTrip(turn, trip, due === parkedAt ? 'parked' : 'stalled', due);
  }
  if (state.awaits === 'freshEvidence' && hasLongBeenSilent(state, t)) state.awaits = null;
  if (state.awaits === 'realStop' && (hasReallyStopped(state, t) || hasLongBeenSilent(state, t))) {
    state.awaits = null;
    // Places passed since the stop by hand belong to no trip.
    if (state.trail.length !== 1 || (state.trail[0]?.t ?? 0) > (state.lastCommand?.t ?? 0)) forgetPlace(turn);
  }
}
