import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { cruise, stop } from '@/simulator/drives';
import { TICK_MS } from '@/simulator/phone/timeline';
import { createRig, type Rig } from '@/simulator/replay/rig';
import type { SensedEvent } from '@/types/sensing';
import { at, command, drive, expectWithin, MINUTE, T0, TOWN, tripsAfter } from './testing/driving';

const { events, distanceM } = drive();
const [early, late] = [events.slice(0, 300), events.slice(300)];
const shifted = (part: SensedEvent[], ms: number) => part.map((event) => ({ ...event, t: event.t + ms }));

async function midDrive() {
  const rig = await createRig('auto', T0);
  await rig.phone.play(early);
  return rig;
}

async function expectWholeDrive(rig: Rig, rest: SensedEvent[] = []) {
  const trips = await tripsAfter(rig, rest);
  expect(trips).toHaveLength(1);
  expectWithin(0.015, trips[0]?.distanceM, distanceM);
  expectWithin(0.01, trips[0]?.durationS, 601);
  return trips[0]!;
}

/** From its `calls`th statement on, the database fails as it does for a process that has died. */
function failAfter({ connection }: Rig, calls: number) {
  const { run } = connection;
  let left = calls;
  connection.run = (sql, params) =>
    sql !== 'ROLLBACK' && (left -= 1) < 0 ? Promise.reject(new Error('disk I/O error')) : run(sql, params);
  return () => void (connection.run = run);
}

