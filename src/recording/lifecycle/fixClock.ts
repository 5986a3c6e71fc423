import type { SensedEvent } from '@/types/sensing';
import { CLOCK_JUMP_MS } from './clock';
import type { FixClock, RecorderState } from './state';

/** A backlog catches up and a cached fix falls further behind. Only another clock lags by the same for this long. */
const STEADY = { forMs: 10_000, withinMs: 3000 };

const AGREED: FixClock = { aheadMs: 0, suspected: null };

/** What the newest fix shows of the receiver's clock, which on Android may be the satellites' and not the phone's. */
export function readFixClock({ fixClock, trip, clockShiftMs }: RecorderState, stamp: number, now: number): FixClock {
  const aheadMs = stamp - now;
  const unexplainedMs = aheadMs - fixClock.aheadMs;
  if (Math.abs(aheadMs) <= CLOCK_JUMP_MS) return AGREED;
  if (unexplainedMs > CLOCK_JUMP_MS) return { aheadMs, suspected: null };

  const recordedUntil = (trip?.track.screening.last?.t ?? trip?.openedAt ?? -Infinity) + clockShiftMs;
  const isOnlyLate = unexplainedMs >= -CLOCK_JUMP_MS || stamp - fixClock.aheadMs >= recordedUntil;
  if (isOnlyLate) return { ...fixClock, suspected: null };

  const { suspected } = fixClock;
  const isSteady = suspected !== null && Math.abs(aheadMs - suspected.aheadMs) <= STEADY.withinMs;
  if (!isSteady) return { ...fixClock, suspected: { aheadMs, since: now } };
  return now - suspected.since < STEADY.forMs ? fixClock : { aheadMs, suspected: null };
}

export function onPhoneClock(events: SensedEvent[], { aheadMs }: FixClock): SensedEvent[] {
  return events.map((event) => (event.type === 'fix' ? { ...event, t: event.t - aheadMs } : event));
}
