import { describe, expect, it } from 'vitest';
import { cruise, SAMPLE_ORIGIN, stop, tunnel } from '@/simulator/drives';
import { createRig } from '@/simulator/replay/rig';
import type { SensedEvent } from '@/types/sensing';
import {
  at,
  command,
  drive,
  expectWithin,
  inOrder,
  MINUTE,
  reading,
  record,
  T0,
  TOWN,
  tripsAfter,
  without,
} from './testing/driving';

const unsensed = (events: SensedEvent[]) => without('activity', events);

describe('starting by itself', () => {
  it('waits 60 s for satellites, then recovers the start as an estimated stretch', async () => {
    const { events, distanceM } = drive();
    const { trips, gpsOn, app, news } = await record('auto', events);
    const [trip] = trips;
    expect(gpsOn).toEqual([[at(60), at(915)]]);
    expect(trip).toMatchObject({ source: 'auto', startedAt: T0, score: 100, weekId: '2027-W01', isNew: true });
    expectWithin(0.01, trip?.distanceM, distanceM);
    expectWithin(0.1, trip?.estimatedM, 730);
    const route = await app().trips.route(trip!.id);
    expect(route[0]).toEqual({ ...SAMPLE_ORIGIN, t: T0, isEstimated: false });
    expect(route.filter((point) => point.isEstimated)).toEqual([route[1]]);
    expect(news.map(({ type }) => type)).toEqual(['started', 'finished']);
  });

  it.each([
    ['unknown', reading(30, 'unknown'), 1],
    ['unsure walking', reading(30, 'walking', 'low'), 1],
    ['stationary at the same instant', reading(0, 'stationary'), 1],
    ['confident walking', reading(45, 'walking', 'medium'), 0],
  ])('after a reading of %s', async (_, interruption, spans) => {
    expect((await record('auto', [...drive().events, interruption])).gpsOn).toHaveLength(spans);
  });

  it('dates a drive that the sensor noticed late from when the car left', async () => {
    const { events, fixes, distanceM } = drive();
    const passed: SensedEvent = { ...fixes[120]!, type: 'coarse', accuracyM: 200 };
    const { trips } = await record('auto', [...unsensed(events), passed, reading(300, 'automotive')]);
    expect(trips[0]?.startedAt).toBeLessThan(at(30));
    expectWithin(0.05, trips[0]?.distanceM, distanceM);
  });

  it('never bridges a flight', async () => {
    const { events } = drive(TOWN, { startAt: at(6 * 3600), from: { lat: 40, lon: -3 } });
    const home: SensedEvent = { type: 'coarse', t: T0, accuracyM: 50, ...SAMPLE_ORIGIN };
    expect((await record('auto', [home, ...without('coarse', events)])).trips).toMatchObject([{ estimatedM: 0 }]);
  });

  it('does not in manual mode', async () => {
    expect((await record('manual', drive().events)).gpsOn).toEqual([]);
  });

  it('waits for a real stop after a stop by hand, and then joins up none of the rest', async () => {
    const first = drive([cruise(50, 300), stop(60), cruise(50, 400), stop(15)]);
    const light = [reading(315, 'stationary'), reading(360, 'automotive')];
    const second = drive(TOWN, { startAt: at(1500), from: { lat: 48.25, lon: 11.45 } });
    const { trips } = await record('auto', [...first.events, command(200, 'stop'), ...light, ...second.events]);
    expect(trips).toMatchObject([{ endedAt: at(200) }, { startedAt: at(1500) }]);
    expectWithin(0.02, trips[1]?.distanceM, second.distanceM);
  });

  it('is not held up by a Start and Stop pressed while standing', async () => {
    const { events } = drive(TOWN, { startAt: at(20) });
    expect((await record('auto', [command(1, 'start'), command(5, 'stop'), ...events])).trips).toHaveLength(1);
  });
});

