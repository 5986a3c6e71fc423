import { afterEach, expect, test, vi } from 'vitest';
import { openSignedUpApp } from '../account/testing/socialApp';
import { ApiError } from '../api/ApiError';
import { STRAY_LIFE_MS } from './strayCalls';

type App = Awaited<ReturnType<typeof openSignedUpApp>>;

afterEach(() => vi.useRealTimers());

/** The next such call gets no answer. Gives a function that lets it reach the server after all. */
function delayNext(
  { server }: App,
  name: 'sendSummary' | 'withdrawSummary' | 'sendPresence' | 'updateProfile',
  silence = () => Promise.reject<never>(new ApiError('timeout')),
) {
  const carryOut = server[name];
  const call = vi.spyOn(server, name).mockImplementationOnce(silence);
  return () => carryOut(call.mock.calls[0]![0] as never);
}

async function outlastStrays({ phone, services }: App) {
  await phone.advance(STRAY_LIFE_MS);
  await services.sync.flush();
}

test.each([
  ['deleted', ({ services }: App, id: string) => services.trips.remove(id)],
  ['marked as passenger', ({ services }: App, id: string) => services.trips.setPassenger(id, true)],
])('a summary that arrives after its trip was %s is withdrawn again', async (_, change) => {
  const app = await openSignedUpApp();
  const arrive = delayNext(app, 'sendSummary');
  const trip = await app.addTrip();
  await app.services.sync.flush();
  await change(app, trip.id);
  await app.services.sync.flush();
  await arrive();
  await outlastStrays(app);
  expect(app.server.memory.summaries.size).toBe(0);
  expect(await app.services.trips.unsynced()).toEqual({ trips: [], removedIds: [] });
});

test('a withdrawal that outlives a killed app does not take back the undoing of it', async () => {
  const app = await openSignedUpApp();
  const trip = await app.addTrip();
  const arrive = delayNext(app, 'withdrawSummary', () => new Promise(() => {}));
  await app.services.trips.setPassenger(trip.id, true);
  await vi.waitFor(() => expect(app.server.withdrawSummary).toHaveBeenCalled());
  await app.restart();
  await app.services.trips.setPassenger(trip.id, false);
  await app.services.sync.flush();
  await arrive();
  await outlastStrays(app);
  expect([...app.server.memory.summaries.keys()]).toEqual([trip.id]);
});

test.each([
  [false, null],
  [true, 'parked'],
])('a late call does not change status sharing from %s, or the status from %s', async (wanted, status) => {
  const app = await openSignedUpApp();
  await app.services.settings.change({ statusSharing: wanted });
  await app.services.sync.flush();
  const arrive = delayNext(app, 'updateProfile');
  for (const statusSharing of [!wanted, wanted]) {
    await app.services.settings.change({ statusSharing });
    await vi.waitFor(() =>
      expect(app.server.updateProfile).toHaveBeenLastCalledWith(expect.objectContaining({ statusSharing })),
    );
  }
  await arrive();
  await outlastStrays(app);
  expect(app.server.memory).toMatchObject({ status, profile: { statusSharing: wanted } });
});

test('a full disk does not keep a status from going out', async () => {
  const { phone, server, services } = await openSignedUpApp();
  await services.settings.change({ statusSharing: true });
  await services.sync.flush();
  vi.spyOn(phone.device.keyValue, 'setItem').mockRejectedValue(new Error('No space left'));
  await services.recorder.command('start', 'manual');
  await services.sync.flush();
  expect(server.memory.status).toBe('driving');
});

test('a late "driving" is put right with no help from the driver, and then the calls stop', async () => {
  const app = await openSignedUpApp();
  const { phone, server, services } = app;
  await services.settings.change({ statusSharing: true });
  await services.sync.flush();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const arrive = delayNext(app, 'sendPresence');
  for (const command of ['start', 'stop'] as const) {
    await services.recorder.command(command, 'manual');
    await services.sync.flush();
  }
  await arrive();
  phone.clock.set(phone.clock.now() + STRAY_LIFE_MS);
  await vi.advanceTimersByTimeAsync(STRAY_LIFE_MS);
  expect(server.memory.status).toBe('parked');
  expect(vi.getTimerCount()).toBe(0);
});

test('a retry that says the same as the unanswered call is final at once', async () => {
  const app = await openSignedUpApp();
  delayNext(app, 'sendSummary');
  const trip = await app.addTrip();
  await app.services.sync.flush();
  await app.services.sync.flush();
  expect(await app.services.trips.get(trip.id)).toMatchObject({ rankAfter: 1 });
  await outlastStrays(app);
  expect(app.server.sendSummary).toHaveBeenCalledTimes(2);
});
