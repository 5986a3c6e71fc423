import { describe, expect, it, vi } from 'vitest';
import { readConfig } from '../config/config';
import { DAY, HOUR, summaryOf, useWorld, type TestDriver } from '../testing/world';
import { startUpkeep } from '../upkeep';
import { settleDueLeagues } from './settlement';

const world = useWorld();
const settle = () => settleDueLeagues(world.db, world.now);
const results = () => world.db.query('SELECT * FROM week_results ORDER BY week_id, rank');

/** Drivers with a seat in this week's league, the leader first. */
async function seatDrivers(count: number, { tier = 1, utcOffsetMin = 0 } = {}) {
  const drivers: TestDriver[] = [];
  for (let place = 0; place < count; place++) {
    const driver = await world.signUp(undefined, utcOffsetMin);
    if (tier > 1) {
      await world.db.query(`INSERT INTO week_results VALUES ($1, '2020-W01', $2, 9, 1, 'stay', $2)`, [
        driver.userId,
        tier,
      ]);
    }
    await driver.drive(50_000 - place * 1000);
    drivers.push(driver);
  }
  return drivers as [TestDriver, TestDriver, ...TestDriver[]];
}

describe('seating', () => {
  it('starts in tier 1 with the first trip', async () => {
    const driver = await world.signUp();
    expect(await driver.league()).toMatchObject({ state: 'unseated', tier: 1, standings: [], lastWeek: null });
    await driver.drive(8000);
    expect(await driver.league()).toMatchObject({
      state: 'open',
      closesAt: '2027-01-11T00:00:00.000Z',
      standings: [{ handle: driver.handle, rank: 1, distanceM: 8000 }],
    });
  });

  it('opens a group only when none has room, and prefers the nearest close', async () => {
    const [leaver, inTokyo] = await seatDrivers(30, { utcOffsetMin: 540 });
    const [inDenver] = await seatDrivers(1, { utcOffsetMin: -420 });
    await leaver.succeed('DELETE', '/account');
    await seatDrivers(1, { utcOffsetMin: -300 });
    await seatDrivers(1, { utcOffsetMin: 480 });
    expect((await inTokyo.league()).standings).toHaveLength(30);
    expect((await inDenver.league()).standings).toHaveLength(2);
  });
});

