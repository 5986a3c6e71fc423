import { describe, expect, it } from 'vitest';
import { blankImage, DAY, useWorld } from '../testing/world';

const world = useWorld();
const signUp = (body: object) => world.app.inject({ method: 'POST', url: '/accounts', body });
const signUpKey = 'k'.repeat(32);

describe('signing up', () => {
  it('shows a handle as typed, and refuses it in any other case or width', async () => {
    const driver = await world.signUp(' Road_Runner ');
    expect((await driver.profile()).handle).toBe('Road_Runner');
    for (const handle of ['road_runner', 'ＲＯＡＤ_runner']) {
      const reply = await signUp({ handle });
      expect([reply.statusCode, reply.json().code]).toEqual([409, 'handle_taken']);
    }
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'école', "x';--"])(
    'refuses the handle %j and says why',
    async (handle) => {
      const reply = await signUp({ handle });
      expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining('A handle has')]);
    },
  );

  it('gives a retry the same account for a day', async () => {
    const first = (await signUp({ handle: 'mika', signUpKey })).json();
    expect((await signUp({ handle: 'mika', signUpKey })).json()).toEqual(first);
    expect((await signUp({ handle: 'mika', signUpKey: 'x'.repeat(32) })).statusCode).toBe(409);
    world.now += DAY;
    expect((await signUp({ handle: 'mika', signUpKey })).statusCode).toBe(409);
  });

  it('takes the newer handle when a retry changes it', async () => {
    const first = (await signUp({ handle: 'mika', signUpKey })).json();
    expect((await signUp({ handle: 'mika2', signUpKey })).json()).toEqual(first);
    expect(await world.db.query('SELECT handle FROM users')).toEqual([{ handle: 'mika2' }]);
  });

  it('stores neither the token nor the key', async () => {
    const { token } = (await signUp({ handle: 'mika', signUpKey })).json();
    const stored = await world.dump();
    for (const secret of [token, signUpKey]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

it('changes only the preferences that are sent', async () => {
  const driver = await world.signUp();
  await driver.succeed('PATCH', '/me', { carArtId: 'van', units: 'mi', mode: 'auto' });
  await driver.succeed('PATCH', '/me', { mapStyle: 'muted' });
  expect(await driver.profile()).toMatchObject({ carArtId: 'van', units: 'mi', mode: 'auto', mapStyle: 'muted' });
  expect(await driver.succeed('PATCH', '/me', { carArtId: null })).toMatchObject({ carArtId: null, units: 'mi' });
});

it('deletes every row about an account, evidence included, and frees its handle and seat', async () => {
  const [leaver, friend] = await world.signUpFriends();
  const stranger = await world.signUp();
  await leaver.succeed('PATCH', '/me', { isPremium: true, statusSharing: true });
  await leaver.succeed('POST', '/me/photo', await blankImage().jpeg().toBuffer());
  await leaver.drive(9000);
  world.now += 7 * DAY;
  await leaver.drive(9000);
  await leaver.succeed('POST', '/blocks', { blockedId: stranger.userId });
  await stranger.succeed('POST', '/blocks', { blockedId: leaver.userId });
  await stranger.succeed('POST', '/reports', { targetId: leaver.userId, reason: 'photo' });
  await leaver.succeed('POST', '/reports', { targetId: stranger.userId, reason: 'other' });

  await leaver.succeed('DELETE', '/account');

  const tablesLeft = new Set((await world.dump()).match(/^\w+/gm));
  expect(tablesLeft).toEqual(new Set(['leagues', 'users']));
  expect(await world.db.query('SELECT seats_taken FROM leagues WHERE NOT settled')).toEqual([{ seats_taken: 0 }]);
  expect((await leaver.call('GET', '/me')).statusCode).toBe(401);
  expect((await friend.friends()).friends).toEqual([]);
  expect((await signUp({ handle: leaver.handle })).statusCode).toBe(200);
});

it('takes a suspended driver off all boards until reinstated, and still lets them leave', async () => {
  const [suspended, friend] = await world.signUpFriends();
  await suspended.drive(9000);
  await friend.drive(5000);
  const suspend = (reason: string | null) =>
    world.db.query('UPDATE users SET suspended_reason = $2 WHERE id = $1', [suspended.userId, reason]);

  await suspend('Forged distances');
  const reply = await suspended.call('GET', '/league');
  expect([reply.statusCode, reply.json()]).toEqual([403, { code: 'suspended', message: 'Forged distances' }]);
  expect((await friend.league()).standings).toMatchObject([{ userId: friend.userId, rank: 1 }]);
  expect((await friend.friends()).friends).toEqual([]);

  await suspend(null);
  expect((await friend.league()).standings).toHaveLength(2);
  expect((await friend.friends()).friends).toHaveLength(1);

  await suspend('Again');
  expect((await suspended.call('DELETE', '/account')).statusCode).toBe(204);
});
