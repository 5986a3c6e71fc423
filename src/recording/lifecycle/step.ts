import { absorbForwardJump, takeClockMove } from './clock';
import { takeCommand } from './commands';
import { passTime } from './deadlines';
import { takeFix } from './fixes';
import { takeCoarse, takeReading } from './motion';
import { narrowOutage, takeLaunch } from './outage';
import { takeAllowance, takeRefusal } from './permission';
import type { Effect, RecorderEvent, RecorderState, Turn } from './state';

function take(turn: Turn, event: RecorderEvent) {
  const { state } = turn;
  if (event.type === 'allowance') return takeAllowance(turn, event);
  if (event.type === 'refusal') return takeRefusal(turn, event.reason);
  if (event.type === 'fixClock') return void (state.fixClock = event.fixClock);
  if (event.type === 'launch') return takeLaunch(turn, event.t);

  if (event.type === 'clockChange' || event.type === 'clockSlip') takeClockMove(turn, event);
  else if (event.type !== 'press' && absorbForwardJump(state, event) === 'setAside') return;

  // From here on, time is the recorder's own.
  const timed = { ...event, t: Math.round(event.t) - state.clockShiftMs };
  narrowOutage(turn, timed);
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