describe('ending', () => {
  it.each([
    [240, 1],
    [420, 2],
  ])('a stop of %i s makes %i', async (seconds, count) => {
    const { events } = drive([cruise(50, 300), stop(seconds + 12), cruise(50, 300), stop(15)]);
    const pause = [reading(312, 'stationary'), reading(312 + seconds, 'automotive')];
    expect((await record('auto', [...events, ...pause])).trips).toHaveLength(count);
  });

  it.each([
    ['stationary', cruise(60, 420)],
    ['stationary', tunnel(90, 420)],
    ['cycling', cruise(90, 420)],
  ] as const)('carries on while the sensor wrongly says %s', async (activity, leg) => {
    const { events, distanceM } = drive([cruise(90, 200), leg, cruise(90, 100), stop(25)]);
    const { trips } = await record('auto', [...events, reading(210, activity), reading(630, 'automotive')]);
    expect(trips).toHaveLength(1);
    // A gap is joined with a straight line, and this tunnel bends.
    expectWithin(leg.hasSignal ? 0.01 : 0.1, trips[0]?.distanceM, distanceM);
  });

  it('carries on through a tunnel in which the sensor wavers', async () => {
    const { events } = drive([cruise(90, 200), tunnel(90, 420), cruise(90, 100), stop(25)]);
    const wavering = [reading(210, 'stationary'), reading(300, 'automotive'), reading(330, 'stationary')];
    const { trips } = await record('auto', [...events, ...wavering, reading(630, 'automotive')]);
    expect(trips).toHaveLength(1);
    expect(trips[0]?.endedAt).toBeGreaterThan(at(720));
  });

  it.each([
    ['walking', 5],
    ['cycling', 20],
  ] as const)('leaves out the %s afterwards', async (activity, kmh) => {
    const { events } = drive([cruise(48, 590), stop(45), cruise(kmh, 600)]);
    const { trips, gpsOn } = await record('auto', [...events, reading(630, activity)]);
    expectWithin(0.01, trips[0]?.distanceM, drive().distanceM);
    expect(Math.abs(trips[0]!.endedAt - at(601))).toBeLessThan(3000);
    expect(gpsOn).toEqual([[at(60), at(930)]]);
  });

  it('is not put off by a few seconds of automotive on the walk away', async () => {
    const { gpsOn } = await record('auto', [...drive().events, reading(700, 'automotive'), reading(710, 'walking')]);
    expect(gpsOn[0]?.[1]).toBe(at(915));
  });

  it('ends after 20 minutes on a stuck sensor, which cannot start another', async () => {
    const stuck = Array.from({ length: 60 }, (_, minute) => reading(minute * 60, 'automotive'));
    const { trips, gpsOn } = await record('auto', [...unsensed(drive().events), ...stuck]);
    expect(trips).toHaveLength(1);
    expect(gpsOn).toEqual([[at(60), at(1800)]]);
  });

  it('outlasts half an hour of crawling in a jam', async () => {
    const { events, distanceM } = drive([cruise(50, 200), cruise(4, 1800), cruise(50, 200), stop(15)]);
    const { trips } = await record('auto', events);
    expect(trips).toHaveLength(1);
    expectWithin(0.02, trips[0]?.distanceM, distanceM);
  });

  it('lets a trip started by hand wait for the car to move', async () => {
    const { events, distanceM } = drive([stop(480), ...TOWN]);
    const { trips } = await record('manual', [command(0, 'start'), reading(5, 'stationary'), ...unsensed(events)]);
    expectWithin(0.01, trips[0]?.distanceM, distanceM);
  });

  it('records a trip started by hand while the sensor says walking throughout', async () => {
    const { events, distanceM } = drive([stop(20), cruise(40, 400), stop(60), cruise(40, 400), stop(15)]);
    const readings = [reading(5, 'walking'), reading(200, 'cycling')];
    const { trips } = await record('manual', [command(0, 'start'), ...readings, ...unsensed(events)]);
    expectWithin(0.01, trips[0]?.distanceM, distanceM);
  });

  it('starts again from a position far away when a long kill left the sensor on automotive', async () => {
    const { events, fixes } = drive([cruise(60, 1500), stop(15)]);
    const seen = [800, 860].map((i): SensedEvent => ({ ...fixes[i]!, type: 'coarse', accuracyM: 100 }));
    const rig = await createRig('auto', T0);
    await rig.play([...events.slice(0, 300), { type: 'kill', t: at(300), untilT: at(790) }]);
    await rig.play(inOrder(...seen, ...events.slice(300)));
    const trips = await tripsAfter(rig);
    expect(trips).toHaveLength(2);
    expect(Math.abs(trips[1]!.startedAt - at(800))).toBeLessThan(5000);
  });

  it('reaches the same result on one late tick', async () => {
    const rig = await createRig('auto', T0);
    await rig.phone.play(drive().events);
    rig.phone.clock.set(T0 + 300 * MINUTE);
    await rig.phone.tick();
    const [punctual] = (await record('auto', drive().events)).trips;
    expect(await tripsAfter(rig)).toEqual([{ ...punctual, id: expect.any(String) }]);
  });

  it('marks a fast train as passenger', async () => {
    const { trips } = await record('auto', drive([cruise(290, 1200), stop(70)]).events);
    expect(trips).toMatchObject([{ isPassenger: true }]);
  });
});

describe('discarding', () => {
  const blurred = (accuracyM: number) => drive().events.map((e) => (e.type === 'fix' ? { ...e, accuracyM } : e));

  it.each([
    ['tooShort', drive([cruise(6, 180)]).events],
    ['tooShort', drive([cruise(80, 100), stop(400)]).events],
    ['poorSignal', blurred(80)],
    ['approximateLocation', blurred(2500)],
  ])('names the cause %s and keeps no place', async (reason, events) => {
    const log = [command(0, 'start'), ...unsensed(events), command(610, 'stop')];
    const { trips, news, connection, app } = await record('manual', log);
    expect(trips).toEqual([]);
    expect(news.at(-1)).toEqual({ type: 'discarded', reason, stoppedByUser: true });
    expect((await app().recorder.health()).attempts).toEqual([{ at: T0, source: 'control', outcome: reason }]);
    expect(await connection.all('SELECT * FROM track_points', [])).toEqual([]);
  });

  it.each([
    [500, 120, 1],
    [499, 120, 0],
    [500, 119, 0],
  ])('of %i m in %i s keeps %i', async (metres, seconds, count) => {
    const fixes = Array.from({ length: seconds + 1 }, (_, i): SensedEvent => {
      const lat = (metres * i) / seconds / 111_195;
      return { type: 'fix', t: at(i), lat, lon: 0, speedMps: metres / seconds, accuracyM: 5 };
    });
    const { trips } = await record('manual', [command(0, 'start'), ...fixes, command(seconds, 'stop')]);
    expect(trips).toHaveLength(count);
  });
});
