import type { RefusalReason } from '@/types/trip';
import type { EventOf, Turn } from './state';
import { closeTrip, forgetPlace, noteMiss } from './trip';

/** What the mode and the permissions allow, told before every batch. */
export function takeAllowance(turn: Turn, { canRecord, canStartByItself }: EventOf<'allowance'>) {
  const { state } = turn;
  const wasArmed = state.isArmed;
  state.canRecord = canRecord;
  state.isArmed = canRecord && canStartByItself;
  if (state.trip && !canRecord) closeTrip(turn, state.trip, 'interrupted', state.now);
  if (state.isArmed === wasArmed) return;
  state.drivingSince = null;
  state.awaits = null;
  forgetPlace(turn);
}

/** The system would not turn location on. What was recorded is kept. */
export function takeRefusal(turn: Turn, reason: RefusalReason) {
  const { state, effects } = turn;
  const { trip } = state;
  if (!trip || trip.outage) return;
  if (trip.fixCounts.usable > 0) {
    // Opening the app within the stop window still resumes a trip that only needs the foreground.
    if (reason === 'notPermitted') closeTrip(turn, trip, 'interrupted', state.now);
    return;
  }
  state.trip = null;
  if (trip.source === 'auto') state.awaits = 'freshEvidence';
  effects.push({ type: 'drop', tripId: trip.id });
  noteMiss(turn, trip.source, reason);
}
