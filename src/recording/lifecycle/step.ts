import { absorbForwardJump, takeClockMove } from './clock';
import { passTime } from './deadlines';
import { takeFix } from './fixes';
import { takeCoarse, takeReading } from './motion';
import { STOP_WINDOW_MS, type Effect, type RecorderEvent, type RecorderState, type Turn } from './state';
import { closeTrip, forgetPlace, noteMiss, openTrip, takeRefusal } from './trip';

type Of<Type extends RecorderEvent['type']> = Extract<RecorderEvent, { type: Type }>;

function takeCommand(turn: Turn, { type, t, command, source }: Of<'command' | 'press'>) {
  const { state } = turn;
  const { trip, lastCommand: last } = state;
  const isRepeat = last !== null && (t < last.t || (t === last.t && command === last.command));
  if (type === 'command' && isRepeat) return;
  state.lastCommand = { t, command };
  if (command === 'start') {
    if (trip) return;
    return state.canRecord ? openTrip(turn, source, t, t) : noteMiss(turn, source, 'notPermitted');
  }
  if (trip && (type === 'press' || t >= trip.startedAt)) return closeTrip(turn, trip, 'user', t);
  if (state.drivingSince === null || t < state.drivingSince) return;
  state.drivingSince = null;
  state.awaits = 'realStop';
}

function takeAllowance(turn: Turn, { canRecord, canStartByItself }: Of<'allowance'>) {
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

function takeLaunch(turn: Turn, t: number) {
  const { state } = turn;
  if (t - state.now <= STOP_WINDOW_MS) return;
  state.drivingSince = null;
  if (state.trip) closeTrip(turn, state.trip, 'interrupted', state.now);
}

function take(turn: Turn, event: RecorderEvent) {
  const { state } = turn;
  if (event.type === 'allowance') return takeAllowance(turn, event);
  if (event.type === 'refusal') return takeRefusal(turn, event.reason);
  if ('shiftMs' in event) takeClockMove(turn, event);
  else if (event.type !== 'press' && event.type !== 'launch' && !absorbForwardJump(state, event)) return;

  const timed = { ...event, t: Math.round(event.t) - state.clockShiftMs };
  // A launch passes no time, since what was sensed while the app was dead has yet to be heard.
  if (timed.type === 'launch') return takeLaunch(turn, timed.t);
  passTime(turn, timed.t);
  if (timed.type === 'fix') takeFix(turn, timed);
  if (timed.type === 'coarse') takeCoarse(turn, timed);
  if (timed.type === 'activity') takeReading(turn, timed);
  if (timed.type === 'command' || timed.type === 'press') takeCommand(turn, timed);
}

/** The whole recorder. It leaves `state` untouched, and its work does not grow with the drive. */
export function step(
  state: RecorderState,
  event: RecorderEvent,
  newId: () => string,
): { state: RecorderState; effects: Effect[] } {
  const turn: Turn = { state: { ...state, trip: state.trip && { ...state.trip } }, effects: [], newId };
  take(turn, event);
  return { state: turn.state, effects: turn.effects };
}
