import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { errorBodySchema } from '@driving-tracker/contract';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildApp } from './app';
import { readConfig } from './config/config';
import { blankImage, summaryOf, useWorld, type Method } from './testing/world';

const world = useWorld();
const anyId = '7b0f3f0e-1c1d-4a3e-9d55-0b1f6c2a7e11';

/** Every route that takes a driver's token, with a valid body if it has one. Deletion comes last. */
const ROUTES: [Method, string, object?][] = [
  ['GET', '/me'],
  ['PATCH', '/me', { units: 'mi', utcOffsetMin: 60, isPremium: true }],
  ['POST', '/me/photo', await blankImage().jpeg().toBuffer()],
  ['DELETE', '/me/photo'],
  ['POST', '/trips/summary', { ...summaryOf(8000, Date.UTC(2027, 0, 6)), tripId: anyId }],
  ['DELETE', '/trips/summary/{tripId}'],
  ['GET', '/league'],
  ['GET', '/friends'],
  ['DELETE', '/friends/{userId}'],
  ['POST', '/presence', { status: 'driving' }],
  ['POST', '/invites'],
  ['POST', '/invites/{code}/redeem'],
  ['GET', '/blocks'],
  ['POST', '/blocks', { blockedId: anyId }],
  ['DELETE', '/blocks/{blockedId}'],
  ['POST', '/reports', { targetId: anyId, reason: 'other', note: 'note' }],
  ['DELETE', '/account'],
];
const fill = (path: string, id = anyId, code = 'AAAA0000') => path.replace('{code}', code).replace(/{\w+}/, id);

async function appWith(settings: Record<string, string>, log?: PassThrough) {
  const app = await buildApp({ db: world.db, now: () => world.now, config: readConfig(settings) }, log);
  onTestFinished(() => app.close());
  return app;
}

