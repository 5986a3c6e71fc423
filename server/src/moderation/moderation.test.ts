import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config/config';
import { blankImage, MODERATOR_TOKEN, useWorld } from '../testing/world';

const world = useWorld();

const moderate = (method, path, body?, token = MODERATOR_TOKEN, app = world.app) =>
  app.inject({ method, url: `/moderation${path}`, body, headers: token ? { authorization: `Bearer ${token}` } : {} });
const queue = async (state = 'open') => (await moderate('GET', `/reports?state=${state}`)).json().reports;
const loggedActions = async () =>
  (await world.db.query('SELECT action FROM moderation_log ORDER BY id')).map(({ action }) => action);

async function reportedPair() {
  const [reporter, target] = await world.signUpFriends();
  await Promise.all([reporter.drive(5000), target.drive(9000)]);
  await target.succeed('POST', '/me/photo', await blankImage().jpeg().toBuffer());
  await reporter.succeed('POST', '/reports', { targetId: target.userId, reason: 'photo', note: "It's rude" });
  const [report] = await queue();
  return { reporter, target, report };
}

test('a report keeps its evidence after the photo is removed', async () => {
  const { target, report } = await reportedPair();
  await target.succeed('DELETE', '/me/photo');
  expect(report).toMatchObject({ reportedHandle: target.handle, note: "It's rude", hasPhoto: true });
  expect((await moderate('GET', `/reports/${report.id}/photo`)).headers['content-type']).toBe('image/jpeg');
});

test('a suspension takes a driver off the boards until they are reinstated, and all of it is logged', async () => {
  const { reporter, target, report } = await reportedPair();
  await moderate('POST', `/reports/${report.id}/verdict`, { state: 'actioned', suspension: { reason: 'Rude photo' } });

  expect((await target.call('GET', '/league')).json()).toEqual({ code: 'suspended', message: 'Rude photo' });
  expect((await reporter.league()).standings.map(({ userId }) => userId)).toEqual([reporter.userId]);
  expect((await reporter.friends()).friends).toEqual([]);
  expect((await moderate('GET', '/drivers')).json().drivers).toMatchObject([{ handle: target.handle }]);

  await moderate('DELETE', `/drivers/${target.userId}/suspension`);
  expect((await reporter.league()).standings).toHaveLength(2);
  expect(await loggedActions()).toEqual(['actioned', 'suspend', 'reinstate']);
});

test('a report is decided once', async () => {
  const { report } = await reportedPair();
  const dismiss = () => moderate('POST', `/reports/${report.id}/verdict`, { state: 'dismissed' });
  const statuses = (await Promise.all([dismiss(), dismiss()])).map((reply) => reply.statusCode);
  expect(statuses.sort()).toEqual([204, 404]);
  expect([(await queue()).length, (await queue('dismissed')).length]).toEqual([0, 1]);
});

test('a handle is found in any case, as plain text', async () => {
  await world.signUp('Night_Owl');
  const find = async (handle) =>
    (await moderate('GET', `/drivers?handle=${encodeURIComponent(handle)}`)).json().drivers;
  expect(await find('night_owl')).toHaveLength(1);
  expect(await find("%' OR true --")).toEqual([]);
});

test("every route refuses a missing token, a driver's token and a malformed request", async () => {
  const { target, report } = await reportedPair();
  const suspension = `/drivers/${target.userId}/suspension`;
  const verdict = `/reports/${report.id}/verdict`;
  const before = await world.dump();
  const routes = [
    ['GET', '/reports', undefined, '/reports?state=lost'],
    ['GET', '/drivers', undefined, '/drivers?handle=%00'],
    ['GET', `/reports/${report.id}/photo`, undefined, '/reports/1/photo'],
    ['POST', verdict, { state: 'dismissed', suspension: { reason: 'Both' } }, verdict],
    ['POST', suspension, { reason: ' ' }, suspension],
    ['DELETE', suspension, undefined, '/drivers/1/suspension'],
  ];
  for (const [method, path, badBody, badPath] of routes) {
    expect((await moderate(method, path, badBody, null)).statusCode, path).toBe(401);
    expect((await moderate(method, path, badBody, target.token)).statusCode, path).toBe(401);
    expect((await moderate(method, badPath, badBody)).statusCode, path).toBe(400);
  }
  expect(await world.dump()).toBe(before);
});

test('without a configured credential nobody is a moderator', async () => {
  const app = await buildApp({ db: world.db, config: readConfig({ LOG_LEVEL: 'error' }), now: () => world.now });
  expect((await moderate('GET', '/reports', undefined, 'undefined', app)).statusCode).toBe(401);
  await app.close();
});

test('no text, in a body or a query, gets a 500', async () => {
  const { target, report } = await reportedPair();
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(..."\0'%_\\1e-") }));
  await fc.assert(
    fc.asyncProperty(texts, fc.jsonValue(), async (text, json) => {
      const replies = [
        await moderate('GET', `/drivers?${new URLSearchParams({ handle: text })}`),
        await moderate('GET', `/reports?${new URLSearchParams({ offset: text })}`),
        await moderate('POST', `/drivers/${target.userId}/suspension`, { reason: text }),
        await moderate('POST', `/reports/${report.id}/verdict`, { state: 'actioned', suspension: json }),
      ];
      for (const { statusCode } of replies) expect(statusCode).toBeLessThan(500);
    }),
    { seed: 3 },
  );
});
