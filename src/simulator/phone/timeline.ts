import type { SensingRequest } from '@/services/sensing/types';
import type { SensedEvent } from '@/types/sensing';
import type { Observable } from '@/utils/observable';
import type { PhoneClock } from './phoneClock';

export const TICK_MS = 15_000;

interface Parts {
  clock: PhoneClock;
  requested: Observable<SensingRequest>;
  deliver: (...events: SensedEvent[]) => Promise<void>;
}

/** Moves the phone through time, ticking as a real one does: only while it is awake above idle. */
export function createTimeline({ clock, requested, deliver }: Parts) {
  const isAwake = () => ['confirming', 'recording'].includes(requested.get().level);
  let wokeAt: number | null = null;
  requested.subscribe(() => void (wokeAt = isAwake() ? (wokeAt ?? clock.now()) : null));
  const nextTickAt = () => (wokeAt ?? 0) + (Math.floor((clock.now() - (wokeAt ?? 0)) / TICK_MS) + 1) * TICK_MS;

  async function tick() {
    if (isAwake()) await deliver({ type: 'tick', t: clock.now() });
  }

  async function advanceTo(t: number) {
    while (isAwake() && nextTickAt() <= t) {
      clock.set(nextTickAt());
      await tick();
    }
    clock.set(Math.max(t, clock.now()));
  }

  /** Sets the clock as a person would in Settings: no time passes. */
  async function changeClock(t: number) {
    const shiftMs = t - clock.now();
    clock.set(t);
    await deliver({ type: 'clockChange', t, shiftMs });
  }

  /** Delivers each event at its own time. */
  async function play(events: readonly SensedEvent[]) {
    for (const event of events) {
      await (event.type === 'clockChange' ? clock.set(event.t) : advanceTo(event.t));
      await deliver(event);
    }
  }

  return { tick, advanceTo, advance: (ms: number) => advanceTo(clock.now() + ms), changeClock, play };
}
