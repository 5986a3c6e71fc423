import type { EventOf, Turn } from './state';
import { closeTrip, noteMiss, openTrip } from './trip';

type Command = EventOf<'command' | 'press'>;

function takeStart(turn: Turn, { t, source }: Command) {
  if (turn.state.trip) return;
  if (!turn.state.canRecord) return noteMiss(turn, source, 'notPermitted');
  // A drive that was being confirmed has already begun.
  openTrip(turn, source, Math.min(t, turn.state.drivingSince ?? t), t);
}

function takeStop(turn: Turn, { type, t }: Command) {
  const { state, effects } = turn;
  if (state.trip) {
    // A command that was held up may be older than the trip.
    if (type === 'press' || t >= state.trip.startedAt) closeTrip(turn, state.trip, 'user', t);
    return;
  }
  effects.push({ type: 'stopHeard' });
  if (state.drivingSince === null || t < state.drivingSince) return;
  state.drivingSince = null;
  state.awaits = 'realStop';
}

export function takeCommand(turn: Turn, event: Command) {
  const { type, t, command } = event;
  const last = turn.state.lastCommand;
  const isRepeat = last !== null && (t < last.t || (t === last.t && command === last.command));
  if (type === 'command' && isRepeat) return;
  turn.state.lastCommand = { t, command };
  if (command === 'start') takeStart(turn, event);
  else takeStop(turn, event);
}
