import type { SensedEvent } from '@/types/sensing';
import { CLOCK_JUMP_MS, phoneTime } from './clock';
import { onPhoneClock, readFixClock } from './fixClock';
import type { RecorderEvent, RecorderState } from './state';

type ClockChange = Extract<SensedEvent, { type: 'clockChange' }>;

const rank = (event: SensedEvent) => (event.type === 'activity' && event.activity !== 'automotive' ? 1 : 0);

/** Of two readings at one instant, automotive comes first. */
const inTimeOrder = (events: SensedEvent[]) => [...events].sort((a, b) => a.t - b.t || rank(a) - rank(b));

function wasHeardBefore(state: RecorderState, { t, shiftMs }: ClockChange): boolean {
  const fitsOldClock =
    Math.abs(t - shiftMs - phoneTime(state)) <= Math.min(CLOCK_JUMP_MS, Math.abs(t - phoneTime(state)));
  return t === state.lastClockChangeAt && !fitsOldClock;
}

/** `earlier` ends with the batch's last change of the clock, and `current` is what follows it. */
function splitAtClockChanges(state: RecorderState, batch: SensedEvent[]) {
  let earlier: SensedEvent[] = [];
  let current: SensedEvent[] = [];
  for (const event of batch) {
    if (event.type !== 'clockChange') {
      current.push(event);
      continue;
    }
    // What precedes a change that was heard before was stamped by a clock that is gone.
    const stamped = inTimeOrder(onPhoneClock(current, state.fixClock));
    earlier = wasHeardBefore(state, event) ? [] : [...earlier, ...stamped, event];
    current = [];
  }
  return { earlier, current };
}

/** The clock went back unannounced, so events that now seem to lie in the future came first. */
function withClockSlip(state: RecorderState, ordered: SensedEvent[], now: number): RecorderEvent[] {
  const before = ordered.filter(({ t }) => t > now + CLOCK_JUMP_MS);
  const after = ordered.slice(0, ordered.length - before.length);
  const t = after[0]?.t ?? now;
  const shiftMs = t - 1000 - Math.max(phoneTime(state), before.at(-1)?.t ?? 0);
  return [...before, { type: 'clockSlip', t, shiftMs }, ...after];
}

/** Turns a batch, as the sensors gave it at `now`, into events that are all on the phone's clock and in order. */
export function orderBatch(state: RecorderState, batch: SensedEvent[], now: number): RecorderEvent[] {
  const timed = batch.filter(({ t }) => Number.isFinite(t));
  const { earlier, current } = splitAtClockChanges(state, timed);
  const newestFix = current.filter(({ type }) => type === 'fix').at(-1);
  const fixClock = newestFix ? readFixClock(state, newestFix.t, now) : state.fixClock;
  const ordered = inTimeOrder(onPhoneClock(current, fixClock));

  const hasSlipped = earlier.length === 0 && now < phoneTime(state) - CLOCK_JUMP_MS;
  const latest = hasSlipped
    ? withClockSlip(state, ordered, now)
    : ordered.filter(({ type, t }) => type !== 'fix' || t <= now + CLOCK_JUMP_MS);
  return [...earlier, ...latest, { type: 'fixClock', fixClock }];
}
