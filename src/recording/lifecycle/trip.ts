import type { DiscardReason, RefusalReason, TripSource } from '@/types/trip';
import { placeOf } from '../geo';
import { recentPart } from '../track/leadIn';
import { NEW_TRACK } from '../track/track';
import { CONFIRM_MS, ONLY_A_VEHICLE_MPS, STOP_WINDOW_MS, type OpenTrip, type Turn } from './state';

/** Slower than this at its last fix, a car is taken to be parked there. */
const PARKING_MPS = 5;
/** A stop pressed this soon after the last movement ends the trip at the press. */
const STILL_DRIVING_MS = 5000;

type EndCause = 'user' | 'parked' | 'stalled' | 'interrupted';

export function openTrip({ state, effects, newId }: Turn, source: TripSource, startedAt: number, openedAt: number) {
  state.drivingSince = null;
  state.awaits = null;
  state.trail = startedAt < openedAt ? recentPart(state.trail, openedAt) : [];
  state.trip = {
    id: newId(),
    source,
    openedAt,
    startedAt,
    track: NEW_TRACK,
    leadIn: [],
    leadInM: 0,
    movedAt: null,
    arrival: null,
    progress: null,
    slowProgress: null,
    isCarsRun: false,
    outOfCarAt: null,
    boardedAt: null,
    overruledAt: openedAt,
    doubtsMotion: false,
    outage: null,
    fixCounts: { usable: 0, poor: 0, approximate: 0 },
  };
  effects.push({ type: 'open', tripId: state.trip.id, source, startedAt: startedAt + state.clockShiftMs });
}

export function wasLastSeenAtSpeed({ track }: OpenTrip): boolean {
  return (track.screening.last?.speedMps ?? 0) >= ONLY_A_VEHICLE_MPS;
}

function shortfallOf({ fixCounts: { usable, poor, approximate }, openedAt }: OpenTrip, at: number): DiscardReason {
  if (approximate > usable + poor) return 'approximateLocation';
  const hadTimeForFix = at - openedAt >= CONFIRM_MS;
  return hadTimeForFix && poor + approximate >= usable ? 'poorSignal' : 'tooShort';
}

export function forgetPlace({ state, effects }: Turn) {
  state.trail = [];
  if (state.isArmed) effects.push({ type: 'locate' });
}

export function closeTrip(turn: Turn, trip: OpenTrip, cause: EndCause, at: number) {
  const { state, effects } = turn;
  const { id, source, startedAt, leadIn, arrival, boardedAt } = trip;
  const { clockShiftMs } = state;
  const stoppedByUser = cause === 'user';
  const endsAtPress = stoppedByUser && arrival && at - arrival.t <= STILL_DRIVING_MS;
  const arrivedAt = endsAtPress ? at : (arrival?.t ?? null);
  const shortfall = shortfallOf(trip, at);
  const ending = { source, startedAt, arrivedAt, boardedAt, leadIn, clockShiftMs, stoppedByUser, shortfall };
  effects.push({ type: 'close', tripId: id, ending });

  state.trip = null;
  const sensesDriving = state.motion?.activity === 'automotive';
  const hasJustMoved = trip.movedAt !== null && at - trip.movedAt < STOP_WINDOW_MS;
  if (state.isArmed && stoppedByUser && (sensesDriving || hasJustMoved)) state.awaits = 'realStop';
  if (state.isArmed && cause === 'stalled' && sensesDriving) state.awaits = 'freshEvidence';

  const { last } = trip.track.screening;
  const wasLeftMoving = cause !== 'parked' && (last?.speedMps ?? 0) > PARKING_MPS;
  const parkedAt = arrival ?? last;
  if (!parkedAt || wasLeftMoving || !state.isArmed) return forgetPlace(turn);
  state.trail = [placeOf(parkedAt)];
}

export function noteMiss({ state, effects }: Turn, source: TripSource, outcome: RefusalReason | 'notConfirmed') {
  effects.push({ type: 'miss', at: state.now + state.clockShiftMs, source, outcome });
}
