import { describe, expect, it } from 'vitest';
import { cruise, SAMPLE_ORIGIN, stop, type Leg } from '@/simulator/drives';
import { createNoise } from '@/simulator/drives/random';
import type { Fix, SensedEvent } from '@/types/sensing';
import { at, command, drive, expectWithin, reading, record, TOWN, without } from './testing/driving';

const HOUR_S = 3600;
/** Both take 315 s. */
const STREETS = [cruise(50, 300), stop(15)];
const CREEP = [stop(45), cruise(6, 15)];

const times = <T>(count: number, item: (i: number) => T[]) => Array.from({ length: count }, (_, i) => item(i)).flat();
const fixesOf = (legs: Leg[]) => without('activity', drive(legs).events);
const northBy = (metres: number, fix: Fix) => ({ ...fix, type: 'fix' as const, lat: fix.lat + metres / 111_195 });

describe('a traffic jam', () => {
  const jam = (minutes: number) => drive([...STREETS, ...times(minutes, () => CREEP), ...STREETS]);

  it('is one trip while the sensor flips between stationary and automotive', async () => {
    const { events, distanceM } = jam(12);
    const flips = times(12, (i) => [reading(316 + i * 60, 'stationary'), reading(360 + i * 60, 'automotive')]);
    const { trips } = await record('auto', [...events, ...flips]);
    expect(trips).toHaveLength(1);
    expectWithin(0.02, trips[0]?.distanceM, distanceM);
  });

  it('does not end a trip on a phone with no motion readings', async () => {
    const { events, distanceM } = jam(25);
    const { trips } = await record('manual', [command(0, 'start'), ...without('activity', events)]);
    expectWithin(0.02, trips[0]?.distanceM, distanceM);
  });

  it('still lets such a trip end on time after a walk from the car', async () => {
    const { gpsOn } = await record('manual', [command(0, 'start'), ...fixesOf([...STREETS, cruise(5, 600)])]);
    expect(gpsOn[0]?.[1]).toBeLessThan(at(315 + 1215));
  });
});

describe('distance that was not driven', () => {
  const { distanceM: streetsM, fixes: streets } = drive(STREETS);

  it('leaves out a walk from the car and back', async () => {
    const { events, fixes, distanceM } = drive([...STREETS, stop(240), ...STREETS]);
    const walk = fixes
      .slice(316, 555)
      .map((fix, i) => ({ ...northBy(1.5 * Math.min(i, 238 - i), fix), speedMps: 1.5 }));
    const driven = events.filter(({ t }) => t < at(316) || t >= at(555));
    const { trips } = await record('auto', [...driven, ...walk, reading(320, 'walking'), reading(560, 'automotive')]);
    expectWithin(0.01, trips[0]?.distanceM, distanceM);
  });

  it('leaves out the walk to the car after a start by hand', async () => {
    const readings = [reading(5, 'walking'), reading(430, 'automotive')];
    const log = [command(0, 'start'), ...readings, ...fixesOf([cruise(5, 420), stop(20), ...STREETS])];
    expectWithin(0.01, (await record('manual', log)).trips[0]?.distanceM, streetsM);
  });

  it('leaves out a bike ride from the car park once the sensor names it', async () => {
    const { events } = drive([...STREETS, stop(80), cruise(18, 900)]);
    const { trips } = await record('auto', [...events, reading(315, 'stationary'), reading(415, 'cycling')]);
    expectWithin(0.03, trips[0]?.distanceM, streetsM);
  });

  it('keeps the last streets of a drive that the sensor calls cycling', async () => {
    const { events, distanceM } = drive([cruise(50, 300), cruise(20, 120), stop(15)]);
    const { trips } = await record('auto', [...events, reading(310, 'cycling')]);
    expectWithin(0.03, trips[0]?.distanceM, distanceM);
  });

  it('keeps them after a red light too, when the car set off faster than a bicycle', async () => {
    const { events, distanceM } = drive([...STREETS, stop(40), cruise(45, 180), stop(15)]);
    const { trips } = await record('auto', [...events, reading(315, 'stationary'), reading(380, 'cycling')]);
    expectWithin(0.03, trips[0]?.distanceM, distanceM);
  });

  it.each([null, 0])('ignores a far fix with a speed of %s in the silence after parking', async (speedMps) => {
    const stray = { ...northBy(800, streets[315]!), t: at(420), speedMps, accuracyM: 35 };
    const { trips } = await record('auto', [...drive(STREETS).events, stray]);
    expectWithin(0.03, trips[0]?.distanceM, streetsM);
  });

  it('ignores such a fix in a tunnel', async () => {
    const lit = drive(STREETS).events.filter(({ t }) => t < at(150) || t > at(180));
    const stray = { ...northBy(900, streets[165]!), speedMps: null };
    expectWithin(0.03, (await record('auto', [...lit, stray])).trips[0]?.distanceM, streetsM);
  });

  it('ends a trip on time while Wi-Fi positions wander around the parked car', async () => {
    const noise = createNoise(1);
    const wandering = times(180, (i) => {
      const fix = { ...streets[315]!, t: at(335 + i * 20), speedMps: null, accuracyM: 35 };
      return [{ ...northBy(noise() * 120, fix), lon: fix.lon + noise() * 0.0016 }];
    });
    const { trips, gpsOn } = await record('auto', [...drive(STREETS).events, ...wandering]);
    expectWithin(0.05, trips[0]?.distanceM, streetsM);
    expect(gpsOn[0]?.[1]).toBeLessThan(at(315 + 390));
  });

  it('does not join up a parked phone that hops between masts', async () => {
    const hops = times<SensedEvent>(6, (i) => [
      { type: 'coarse', t: at(i * 120), ...SAMPLE_ORIGIN, accuracyM: 65 },
      { type: 'coarse', t: at(i * 120 + 60), ...SAMPLE_ORIGIN, lat: SAMPLE_ORIGIN.lat + 0.0035, accuracyM: 450 },
    ]);
    const { trips } = await record('auto', [...hops, ...drive(STREETS, { startAt: at(720) }).events]);
    expectWithin(0.03, trips[0]?.distanceM, streetsM);
  });
});

describe('a drive that could be lost', () => {
  const lastReadingLost = drive().events.slice(0, -1);

  it.each([
    ['a stop by hand', [command(605, 'stop')]],
    ['a trip that ran out of time', []],
  ])('is recorded hours after %s, though the sensor never said that the car had parked', async (_, ending) => {
    const next = drive(TOWN, { startAt: at(9 * HOUR_S), from: drive().fixes.at(-1)! });
    expect((await record('auto', [...lastReadingLost, ...ending, ...next.events])).trips).toHaveLength(2);
  });

  it('keeps its first stretch when the car connects during the 60 s wait', async () => {
    const { events, distanceM } = drive();
    const { trips } = await record('auto', [...events, command(50, 'start', 'carconnect')]);
    expect(trips).toMatchObject([{ source: 'carconnect', startedAt: at(0) }]);
    expectWithin(0.01, trips[0]?.distanceM, distanceM);
  });
});
