import { STOP_WINDOW_MS, type RecorderEvent, type Turn } from './state';
import { closeTrip } from './trip';

/** A launch passes no time and ends no trip, since what was sensed while the app was dead has yet to be heard. */
export function takeLaunch({ state }: Turn, launchedAt: number) {
  const { trip } = state;
  const heardUntil = trip?.outage?.heardUntil ?? state.now;
  if (launchedAt - state.clockShiftMs - heardUntil <= STOP_WINDOW_MS) return;
  state.drivingSince = null;
  if (trip) trip.outage = { heardUntil, launchedAt };
}

/** Fixes and ticks that were waiting shorten an outage. An event beyond the stop window of the last ends the trip. */
export function narrowOutage(turn: Turn, { type, t }: Extract<RecorderEvent, { t: number }>) {
  const { trip, clockShiftMs } = turn.state;
  if (!trip?.outage) return;
  const { heardUntil: before, launchedAt } = trip.outage;
  if (t - before > STOP_WINDOW_MS) return closeTrip(turn, trip, 'interrupted', before);
  const heardUntil = type === 'fix' || type === 'tick' ? Math.max(before, t) : before;
  trip.outage = launchedAt - clockShiftMs - heardUntil > STOP_WINDOW_MS ? { heardUntil, launchedAt } : null;
}
