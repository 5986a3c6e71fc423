import { expect, it } from 'vitest';
import { blankImage, useWorld } from '../testing/world';

const world = useWorld();

it('hides a blocked driver from the blocker alone, keeps their rank and ends the friendship for good', async () => {
  const [blocker, blocked] = await world.signUpFriends();
  await blocked.succeed('PATCH', '/me', { carArtId: 'van' });
  await blocked.succeed('POST', '/me/photo', await blankImage().jpeg().toBuffer());
  await blocked.drive(9000);
  await blocker.drive(5000);

  await blocker.succeed('POST', '/blocks', { blockedId: blocked.userId });
  await blocker.succeed('POST', '/blocks', { blockedId: blocked.userId.toUpperCase() });
  expect((await blocker.league()).standings[0]).toMatchObject({
    rank: 1,
    handle: null,
    carArtId: null,
    carPhotoUrl: null,
  });
  expect((await blocked.league()).standings[1]?.handle).toBe(blocker.handle);
  expect((await blocked.friends()).friends).toEqual([]);
  expect(await blocker.succeed('GET', '/blocks')).toMatchObject({ blocks: [{ blockedId: blocked.userId }] });
  await blocker.succeed('POST', '/reports', { targetId: blocked.userId, reason: 'cheating' });

  await blocker.succeed('DELETE', `/blocks/${blocked.userId}`);
  expect((await blocker.league()).standings[0]?.handle).toBe(blocked.handle);
  expect((await blocker.friends()).friends).toEqual([]);
});

it('keeps the handle and photo as reported, once for a repeated report', async () => {
  const [reporter, target] = await world.signUpFriends();
  await target.succeed('POST', '/me/photo', await blankImage().jpeg().toBuffer());
  const photo = (await world.app.inject((await target.profile()).carPhotoUrl ?? '')).rawPayload;
  const report = { targetId: target.userId, reason: 'photo', note: "<b>it's</b> 不適切" };
  await reporter.succeed('POST', '/reports', report);
  await reporter.succeed('POST', '/reports', report);
  await target.succeed('DELETE', '/me/photo');
  expect(await world.db.query('SELECT note, target_handle, target_photo, state FROM reports')).toEqual([
    { note: report.note, target_handle: target.handle, target_photo: photo, state: 'open' },
  ]);
});

it('refuses to block or report oneself or nobody', async () => {
  const driver = await world.signUp();
  for (const [id, status] of [
    [driver.userId, 400],
    [crypto.randomUUID(), 404],
  ] as const) {
    expect((await driver.call('POST', '/blocks', { blockedId: id })).statusCode).toBe(status);
    expect((await driver.call('POST', '/reports', { targetId: id, reason: 'other' })).statusCode).toBe(status);
  }
});
