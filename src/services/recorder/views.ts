import type { RecorderState } from '@/recording/lifecycle/state';
import type { SensingLevel } from '@/types/sensing';
import type { SensingRequest } from '../sensing/types';
import type { LiveTrip } from './types';

const SIGNAL_LOST_MS = 30_000;

export function liveTripOf({ trip, now, clockShiftMs }: RecorderState): LiveTrip | null {
  if (!trip || trip.outage) return null;
  const { last } = trip.track.screening;
  return {
    tripId: trip.id,
    source: trip.source,
    startedAt: trip.startedAt + clockShiftMs,
    distanceM: Math.round(trip.leadInM + trip.track.stridesM),
    hasSignal: last !== null && now - last.t <= SIGNAL_LOST_MS,
  };
}

function levelOf({ trip, drivingSince, isArmed }: RecorderState): SensingLevel {
  // After an outage the phone stays awake without satellites, so that a tick comes to settle the trip.
  if (trip) return trip.outage ? 'confirming' : 'recording';
  if (drivingSince !== null) return 'confirming';
  return isArmed ? 'idle' : 'off';
}

export function sensingRequestOf(state: RecorderState): SensingRequest {
  const live = liveTripOf(state);
  const place = live ? undefined : state.trail.at(-1);
  return {
    level: levelOf(state),
    parkedAt: place ? { lat: place.lat, lon: place.lon } : null,
    tripStartedAt: live && live.startedAt,
  };
}