describe('settlement', () => {
  it.each([
    [1, '4'],
    [7, '4444422'],
    [30, `44444${'3'.repeat(20)}22222`],
  ])('moves a tier-3 group of %i once, however often it runs', async (size, tiers) => {
    const drivers = await seatDrivers(size, { tier: 3 });
    world.setTime('2027-01-11T01:00:00Z');
    await settle();
    await settle();
    const leagues = await Promise.all(drivers.map((driver) => driver.league()));
    expect(leagues.map(({ tier }) => tier).join('')).toBe(tiers);
    expect(leagues[0]?.lastWeek).toEqual({
      weekId: '2027-W01',
      tier: 3,
      rank: 1,
      distanceM: 50_000,
      outcome: 'promote',
    });
  });

  it('runs by itself, and seats those who were waiting', async () => {
    const [driver] = await seatDrivers(1);
    world.setTime('2027-01-11T00:30:00Z');
    await driver.drive(3000);
    world.now += HOUR;
    const stop = startUpkeep({ db: world.db, now: () => world.now, config: readConfig({}) }, world.app.log);
    const openLeagues = () => world.db.query('SELECT week_id, tier FROM leagues WHERE NOT settled');
    await vi.waitFor(async () => expect(await openLeagues()).toEqual([{ week_id: '2027-W02', tier: 2 }]), 30_000);
    await stop();
  });

  it('waits an hour past the last midnight of a league from UTC−11 to UTC+14', async () => {
    const [east] = await seatDrivers(1, { utcOffsetMin: 840 });
    const [west] = await seatDrivers(1, { utcOffsetMin: -660 });

    world.setTime('2027-01-11T08:00:00+14:00');
    await east.drive(7000);
    expect(await east.league()).toMatchObject({ state: 'finalising', lastWeek: { distanceM: 50_000, outcome: null } });
    expect(await west.league()).toMatchObject({ state: 'open', weekId: '2027-W01' });

    world.setTime('2027-01-10T23:59:00-11:00');
    await west.drive(2000);
    world.setTime('2027-01-11T00:59:59-11:00');
    await settle();
    expect(await results()).toEqual([]);

    world.now += 1000;
    expect(await east.league()).toMatchObject({
      state: 'open',
      tier: 2,
      standings: [{ distanceM: 7000 }],
      lastWeek: { rank: 2, outcome: 'promote' },
    });
  });

  it.each([
    ['2026-10-21T12:00:00Z', 120, 60, '2026-10-26T00:00:00+01:00'],
    ['2027-03-24T12:00:00Z', 60, 120, '2027-03-29T00:00:00+02:00'],
  ])('follows the clocks when they change after %s', async (wednesday, before, after, midnight) => {
    world.setTime(wednesday);
    const [driver] = await seatDrivers(1, { utcOffsetMin: before });
    const close = Date.parse(midnight);
    world.now = close - 4 * HOUR;
    await driver.drive(1000, summaryOf(1000, world.now, after));
    await driver.drive(1000, summaryOf(1000, world.now - DAY, before));
    expect(Date.parse((await driver.league()).closesAt)).toBe(close);

    world.now = close + HOUR - 1;
    expect((await driver.league()).state).toBe('finalising');
    world.now += 1;
    expect((await driver.league()).lastWeek).toMatchObject({ distanceM: 52_000, outcome: 'promote' });
  });

  it("ignores a late summary's offset once the phone has confirmed its own", async () => {
    const driver = await world.signUp();
    await driver.succeed('PATCH', '/me', { utcOffsetMin: 0 });
    await driver.drive(1000, summaryOf(1000, world.now - DAY, 540));
    expect((await driver.league()).closesAt).toBe('2027-01-11T00:00:00.000Z');
    world.setTime('2027-01-10T23:00:00Z');
    await settle();
    expect(await results()).toEqual([]);
  });

  it('goes from 2026-W53 to 2027-W01, with a drive across midnight in the new week and on both dates', async () => {
    world.setTime('2027-01-02T12:00:00Z');
    const [driver] = await seatDrivers(1);
    expect((await driver.league()).weekId).toBe('2026-W53');
    world.setTime('2027-01-04T00:10:00Z');
    await driver.drive(20_000, { durationS: 1800 });
    world.now += HOUR;
    expect(await driver.league()).toMatchObject({
      weekId: '2027-W01',
      standings: [{ distanceM: 20_000 }],
      lastWeek: { weekId: '2026-W53', distanceM: 50_000 },
    });
    expect(await driver.profile()).toMatchObject({ streak: { current: 3 }, lastWeekStreak: 2 });
  });

  it.each([true, false])('counts a late weekend for the streak only (timer has run: %s)', async (hasRun) => {
    world.setTime('2027-01-08T12:00:00Z');
    const [leader, offline] = await seatDrivers(2);
    const weekend = [1, 2].map((days) => summaryOf(90_000, world.now + days * DAY));
    world.setTime('2027-01-11T09:00:00Z');
    if (hasRun) await settle();
    expect((await offline.profile()).streak.current).toBe(0);

    for (const summary of weekend) await offline.drive(0, summary);
    expect((await offline.profile()).streak.current).toBe(3);
    expect((await offline.league()).lastWeek).toMatchObject({ rank: 2, distanceM: 49_000 });
    expect((await leader.league()).lastWeek).toMatchObject({ rank: 1 });
  });

  it('opens no league for a week that is already over', async () => {
    const driver = await world.signUp();
    await driver.drive(0, summaryOf(9000, world.now - 7 * DAY));
    await settle();
    expect(await driver.league()).toMatchObject({ state: 'unseated', tier: 1, lastWeek: null });
  });

  it('keeps the tier through an emptied seat and idle weeks', async () => {
    const [driver] = await seatDrivers(1);
    world.now += 7 * DAY;
    await driver.succeed('DELETE', `/trips/summary/${(await driver.drive(9000)).tripId}`);
    expect(await driver.league()).toMatchObject({ state: 'open', tier: 2, standings: [{ distanceM: 0 }] });
    world.now += 7 * DAY;
    expect((await driver.league()).lastWeek).toMatchObject({ outcome: 'stay' });
    world.now += 21 * DAY;
    await driver.drive(9000);
    expect(await driver.league()).toMatchObject({ state: 'open', tier: 2, lastWeek: null });
  });
});
