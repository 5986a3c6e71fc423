import type { SensedEvent } from '@/types/sensing';
import { createObservable } from '@/utils/observable';
import type { SimulatedPhone } from '../createSimulatedPhone';
import type { LogEvent } from '../logs/types';
import { TICK_MS } from '../phone/timeline';

const DAY_MS = 86_400_000;
/** The five minutes after which a parked car's trip ends, and one to spare. */
const SETTLE_MS = 6 * 60_000;
const WATCH_FOR_MS = 8000;
const FRAME_MS = 50;

export type PlayableEvent = LogEvent | SensedEvent;

export interface PlayOptions {
  /** The log ends this many days before now. */
  daysAgo: number;
  /** False spreads the drive over a few seconds, to be watched. */
  isInstant: boolean;
}

export type Playback =
  | { state: 'ready' }
  | { state: 'playing'; share: number }
  | { state: 'played'; gps: 'neverOn' | 'wentOff' | 'stillOn' };

/** A page cannot die and play on, so a `kill` only silences the phone for its span. */
function sensedPart(log: readonly PlayableEvent[]): SensedEvent[] {
  let deadUntil = -Infinity;
  return log.flatMap((event) => {
    if (event.type !== 'kill') return event.t < deadUntil ? [] : [event];
    deadUntil = event.untilT;
    return [];
  });
}

/** Runs of fixes travel together, as they do to an app in the background: a commit for each is slow in a browser. */
function inBatches(events: SensedEvent[]): SensedEvent[][] {
  const batches: SensedEvent[][] = [];
  const slotOf = (event?: SensedEvent) => (event?.type === 'fix' ? Math.floor(event.t / TICK_MS) : NaN);
  for (const event of events) {
    const last = batches.at(-1);
    if (last && slotOf(last[0]) === slotOf(event)) last.push(event);
    else batches.push([event]);
  }
  return batches;
}

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Plays a log so that it ends now: the phone's clock is set back by its length, then run fast. */
export function createPlayer(phone: SimulatedPhone) {
  const playback = createObservable<Playback>({ state: 'ready' });
  const isGpsOn = () => phone.requested.get().level === 'recording';

  async function run(batches: SensedEvent[][], isInstant: boolean) {
    const began = performance.now();
    let wasGpsOn = false;
    for (const [index, batch] of batches.entries()) {
      await phone.advanceTo(Math.max(...batch.map((event) => event.t)));
      await phone.deliver(...batch);
      wasGpsOn ||= isGpsOn();
      const share = (index + 1) / batches.length;
      playback.set({ state: 'playing', share });
      const aheadMs = began + share * WATCH_FOR_MS - performance.now();
      if (!isInstant && aheadMs > FRAME_MS) await sleep(aheadMs);
    }
    return wasGpsOn;
  }

  async function play(log: readonly PlayableEvent[], { daysAgo, isInstant }: PlayOptions) {
    const events = sensedPart(log);
    const [first, last] = [events[0], events.at(-1)];
    if (!first || !last || playback.get().state === 'playing') return;
    playback.set({ state: 'playing', share: 0 });
    // The panel is up before the app, which must be there to ask for GPS as the drive goes by.
    await phone.whenAppListens();

    // Whoever pressed Start will want to press Stop.
    const settleMs = isGpsOn() ? 0 : SETTLE_MS;
    const endAt = phone.clock.now() - daysAgo * DAY_MS;
    const shiftMs = endAt - settleMs - last.t;
    await phone.changeClock(first.t + shiftMs);
    const wasGpsOn = await run(inBatches(events.map((event) => ({ ...event, t: event.t + shiftMs }))), isInstant);
    await phone.advanceTo(endAt);
    // A drive on an earlier day cannot wait for someone to press Stop.
    if (daysAgo > 0 && isGpsOn()) await phone.command('stop', 'control');
    phone.clock.release();
    const gps = isGpsOn() ? 'stillOn' : 'wentOff';
    playback.set({ state: 'played', gps: wasGpsOn ? gps : 'neverOn' });
  }

  return { playback, play };
}
