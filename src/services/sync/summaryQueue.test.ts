import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aDriver, openSignedUpApp } from '../account/testing/socialApp';
import { ApiError } from '../api/ApiError';
import { STRAY_LIFE_MS } from './strayCalls';

afterEach(() => vi.useRealTimers());

test('a summary holds six totals, stamped with the offset at the end of the trip, and its rank is stored', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  server.memory.rivals.push(aDriver('ahead', { distanceM: 9000 }));
  await addTrip({ endedAt: Date.UTC(2027, 0, 6, 9) });
  const trip = await addTrip({ distanceM: 8000.4, utcOffsetMin: 540, score: null, speedingS: 90 });
  await services.sync.flush();
  expect(server.memory.summaries.get(trip.id)).toEqual({
    tripId: trip.id,
    weekId: '2027-W01',
    distanceM: 8000,
    durationS: 600,
    score: null,
    endedAt: '2027-01-06T21:00:00.000+09:00',
  });
  expect(await services.trips.get(trip.id)).toMatchObject({ rankBefore: 2, rankAfter: 1 });
  expect(services.sync.queue.get()).toEqual([]);
});

test('offline summaries wait in storage, and go out in order on reconnecting', async () => {
  const { phone, server, services, addTrip } = await openSignedUpApp();
  phone.isOnline.set(false);
  const ids = [(await addTrip({ endedAt: phone.clock.now() - 3_600_000 })).id, (await addTrip()).id];
  await services.sync.flush();
  expect(await phone.device.keyValue.getItem('sync.queue')).toContain(ids[1]);
  expect(server.memory.summaries.size).toBe(0);
  phone.isOnline.set(true);
  await vi.waitFor(() => expect([...server.memory.summaries.keys()]).toEqual(ids));
});

test('a summary whose reply was lost is withdrawn if the trip is then deleted', async () => {
  const { phone, server, services, addTrip } = await openSignedUpApp();
  const { sendSummary } = server;
  server.sendSummary = (summary) => sendSummary(summary).then(() => Promise.reject(new ApiError('timeout')));
  const trip = await addTrip();
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(1);
  await services.trips.remove(trip.id);
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(0);
  await phone.advance(STRAY_LIFE_MS);
  await services.sync.flush();
  expect(await services.trips.unsynced()).toEqual({ trips: [], removedIds: [] });
});

test('repeated offline toggles cost one call', async () => {
  const { phone, server, services, addTrip } = await openSignedUpApp();
  const trip = await addTrip();
  await services.sync.flush();
  const [send, withdraw] = [vi.spyOn(server, 'sendSummary'), vi.spyOn(server, 'withdrawSummary')];
  phone.isOnline.set(false);
  for (const isPassenger of [true, false, true, false, true]) await services.trips.setPassenger(trip.id, isPassenger);
  await services.sync.flush();
  expect(services.sync.queue.get()).toEqual([{ tripId: trip.id, intent: 'passenger', refusal: null }]);
  phone.isOnline.set(true);
  await services.sync.flush();
  expect([send.mock.calls.length, withdraw.mock.calls.length, server.memory.summaries.size]).toEqual([0, 1, 0]);
});

test('a toggle made while the summary is in flight wins', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  const { sendSummary } = server;
  server.sendSummary = (summary) => services.trips.setPassenger(summary.tripId, true).then(() => sendSummary(summary));
  await addTrip();
  await services.sync.flush();
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(0);
});

test.each([null, '{"not":', '[{"tripId":7}]', '[{"tripId":"gone","intent":"removed","refusal":null}]'])(
  'a trip saved just before a kill is sent at the next start, when the stored queue is %s',
  async (stored) => {
    const app = await openSignedUpApp();
    await app.restart(async () => {
      await app.addTrip();
      if (stored) await app.phone.device.keyValue.setItem('sync.queue', stored);
    });
    expect(app.server.memory.summaries.size).toBe(1);
    expect(app.services.sync.queue.get()).toEqual([]);
  },
);

test('a refused summary is set aside with its reason for good, and holds nothing up', async () => {
  const app = await openSignedUpApp();
  const send = vi.spyOn(app.server, 'sendSummary').mockRejectedValueOnce(new ApiError('impossible_summary', 'Too far'));
  const refused = await app.addTrip({ endedAt: app.phone.clock.now() - 1000 });
  await app.addTrip();
  await app.services.sync.flush();
  await app.restart();
  expect(send).toHaveBeenCalledTimes(2);
  expect(app.services.sync.queue.get()).toEqual([
    { tripId: refused.id, intent: 'send', refusal: { code: 'impossible_summary', message: 'Too far' } },
  ]);
});

test.each([
  ['suspended', 0],
  ['internal', 0],
  ['ends_in_future', 1],
] as const)('%s is not permanent', async (code, sentMeanwhile) => {
  const { server, services, addTrip } = await openSignedUpApp();
  vi.spyOn(server, 'sendSummary').mockRejectedValueOnce(new ApiError(code));
  await addTrip();
  await addTrip();
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(sentMeanwhile);
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(2);
});

