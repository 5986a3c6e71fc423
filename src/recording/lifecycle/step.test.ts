import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDrive, cruise, stop, tunnel } from '@/simulator/drives';
import type { SensedEvent } from '@/types/sensing';
import { orderBatch } from './batch';
import { FRESH_STATE, STALL_MS, type Effect, type RecorderEvent, type RecorderState } from './state';
import { step } from './step';

const T0 = Date.UTC(2027, 0, 6, 8);
const TICK_MS = 15_000;
const DAY_S = 5000;
const SEEDED = { seed: 5, numRuns: 60 };

const legS = fc.integer({ min: 20, max: 600 });
const anyLeg = fc.oneof(
  fc.tuple(fc.constantFrom(4, 20, 50, 110), legS).map(([kmh, seconds]) => cruise(kmh, seconds)),
  fc.tuple(fc.constantFrom(0, 40, 90), legS).map(([kmh, seconds]) => tunnel(kmh, seconds)),
  legS.map(stop),
);
const t = fc.noBias(fc.nat(DAY_S)).map((seconds) => T0 + seconds * 1000 + 500);
const anyReading = fc.record({
  type: fc.constant('activity' as const),
  t,
  activity: fc.constantFrom('automotive', 'automotive', 'stationary', 'walking', 'cycling', 'unknown'),
  confidence: fc.constantFrom('high', 'medium', 'low'),
});
const anyCommand = fc.record({
  type: fc.constant('command' as const),
  t,
  command: fc.constantFrom('start', 'stop'),
  source: fc.constantFrom('control', 'carconnect'),
});

/** A car that does anything, with readings and commands that have nothing to do with it. */
const anyDay = fc
  .tuple(fc.array(anyLeg, { minLength: 3, maxLength: 8 }), fc.array(anyReading), fc.array(anyCommand, { maxLength: 4 }))
  .map(([legs, readings, commands]): SensedEvent[] => {
    const { events } = buildDrive({ startAt: T0, legs });
    return [...events, ...readings, ...commands].sort((a, b) => a.t - b.t);
  });

/** Each ends long enough after the day for every clock to run out. */
const ticksEvery = (everyMs: number) =>
  Array.from({ length: Math.ceil((DAY_S * 1000 + 2 * STALL_MS) / everyMs) }, (_, i): SensedEvent => {
    return { type: 'tick', t: T0 + (i + 1) * everyMs };
  });

const withTicks = (day: SensedEvent[], everyMs = TICK_MS) => [...day, ...ticksEvery(everyMs)].sort((a, b) => a.t - b.t);

function createRecorder() {
  let state: RecorderState = FRESH_STATE;
  const effects: Effect[] = [];
  function take(event: RecorderEvent) {
    const next = step(state, event, () => 'trip');
    state = next.state;
    effects.push(...next.effects);
  }
  take({ type: 'allowance', canRecord: true, canStartByItself: true });
  return {
    state: () => state,
    hear: (batch: SensedEvent[]) => orderBatch(state, batch, Math.max(...batch.map(({ t }) => t))).forEach(take),
    restart(now: number) {
      state = JSON.parse(JSON.stringify(state)) as RecorderState;
      take({ type: 'launch', t: now });
    },
    /** All that the trips are made from. */
    trips: () => JSON.stringify(effects.filter(({ type }) => ['open', 'point', 'close'].includes(type))),
  };
}

function tripsOf(batches: SensedEvent[][]): string {
  const recorder = createRecorder();
  batches.forEach(recorder.hear);
  return recorder.trips();
}

const oneByOne = (events: SensedEvent[]) => events.map((event) => [event]);

it('gives the same trips when the app is killed and restarted, at every event', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const events = withTicks(day);
      const recorder = createRecorder();
      for (const event of events) {
        recorder.restart(event.t);
        recorder.hear([event]);
      }
      return recorder.trips() === tripsOf(oneByOne(events));
    }),
    { ...SEEDED, numRuns: 25 },
  );
});

it('gives the same trips however late the ticks are', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 16, max: 1200 }), (day, everyS) => {
      return tripsOf(oneByOne(withTicks(day, everyS * 1000))) === tripsOf(oneByOne(withTicks(day)));
    }),
    SEEDED,
  );
});

it('gives the same trips however the events are batched', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 2, max: 300 }), (day, size) => {
      const events = withTicks(day);
      const batches = events.flatMap((_, i) => (i % size === 0 ? [events.slice(i, i + size)] : []));
      return tripsOf(batches) === tripsOf(oneByOne(events));
    }),
    SEEDED,
  );
});

it('keeps no trip, and so no satellites, for over 20 minutes after the car last moved', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const recorder = createRecorder();
      let movedAt = 0;
      for (const event of withTicks(day)) {
        recorder.hear([event]);
        if (event.type === 'fix' && (event.speedMps ?? 0) > 0.3) movedAt = event.t;
        const { trip } = recorder.state();
        if (trip && event.t - Math.max(movedAt, trip.openedAt) > STALL_MS) return false;
      }
      expect(recorder.state()).toMatchObject({ trip: null, drivingSince: null });
    }),
    SEEDED,
  );
});
