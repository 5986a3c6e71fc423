import { expect, it } from 'vitest';
import { DAY, useWorld, type TestDriver } from '../testing/world';

const world = useWorld();
const redeem = async (driver: TestDriver, code: string) =>
  (await driver.call('POST', `/invites/${encodeURIComponent(code)}/redeem`)).json();

it('works once, however the code is typed, and a retry succeeds', async () => {
  const [host, guest, late] = [await world.signUp(), await world.signUp(), await world.signUp()];
  const code = await host.invite();
  const typed = ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)}`;
  expect(await redeem(guest, typed)).toEqual({ userId: host.userId, handle: host.handle, alreadyFriends: false });
  expect(await redeem(guest, code)).toMatchObject({ alreadyFriends: true });
  expect(await redeem(late, code)).toMatchObject({ code: 'invite_expired' });
  await guest.succeed('DELETE', '/account');
  expect(await redeem(late, code)).toMatchObject({ code: 'invite_expired' });
});

it('is used up only by a new friendship', async () => {
  const [host, friend] = await world.signUpFriends();
  const code = await host.invite();
  expect(await redeem(host, code)).toMatchObject({ code: 'own_invite' });
  expect(await redeem(friend, code)).toMatchObject({ alreadyFriends: true });
  expect(await redeem(await world.signUp(), code)).toMatchObject({ alreadyFriends: false });
});

it('gives one answer to a blocked driver, an old code and an unknown one', async () => {
  const [host, blocked, guest] = [await world.signUp(), await world.signUp(), await world.signUp()];
  await host.succeed('POST', '/blocks', { blockedId: blocked.userId });
  const code = await host.invite();
  const answer = await redeem(blocked, code);
  expect(answer.code).toBe('invite_expired');
  world.now += 7 * DAY;
  expect([await redeem(guest, code), await redeem(guest, 'AAAA0000')]).toEqual([answer, answer]);
});

it('limits guesses for each driver', async () => {
  const [guesser, neighbour] = [await world.signUp(), await world.signUp()];
  for (let guess = 0; guess < 10; guess++) await redeem(guesser, `AAAA000${guess}`);
  const reply = await guesser.call('POST', '/invites/BBBB0000/redeem');
  expect([reply.statusCode, reply.json().code]).toEqual([429, 'rate_limited']);
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
  expect(await redeem(neighbour, 'BBBB0000')).toMatchObject({ code: 'invite_expired' });
});

it("has a page in the reader's language that opens the app, and shows nothing but a code", async () => {
  const page = await world.app.inject({ url: '/i/abcd2345', headers: { 'accept-language': 'ja-JP,ja' } });
  expect(page.body).toContain('<a href="drivingtracker://invite/ABCD2345">アプリで開く</a>');
  expect((await world.app.inject('/i/%3Cb%3Ehello')).statusCode).toBe(400);
});