test('Retry-After is honoured, even across a reconnection', async () => {
  const { phone, server, services, addTrip } = await openSignedUpApp();
  vi.useFakeTimers();
  vi.spyOn(server, 'sendSummary').mockRejectedValueOnce(new ApiError('rate_limited', 'Wait', 60_000));
  await addTrip();
  await services.sync.flush();
  phone.isOnline.set(false);
  phone.isOnline.set(true);
  await vi.advanceTimersByTimeAsync(59_000);
  expect(server.memory.summaries.size).toBe(0);
  await vi.advanceTimersByTimeAsync(1000);
  expect(server.memory.summaries.size).toBe(1);
});

async function restartWhilePaused(elapsedMs: number) {
  const app = await openSignedUpApp();
  vi.useFakeTimers();
  vi.spyOn(app.server, 'sendSummary').mockRejectedValueOnce(new ApiError('rate_limited', 'Wait', 60_000));
  await app.addTrip();
  await app.services.sync.flush();
  await app.restart(async () => app.phone.clock.set(app.phone.clock.now() + elapsedMs));
  return app.server.memory.summaries;
}

test('Retry-After outlasts a restart', async () => {
  const summaries = await restartWhilePaused(20_000);
  await vi.advanceTimersByTimeAsync(39_000);
  expect(summaries.size).toBe(0);
  await vi.advanceTimersByTimeAsync(1000);
  expect(summaries.size).toBe(1);
});

test('a clock that is set back does not stretch the pause', async () => {
  expect((await restartWhilePaused(-86_400_000)).size).toBe(1);
});

test('a long backlog costs two writes of the queue and one refresh of the boards', async () => {
  const { phone, server, services, addTrip } = await openSignedUpApp();
  for (let count = 0; count < 40; count++) await addTrip();
  const write = vi.spyOn(phone.device.keyValue, 'setItem');
  const refresh = vi.spyOn(services.queryClient, 'invalidateQueries');
  await services.sync.flush();
  await services.sync.flush();
  expect(server.memory.summaries.size).toBe(40);
  const isQueue = ([key]: string[]) => key === 'sync.queue';
  expect(write.mock.calls.filter(isQueue)).toHaveLength(2);
  // Any other write is about the one call in flight, and does not grow with the backlog.
  for (const [, text] of write.mock.calls.filter((call) => !isQueue(call))) expect(text.length).toBeLessThan(120);
  await vi.waitFor(() => expect(refresh).toHaveBeenCalledWith({ queryKey: ['server'] }));
  expect(refresh.mock.calls.filter(([filter]) => filter?.queryKey?.[0] === 'server')).toHaveLength(1);
});

test('a failing server is tried less and less often, but never given up on', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  vi.useFakeTimers();
  const send = vi.spyOn(server, 'sendSummary').mockRejectedValue(new ApiError('unavailable'));
  await addTrip();
  await services.sync.flush();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(send.mock.calls.length).toBeGreaterThan(10);
  expect(send.mock.calls.length).toBeLessThan(18);
  send.mockRestore();
  await vi.advanceTimersByTimeAsync(900_000);
  expect(server.memory.summaries.size).toBe(1);
});

test('after any mix of toggles, deletions, outages, lost replies and kills, the server holds the driven trips', async () => {
  const step = fc.tuple(fc.constantFrom('drive', 'toggle', 'remove', 'network', 'loseReplies', 'kill'), fc.nat());
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
    const app = await openSignedUpApp();
    const { sendSummary, withdrawSummary } = app.server;
    let isLosingReplies = false;
    const reply = <T>(value: T) => (isLosingReplies ? Promise.reject(new ApiError('timeout')) : value);
    app.server.sendSummary = (summary) => sendSummary(summary).then(reply);
    app.server.withdrawSummary = (tripId) => withdrawSummary(tripId).then(reply);

    for (const [action, pick] of steps) {
      const { trips } = app.services;
      const all = await trips.list({ limit: 50 });
      const trip = all[pick % all.length];
      if (action === 'drive') await app.addTrip().then(app.services.sync.flush);
      if (action === 'toggle' && trip) await trips.setPassenger(trip.id, !trip.isPassenger);
      if (action === 'remove' && trip) await trips.remove(trip.id);
      if (action === 'network') app.phone.isOnline.set(!app.phone.isOnline.get());
      if (action === 'loseReplies') isLosingReplies = !isLosingReplies;
      if (action === 'kill') await app.restart();
    }
    isLosingReplies = false;
    app.phone.isOnline.set(true);
    await app.services.sync.flush();
    const driven = (await app.services.trips.list({ limit: 50 })).filter((trip) => !trip.isPassenger);
    expect(new Set(app.server.memory.summaries.keys())).toEqual(new Set(driven.map(({ id }) => id)));
    expect(app.services.sync.queue.get()).toEqual([]);
  });
  await fc.assert(property, { seed: 27, numRuns: 25 });
});
