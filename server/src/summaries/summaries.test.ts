import { expect, it } from 'vitest';
import { DAY, HOUR, summaryOf, useWorld, type TestDriver } from '../testing/world';

const world = useWorld();
const distanceOf = async (driver: TestDriver) => (await driver.league()).standings[0]?.distanceM;

it('takes a passenger trip off the league, the streak and the friends board, and can restore it', async () => {
  const [driver, friend] = await world.signUpFriends();
  await driver.drive(28_000);
  world.now += DAY;
  const trip = await driver.drive(12_000);
  await driver.drive(12_000, { ...trip, distanceM: 15_000 });
  expect(await distanceOf(driver)).toBe(40_000);

  await driver.succeed('DELETE', `/trips/summary/${trip.tripId}`);
  await driver.succeed('DELETE', `/trips/summary/${trip.tripId}`);
  expect(await distanceOf(driver)).toBe(28_000);
  expect((await driver.profile()).streak).toMatchObject({ current: 1, best: 1 });
  expect((await friend.friends()).friends).toMatchObject([{ distanceM: 28_000, streak: 1 }]);

  await driver.drive(12_000, trip);
  expect((await friend.friends()).friends).toMatchObject([{ distanceM: 40_000, streak: 2 }]);
});

it("keeps each driver's trip ids apart", async () => {
  const [first, second] = await world.signUpFriends();
  const { tripId } = await first.drive(9000);
  await second.drive(4000, { tripId });
  await second.succeed('DELETE', `/trips/summary/${tripId}`);
  expect((await first.league()).standings.map(({ distanceM }) => distanceM)).toEqual([9000, 0]);
});

it('answers with the rank without the trip and with it, on a repeat too', async () => {
  const [driver, rival] = [await world.signUp(), await world.signUp()];
  await rival.drive(10_000);
  const send = (summary: object) => driver.succeed('POST', '/trips/summary', summary);
  expect(await send(summaryOf(6000, world.now))).toEqual({ rankBefore: null, rankAfter: 2 });
  const overtaking = summaryOf(6000, world.now);
  expect(await send(overtaking)).toEqual({ rankBefore: 2, rankAfter: 1 });
  expect(await send(overtaking)).toEqual({ rankBefore: 2, rankAfter: 1 });
});

it.each([
  [{ distanceM: 499.9 }, 'impossible_summary'],
  [{ distanceM: 600, durationS: 119 }, 'impossible_summary'],
  [{ durationS: 86_401 }, 'impossible_summary'],
  [{ distanceM: 250_001, durationS: 3600 }, 'impossible_summary'],
  [{ weekId: '2027-W02' }, 'impossible_summary'],
  [{ endedAt: '2027-01-06T12:00:00+23:00' }, 'impossible_summary'],
  [{ endedAt: '0000-01-06T12:00:00Z' }, 'impossible_summary'],
  [{ endedAt: '2027-01-06T12:10:01Z' }, 'ends_in_future'],
  [{ endedAt: '2027-01-06T12:00:00' }, 'invalid_request'],
  [{ speedMps: 20 }, 'invalid_request'],
  [{ lat: 35.6 }, 'invalid_request'],
])('refuses %j as %s', async (changes, code) => {
  const driver = await world.signUp();
  const reply = await driver.call('POST', '/trips/summary', { ...summaryOf(8000, world.now), ...changes });
  expect(reply.json().code).toBe(code);
  expect((await driver.league()).state).toBe('unseated');
});

it('accepts what is exactly at each limit', async () => {
  const driver = await world.signUp();
  await driver.drive(500, { durationS: 120 });
  await driver.drive(250_000, { durationS: 3600 });
  await driver.drive(1000, { durationS: 86_400, endedAt: '2027-01-06T12:10:00Z', score: null });
  expect(await distanceOf(driver)).toBe(251_500);
});

it('refuses more than 2,500 km in a day, but not a repeat or the next day', async () => {
  const driver = await world.signUp();
  await driver.drive(1_250_000);
  await driver.drive(1_250_000, await driver.drive(1_250_000));
  expect((await driver.call('POST', '/trips/summary', summaryOf(500, world.now))).statusCode).toBe(422);
  world.now += 12 * HOUR;
  await driver.drive(500);
  expect(await distanceOf(driver)).toBe(2_500_500);
});
