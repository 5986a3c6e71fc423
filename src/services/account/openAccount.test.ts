import { expect, test, vi } from 'vitest';
import { ApiError } from '../api/ApiError';
import { STAND_IN_CREDENTIALS } from '../api/standInApi';
import { openFreshApp, openSignedUpApp } from './testing/socialApp';

test('a taken handle leaves no account, and the token is kept only in the keychain', async () => {
  const { phone, services } = await openFreshApp();
  const { keyValue, secrets } = phone.device;
  await expect(services.account.signUp('taken')).rejects.toMatchObject({ code: 'handle_taken' });
  expect(services.account.identity.get()).toBeNull();
  await services.account.signUp(' Ｍｉｋａ ');
  expect(services.account.identity.get()?.handle).toBe('Mika');
  expect(await secrets.getItem('account.token')).toBe(STAND_IN_CREDENTIALS.token);
  const stored = await Promise.all((await keyValue.getAllKeys()).map((key) => keyValue.getItem(key)));
  expect(stored.join()).not.toContain(STAND_IN_CREDENTIALS.token);
});

test('a sign-up whose reply was lost is repeated with the same key, even after a kill', async () => {
  const app = await openFreshApp();
  const signUp = vi.spyOn(app.server, 'signUp').mockRejectedValueOnce(new ApiError('timeout'));
  await expect(app.services.account.signUp('Mika')).rejects.toThrow();
  await app.restart();
  await app.services.account.signUp('Mika');
  expect(signUp.mock.calls[1]).toEqual([{ handle: 'Mika', signUpKey: signUp.mock.calls[0][0].signUpKey }]);
});

async function openReinstalledApp() {
  const app = await openSignedUpApp();
  const { keyValue } = app.phone.device;
  await app.restart(async () => Promise.all((await keyValue.getAllKeys()).map((key) => keyValue.removeItem(key))));
  expect(app.services.account.identity.get()).toBeNull();
  return app;
}

test.each(['in good standing', 'suspended'])('after a reinstall, an account %s is taken up again', async (standing) => {
  const { server, services } = await openReinstalledApp();
  if (standing === 'suspended') vi.spyOn(server, 'profile').mockRejectedValue(new ApiError('suspended'));
  const signUp = vi.spyOn(server, 'signUp');
  expect(await services.account.knownHandle()).toBe('Mika');
  await services.account.signUp('mika');
  expect(signUp).not.toHaveBeenCalled();
  expect(services.account.identity.get()).toEqual({ userId: STAND_IN_CREDENTIALS.userId, handle: 'Mika' });
});

test('after a reinstall, no handle costs the driver their account', async () => {
  const { server, services } = await openReinstalledApp();
  const deleteAccount = vi.spyOn(server, 'deleteAccount');
  await services.account.signUp('Other');
  expect(services.account.identity.get()?.handle).toBe('Mika');
  expect(deleteAccount).not.toHaveBeenCalled();
});

test('after a reinstall, an account that the server has lost holds no handle', async () => {
  const { server, services } = await openReinstalledApp();
  vi.spyOn(server, 'profile').mockRejectedValue(new ApiError('unauthorized'));
  await expect(services.account.signUp('taken')).rejects.toMatchObject({ code: 'handle_taken' });
  expect(await services.account.knownHandle()).toBeNull();
});

test('a 401 leads to onboarding, keeps the trips and never uploads them to the next account', async () => {
  const { server, services, addTrip } = await openSignedUpApp();
  await services.boards.league.fetch();
  const trip = await addTrip();
  vi.spyOn(server, 'sendSummary').mockRejectedValueOnce(new ApiError('unauthorized'));
  await services.sync.flush();
  expect(services.settings.get().isOnboarded).toBe(false);
  expect(services.boards.league.saved.get()).toBeNull();
  vi.spyOn(server, 'profile').mockRejectedValueOnce(new ApiError('unauthorized'));
  await services.account.signUp('Again');
  await services.sync.flush();
  expect(services.account.identity.get()?.handle).toBe('Again');
  expect(await services.trips.get(trip.id)).not.toBeNull();
  expect(server.memory.summaries.size).toBe(0);
});

test.each(['deleted', 'signed out'])('onboarding is offered no handle of an account just %s', async (fate) => {
  const { server, services } = await openSignedUpApp();
  const { account, settings, api } = services;
  vi.spyOn(server, 'league').mockRejectedValue(new ApiError('unauthorized'));
  // Onboarding opens as soon as the settings change, before the keychain is cleared.
  const offered = new Promise((resolve) => settings.subscribe(() => resolve(account.knownHandle())));
  await (fate === 'deleted' ? account.delete() : expect(api.league()).rejects.toThrow());
  expect(await offered).toBeNull();
});

test('a late 401 for a deleted account does not sign out the next one', async () => {
  const { server, services } = await openSignedUpApp();
  let refuse = () => {};
  server.league = () => new Promise((_, reject) => (refuse = () => reject(new ApiError('unauthorized'))));
  const late = services.api.league();
  await services.account.delete();
  await services.account.signUp('Again');
  refuse();
  await expect(late).rejects.toThrow();
  expect(services.account.identity.get()?.handle).toBe('Again');
});

test('deleting offline empties the phone at once, and tells the server after a restart', async () => {
  const app = await openSignedUpApp();
  const { keyValue, secrets } = app.phone.device;
  await app.addTrip();
  await app.services.sync.flush();
  await app.services.boards.league.fetch();
  app.phone.isOnline.set(false);
  await app.services.account.delete();
  expect(await app.services.trips.list({ limit: 1 })).toEqual([]);
  expect((await keyValue.getAllKeys()).filter((key) => /^(account|sync|boards|settings)/.test(key))).toEqual([]);
  expect([await secrets.getItem('account.token'), await app.services.account.knownHandle()]).toEqual([null, null]);
  expect(app.server.memory.summaries.size).toBe(1);

  await app.restart(async () => app.phone.isOnline.set(true));
  await vi.waitFor(async () => expect(await secrets.getItem('account.tokensToDelete')).toBeNull());
  expect(app.server.memory.summaries.size).toBe(0);
});

test('a deletion that was cut short is finished at the next start', async () => {
  const app = await openSignedUpApp();
  await app.addTrip();
  vi.spyOn(app.phone.device.sensing, 'erase').mockRejectedValueOnce(new Error('Killed'));
  await expect(app.services.account.delete()).rejects.toThrow('Killed');
  await app.restart();
  expect(await app.services.trips.list({ limit: 1 })).toEqual([]);
});
