import { expect, it } from 'vitest';
import { buildDrive, cruise } from '@/simulator/drives';
import { openSignedUpApp } from './testing/socialApp';

/** Keeps a write-ahead log as a phone does. Its pages still hold every row that was deleted. */
async function openLoggingApp() {
  const app = await openSignedUpApp();
  const { database } = app.services;
  await database.all('PRAGMA locking_mode = EXCLUSIVE', []);
  await database.all('PRAGMA journal_mode = WAL', []);
  const loggedPages = async () => (await database.all<{ log: number }>('PRAGMA wal_checkpoint', []))[0]?.log;
  return { ...app, loggedPages };
}

it('leaves no deleted trip in the log', async () => {
  const { services, addTrip, loggedPages } = await openLoggingApp();
  services.disconnect();
  await services.trips.remove((await addTrip()).id);
  expect(await loggedPages()).toBe(0);
});

it('leaves no discarded trip in the log', async () => {
  const { phone, services, loggedPages } = await openLoggingApp();
  services.disconnect();
  await services.recorder.command('start', 'manual');
  await phone.play(buildDrive({ startAt: phone.clock.now(), legs: [cruise(20, 20)] }).events);
  expect(await loggedPages()).toBeGreaterThan(0);
  await services.recorder.command('stop', 'manual');
  expect(await loggedPages()).toBe(0);
});

it('leaves nothing in the log after the account is deleted', async () => {
  const { services, addTrip, loggedPages } = await openLoggingApp();
  await addTrip();
  await services.account.delete();
  expect(await loggedPages()).toBe(0);
});

it('forgets the key of a failed sign-up when the account is deleted', async () => {
  const { phone, services } = await openSignedUpApp();
  await phone.device.secrets.setItem('account.signUpKey', 'a-key');
  await services.account.delete();
  expect(await phone.device.secrets.getItem('account.signUpKey')).toBeNull();
});
