import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import * as contract from '@driving-tracker/contract';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createNodePhone } from '@/simulator/createNodePhone';
import { createServices } from '../createServices';
import { createHttpApi } from './httpApi';
import { STAND_IN_CREDENTIALS } from './standInApi';

const summary = {
  tripId: randomUUID(),
  weekId: '2027-W01',
  distanceM: 8000,
  durationS: 600,
  score: 96,
  endedAt: '2027-01-06T12:00:00.000+00:00',
};

const apiOver = (fetch: typeof globalThis.fetch) =>
  createHttpApi(createNodePhone({ fetch }).device, async () => 'secret');

afterEach(() => vi.useRealTimers());

test('a field outside the contract stops the call on the phone', async () => {
  const fetch = vi.fn();
  const api = apiOver(fetch);
  const refused = { code: 'invalid_request' };
  await expect(api.sendSummary({ ...summary, lat: 35.6 } as never)).rejects.toMatchObject(refused);
  await expect(api.updateProfile({ speedMps: 30 } as never)).rejects.toMatchObject(refused);
  await expect(api.removeFriend('../account')).rejects.toMatchObject(refused);
  expect(fetch).not.toHaveBeenCalled();
});

test('the privacy page names exactly the fields that a request can hold', async () => {
  // Requests are the strict schemas. Replies may grow.
  const fields = Object.values(contract).flatMap((schema) =>
    schema instanceof z.ZodObject && schema.def.catchall instanceof z.ZodNever ? Object.keys(schema.shape) : [],
  );
  const page = await readFile(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
  const named = page.match(/^\|.*/gm)?.flatMap((row) => row.match(/(?<=`)\w+(?=`)/g) ?? []);
  expect(new Set(named)).toEqual(new Set(fields));
});

test('a call carries the token and the body', async () => {
  const fetch = vi.fn().mockResolvedValue(Response.json({ rankBefore: null, rankAfter: 1 }));
  expect(await apiOver(fetch).sendSummary(summary)).toEqual({ rankBefore: null, rankAfter: 1 });
  const [url, { headers, body }] = fetch.mock.calls[0];
  expect([url, headers.authorization, JSON.parse(body)]).toEqual([
    'http://127.0.0.1/trips/summary',
    'Bearer secret',
    summary,
  ]);
});

test.each([
  ['its own 401', Response.json({ code: 'unauthorized', message: '' }, { status: 401 }), { code: 'unauthorized' }],
  ['a proxy’s 401', new Response('No', { status: 401 }), { code: 'unavailable' }],
  [
    'a Wi-Fi sign-in page',
    new Response('<html>', { headers: { 'content-type': 'text/html' } }),
    { code: 'unavailable' },
  ],
  ['a wait in seconds', new Response('', { status: 429, headers: { 'retry-after': '7' } }), { retryAfterMs: 7000 }],
  [
    'a wait until a date',
    new Response('', { status: 503, headers: { 'retry-after': 'Wed, 06 Jan 2027 12:02:00 GMT' } }),
    { retryAfterMs: 120_000 },
  ],
])('%s is read for what it is', async (_, response, failure) => {
  await expect(apiOver(async () => response).withdrawSummary(summary.tripId)).rejects.toMatchObject(failure);
});

test('a server that never answers times out', async () => {
  vi.useFakeTimers();
  const api = apiOver((_, init) => new Promise((_, reject) => init?.signal?.addEventListener('abort', reject)));
  const outcome = expect(api.league()).rejects.toMatchObject({ code: 'timeout' });
  await vi.advanceTimersByTimeAsync(10_000);
  await outcome;
});

test('a locked keychain is not a sign-out, and a missing token is', async () => {
  const { device } = createNodePhone({ fetch: async () => Response.json(STAND_IN_CREDENTIALS) });
  const services = await createServices(device);
  onTestFinished(services.disconnect);
  await services.account.signUp('Mika');
  const read = vi.spyOn(device.secrets, 'getItem').mockRejectedValue(new Error('Locked'));
  await expect(services.api.league()).rejects.toMatchObject({ code: 'keychain_locked' });
  await expect(services.account.delete()).rejects.toMatchObject({ code: 'keychain_locked' });
  expect(services.account.identity.get()).not.toBeNull();
  read.mockResolvedValue(null);
  await expect(services.api.league()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(services.account.identity.get()).toBeNull();
});
