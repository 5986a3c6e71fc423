import { expect, it } from 'vitest';
import { DAY, useWorld } from '../testing/world';

const world = useWorld();

it("shows this week's totals and nothing else, with the score weighted by distance", async () => {
  const [driver, friend] = await world.signUpFriends();
  await driver.drive(30_000, { score: 100 });
  await driver.drive(10_000, { score: 60 });
  await driver.drive(5000, { score: null });
  const { userId, handle } = driver;
  const board = await friend.friends();
  expect(board.me).toMatchObject({ userId: friend.userId, distanceM: 0, score: null });
  expect(board.friends).toEqual([
    { userId, handle, carArtId: null, carPhotoUrl: null, distanceM: 45_000, score: 90, streak: 1, status: null },
  ]);
  world.now += 7 * DAY;
  expect((await friend.friends()).friends).toMatchObject([{ distanceM: 0, score: null, streak: 0 }]);
});

it('keeps a status only while it is shared, and shows idle after 24 hours', async () => {
  const [driver, friend] = await world.signUpFriends();
  const seen = async () => (await friend.friends()).friends[0]?.status;
  const share = (statusSharing: boolean) => driver.succeed('PATCH', '/me', { statusSharing });

  await driver.succeed('POST', '/presence', { status: 'driving' });
  expect(await seen()).toBeNull();
  await share(true);
  expect(await seen()).toBe('idle');

  await driver.succeed('POST', '/presence', { status: 'parked' });
  await driver.succeed('PATCH', '/me', { units: 'mi' });
  world.now += DAY - 1;
  expect(await seen()).toBe('parked');
  world.now += 1;
  expect(await seen()).toBe('idle');

  await driver.succeed('POST', '/presence', { status: 'driving' });
  await share(false);
  expect(await seen()).toBeNull();
  await share(true);
  expect(await seen()).toBe('idle');
});

it('removes a friendship for both', async () => {
  const [driver, friend] = await world.signUpFriends();
  await driver.succeed('DELETE', `/friends/${friend.userId}`);
  expect([(await driver.friends()).friends, (await friend.friends()).friends]).toEqual([[], []]);
});