describe('every route', () => {
  it('is listed here', async () => {
    const { paths } = (await world.app.inject('/openapi.json')).json<{ paths: Record<string, object> }>();
    const guarded = Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).flatMap(([method, { security }]) =>
        security ? [] : `${method.toUpperCase()} ${path}`,
      ),
    );
    const forDrivers = guarded.filter((route) => !route.includes(' /moderation/'));
    expect(forDrivers.sort()).toEqual(ROUTES.map(([method, path]) => `${method} ${path}`).sort());
  });

  it.each(ROUTES)('%s %s answers 401 without a good token', async (method, path, body) => {
    for (const headers of [{}, { authorization: 'Bearer unknown' }, { authorization: 'Basic YTpi' }]) {
      const reply = await world.app.inject({ method, url: fill(path), body, headers });
      expect([reply.statusCode, reply.json().code]).toEqual([401, 'unauthorized']);
    }
  });

  it.each(ROUTES.filter(([method]) => method !== 'GET'))(
    '%s %s minds a bad token before a bad body',
    async (method, path) => {
      const headers = { authorization: 'Bearer unknown', 'content-type': 'application/json' };
      for (const body of ['{', '{}', JSON.stringify(summaryOf(1, world.now))]) {
        expect((await world.app.inject({ method, url: fill(path), body, headers })).statusCode).toBe(401);
      }
    },
  );

  it.each(ROUTES.slice(0, -1))('%s %s answers 403 to a suspended driver', async (method, path, body) => {
    const driver = await world.signUp();
    await world.db.query(`UPDATE users SET suspended_reason = 'A reason'`);
    const before = await world.dump();
    expect((await driver.call(method, fill(path), body)).json()).toEqual({ code: 'suspended', message: 'A reason' });
    expect(await world.dump()).toBe(before);
  });

  it("neither shows nor changes one driver's data for another's token", async () => {
    const [owner, friend] = await world.signUpFriends();
    const [stranger, blocked] = [await world.signUp(), await world.signUp()];
    await owner.drive(123_456, { tripId: anyId });
    await owner.succeed('POST', '/me/photo', await blankImage().jpeg().toBuffer());
    await owner.succeed('POST', '/blocks', { blockedId: blocked.userId });
    // A league's table is shared by design, so the stranger drives in another tier.
    await world.db.query(`INSERT INTO week_results VALUES ($1, '2020-W01', 2, 9, 1, 'stay', 2)`, [stranger.userId]);
    const ownersRows = async () => (await world.dump()).split('\n').filter((row) => row.includes(owner.userId));
    const before = await ownersRows();

    for (const [method, path, body] of ROUTES) {
      for (const id of path.includes('Id}') ? [anyId, owner.userId, friend.userId, blocked.userId] : [anyId]) {
        const reply = await stranger.call(method, fill(path, id), body);
        expect(reply.statusCode).toBeLessThan(500);
        expect(reply.body).not.toMatch(new RegExp([owner.userId, owner.handle, blocked.userId].join('|')));
      }
    }
    expect(await ownersRows()).toEqual(before);
  });

  const signUp: (typeof ROUTES)[number] = ['POST', '/accounts', { handle: 'valid', signUpKey: anyId }];
  const withBodies = [...ROUTES, signUp].filter(([, , body]) => body);

  it.each(withBodies)('%s %s refuses a malformed body and changes nothing', async (method, path, valid) => {
    const driver = await world.signUp();
    const before = await world.dump();
    const unknownField = JSON.stringify({ ...valid, lat: 1 });
    for (const body of ['', '{', 'null', '[]', '{"__proto__":{}}', unknownField, `"${'x'.repeat(20_000)}"`]) {
      const reply = await driver.call(method, path, body);
      expect([400, 413, 415]).toContain(reply.statusCode);
      errorBodySchema.parse(reply.json());
    }
    expect(await world.dump()).toBe(before);
  });

  it.each(ROUTES.filter(([, path]) => path.includes('{')))('%s %s refuses a malformed path', async (method, path) => {
    const driver = await world.signUp();
    for (const junk of ['nonsense!', '%00', '%E0%A4%A']) {
      const reply = await driver.call(method, fill(path, junk, junk));
      expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid_request']);
    }
  });

  it('answers no 500 to odd values in a good body', async () => {
    const fields = withBodies.flatMap(([method, path, valid = {}]) =>
      Buffer.isBuffer(valid) ? [] : Object.keys(valid).map((field) => ({ method, path, valid, field })),
    );
    const stamps = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
    const values = fc.oneof(fc.jsonValue(), fc.double(), fc.integer(), fc.string({ unit: 'binary' }), stamps);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), values, async ({ method, path, valid, field }, value) => {
        const reply = await (await world.signUp()).call(method, path, { ...valid, [field]: value });
        expect(reply.statusCode).toBeLessThan(500);
      }),
      { seed: 7, numRuns: 250 },
    );
  });
});

it('logs the route of a refusal, and no token, code or address', async () => {
  const log = new PassThrough();
  const app = await appWith({}, log);
  const { token } = await world.signUp();
  await app.inject({ method: 'POST', url: '/invites/ABCD2345/redeem', headers: { authorization: `Bearer ${token}` } });
  const lines = String(log.read());
  expect(lines).toContain('/invites/:code/redeem');
  expect(lines).not.toMatch(new RegExp(`${token}|ABCD2345|127\\.0\\.0\\.1`));
});

it("lets no browser keep a driver's data, or take it for a page", async () => {
  const { headers } = await (await world.signUp()).call('GET', '/me');
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
});

it('serves the preview and console with their own routes and security headers', async () => {
  const site = await mkdtemp(join(tmpdir(), 'site-'));
  onTestFinished(() => rm(site, { recursive: true }));
  await writeFile(join(site, 'index.html'), 'the page');
  await writeFile(join(site, 'main.js'), 'the script');
  const app = await appWith({ PREVIEW_DIR: site, CONSOLE_DIR: site, LOG_LEVEL: 'silent' });

  const page = await app.inject('/app/recap/1?from=a.b');
  expect([page.statusCode, page.body]).toEqual([200, 'the page']);
  expect(page.headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect((await app.inject('/console/main.js')).body).toBe('the script');
  expect((await app.inject('/app/missing.js')).statusCode).toBe(404);
  expect((await app.inject('/')).headers.location).toBe('/app/');
});