describe('a kill', () => {
  it('resumes the same trip within the stop window', async () => {
    const rig = await midDrive();
    const { live } = rig.app().recorder.status.get();
    await rig.kill(at(330));
    await rig.play(late);
    expect((await expectWholeDrive(rig)).id).toBe(live?.tripId);
  });

  it('ends the trip at its last fix after a long death', async () => {
    const rig = await midDrive();
    await rig.kill(T0 + 180 * MINUTE);
    await rig.phone.advance(TICK_MS);
    expect(rig.news.at(-1)?.type).toBe('finished');
    expect((await tripsAfter(rig))[0]?.endedAt).toBe(early.at(-1)?.t);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
    'at statement %i of finishing leaves one whole trip',
    async (calls) => {
      const rig = await createRig('auto', T0);
      await rig.phone.play(events);
      const mend = failAfter(rig, calls);
      await rig.app().recorder.command('stop', 'manual');
      mend();
      await rig.kill(at(620));
      await expectWholeDrive(rig);
    },
  );

  it('at random points of random days loses no point, doubles no trip and never leaves GPS on', async () => {
    const errand = fc.record({
      kmh: fc.integer({ min: 25, max: 120 }),
      seconds: fc.integer({ min: 30, max: 400 }),
      restS: fc.integer({ min: 20, max: 1500 }),
      byHand: fc.boolean(),
    });
    const death = fc.record({
      event: fc.nat(900),
      calls: fc.nat(6),
      deadS: fc.constantFrom(0, 5, 100, 290, 310, 4000),
    });
    const day = fc.array(errand, { minLength: 1, maxLength: 3 });

    await fc.assert(
      fc.asyncProperty(day, fc.array(death, { minLength: 1, maxLength: 8 }), async (errands, deaths) => {
        const log: SensedEvent[] = [];
        let drivenM = 0;
        let plan = { startAt: T0, from: { lat: 48, lon: 11 } };
        for (const { kmh, seconds, restS, byHand } of errands) {
          const made = drive([cruise(kmh, seconds), stop(30)], { ...plan, seed: seconds });
          const { lat, lon } = made.fixes.at(-1)!;
          log.push(...(byHand ? [command((plan.startAt - T0) / 1000, 'start')] : []), ...made.events);
          drivenM += made.distanceM;
          plan = { startAt: made.endedAt + restS * 1000, from: { lat, lon } };
        }

        const rig = await createRig('auto', T0);
        const rows = (sql: string) => rig.connection.all<Record<string, unknown>>(sql, []);
        const openPoints = "SELECT t FROM track_points JOIN trips ON id = trip_id WHERE state = 'recording'";
        const finished = "SELECT id, distance_m FROM trips WHERE state = 'done'";
        for (const [index, event] of log.entries()) {
          const dying = deaths.find((one) => one.event % log.length === index);
          if (dying) {
            const before = { points: await rows(openPoints), trips: await rows(finished) };
            const { live } = rig.app().recorder.status.get();
            const mend = failAfter(rig, dying.calls);
            await rig.phone.deliver({ type: 'tick', t: rig.phone.clock.now() + 1 });
            mend();
            await rig.kill(rig.phone.clock.now() + dying.deadS * 1000);
            expect(await rows(finished)).toEqual(expect.arrayContaining(before.trips));
            if (live && dying.deadS < 300) expect(await rows(openPoints)).toEqual(before.points);
          }
          await rig.play([event]);
          const open = await rows("SELECT id FROM trips WHERE state = 'recording'");
          const { level } = rig.phone.requested.get();
          expect({ recording: [1], confirming: [0, 1], idle: [0], off: [0] }[level]).toContain(open.length);
        }

        const trips = await tripsAfter(rig);
        expect(rig.phone.requested.get().level).toBe('idle');
        expect(await rows("SELECT id FROM trips WHERE state <> 'done'")).toEqual([]);
        trips.slice(1).forEach((trip, i) => expect(trip.startedAt).toBeGreaterThanOrEqual(trips[i]!.endedAt));
        expect(trips.reduce((sum, trip) => sum + trip.distanceM, 0)).toBeLessThan(drivenM * 1.1);
      }),
      { seed: 7, numRuns: 20 },
    );
  }, 180_000);
});

describe('batches', () => {
  it('may come twice, backwards and out of order', async () => {
    const rig = await createRig('auto', T0);
    await rig.phone.play(events.slice(0, 100));
    const batch = (from: number) => events.slice(from, from + 20).reverse();
    for (let from = 100; from < events.length; from += 40) {
      rig.phone.clock.set(events[from + 39]?.t ?? at(605));
      for (const part of [from + 20, from, from + 20, 0]) await rig.phone.deliver(...batch(part));
    }
    const trip = await expectWholeDrive(rig);
    expect(await rig.app().trips.route(trip.id)).toHaveLength(543);
  });

  it('start nothing when a finished trip is offered again', async () => {
    const rig = await createRig('auto', T0);
    const log = [command(0, 'start'), ...events, command(606, 'stop')];
    await rig.phone.play(log);
    await rig.phone.deliver(...log);
    await expectWholeDrive(rig);
    expect(rig.gpsOn).toHaveLength(1);
  });
});

describe.each([-60, -10, 10, 60])('a clock moved by %i minutes', (minutes) => {
  const shiftMs = minutes * MINUTE;
  const change: SensedEvent = { type: 'clockChange', t: early.at(-1)!.t + shiftMs, shiftMs };
  const rest = shifted(late, shiftMs);

  it('leaves the trip whole when announced, even twice', async () => {
    const rig = await midDrive();
    await rig.phone.play([change, ...rest.slice(0, 100)]);
    await rig.phone.deliver(...early.slice(-5), change);
    expect((await expectWholeDrive(rig, rest.slice(100))).startedAt).toBe(T0 + shiftMs);
  });

  it('leaves the trip whole when unannounced, or announced late', async () => {
    const rig = await midDrive();
    rig.phone.clock.set(change.t);
    await rig.phone.tick();
    await rig.phone.play(rest.slice(0, 20));
    if (minutes % 60 === 0) await rig.phone.deliver(change);
    await expectWholeDrive(rig, rest.slice(20));
  });
});

it('counts drives that are each played to end at the same moment', async () => {
  const rig = await createRig('auto', at(1000));
  await rig.app().recorder.command('start', 'manual');
  for (const seed of [1, 2, 3]) {
    await rig.phone.changeClock(T0);
    await rig.phone.play(drive(TOWN, { seed }).events);
    await rig.phone.advanceTo(at(1000));
  }
  const trips = await tripsAfter(rig);
  expect(trips).toHaveLength(3);
  trips.forEach((trip) => expectWithin(0.015, trip.distanceM, distanceM));
});

it('records through a full disk, turns GPS off on time and saves once there is room', async () => {
  const rig = await midDrive();
  await rig.connection.exec('PRAGMA max_page_count = 1');
  for (let from = 0; from < late.length; from += 40) {
    rig.phone.clock.set(late[from + 39]?.t ?? at(605));
    await rig.phone.deliver(...late.slice(from, from + 40));
  }
  await rig.phone.advance(6 * MINUTE);
  expect(rig.app().recorder.status.get()).toEqual({ live: null, isStorageFailing: true });
  expect(rig.phone.requested.get().level).toBe('idle');

  await rig.connection.exec('PRAGMA max_page_count = 100000');
  await rig.phone.deliver();
  expect(rig.app().recorder.status.get().isStorageFailing).toBe(false);
  await expectWholeDrive(rig);
});

describe('permissions', () => {
  it('keeps what was recorded when location is lost mid-trip, and starts no more', async () => {
    const rig = await midDrive();
    rig.allowance.set({ mode: 'auto', canRecord: false, canStartByItself: false });
    await rig.app().recorder.command('start', 'manual');
    expect(rig.phone.requested.get().level).toBe('off');
    expect(rig.news.at(-1)).toEqual({ type: 'startRefused', source: 'manual', reason: 'notPermitted' });
    expect((await tripsAfter(rig, late))[0]?.endedAt).toBe(early.at(-1)?.t);
  });

  it('announces no trip when location may not begin in the background', async () => {
    const rig = await createRig('carconnect', T0);
    rig.phone.isForeground.set(false);
    rig.phone.changeSettings({ location: 'whileUsing' });
    await rig.phone.command('start', 'carconnect');
    expect(rig.news).toEqual([{ type: 'startRefused', source: 'carconnect', reason: 'needsForeground' }]);
    expect(await rig.connection.all('SELECT id FROM trips', [])).toEqual([]);
  });
});

it('renews satellites every 10 s and not at every fix', async () => {
  const rig = await midDrive();
  const request = vi.spyOn(rig.phone.device.sensing, 'request');
  await rig.phone.play(late.slice(0, 60));
  expect(request.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(request.mock.calls.length).toBeLessThanOrEqual(10);
});

it('holds the batch open until a listener has dealt with the finished trip', async () => {
  const rig = await midDrive();
  let isSent = false;
  rig.app().recorder.onNews(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isSent = true;
  });
  await rig.phone.command('stop', 'control');
  expect(isSent).toBe(true);
});

it('erases a trip in progress and the parked place', async () => {
  const rig = await midDrive();
  await rig.app().recorder.erase();
  expect(rig.phone.requested.get()).toEqual({ level: 'off', parkedAt: null, tripStartedAt: null });
  for (const table of ['trips', 'track_points', 'recorder_state']) {
    expect(await rig.connection.all(`SELECT * FROM ${table}`, [])).toEqual([]);
  }
});
