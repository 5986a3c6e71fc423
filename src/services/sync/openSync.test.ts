import { expect, test, vi } from 'vitest';
import { buildDrive, SAMPLE_LEGS } from '@/simulator/drives';
import { aDriver, openSignedUpApp } from '../account/testing/socialApp';
import { ApiError } from '../api/ApiError';
import type { PushMessage } from '../push/types';

test('no status is sent until the driver agrees', async () => {
  const { server, services } = await openSignedUpApp();
  await services.recorder.command('start', 'manual');
  await services.sync.flush();
  expect(server.memory.status).toBeNull();
  await services.settings.change({ statusSharing: true });
  await services.sync.flush();
  expect(server.memory).toMatchObject({ status: 'driving', profile: { statusSharing: true } });
});

test('statuses are not queued: a reconnection sends the current one, also after a discard and a kill', async () => {
  const app = await openSignedUpApp();
  await app.services.settings.change({ statusSharing: true });
  await app.services.sync.flush();
  const send = vi.spyOn(app.server, 'sendPresence');
  app.phone.isOnline.set(false);
  await app.services.recorder.command('start', 'manual');
  await app.services.recorder.command('stop', 'manual');
  await app.restart();
  app.phone.isOnline.set(true);
  await app.services.sync.flush();
  await app.services.sync.flush();
  expect(send.mock.calls).toEqual([['parked']]);
});

test('in the background, the status and the summary are out before the wake ends', async () => {
  const { phone, server, services } = await openSignedUpApp();
  await services.settings.change({ statusSharing: true, mode: 'auto' });
  await services.sync.flush();
  const statuses = vi.spyOn(server, 'sendPresence');
  const { sendSummary } = server;
  server.sendSummary = (summary) => new Promise((resolve) => setTimeout(() => resolve(sendSummary(summary)), 20));
  phone.isForeground.set(false);
  await phone.play(buildDrive({ startAt: phone.clock.now(), legs: SAMPLE_LEGS.commute }).events);
  await phone.advance(6 * 60_000);
  expect(statuses.mock.calls).toEqual([['driving'], ['parked']]);
  expect(server.memory.summaries.size).toBe(1);
});

test('in the background, a drive is recorded while the server keeps its status waiting', async () => {
  const { phone, server, services } = await openSignedUpApp();
  await services.settings.change({ statusSharing: true, mode: 'auto' });
  await services.sync.flush();
  server.sendPresence = () => new Promise(() => {});
  phone.isForeground.set(false);
  await phone.play(buildDrive({ startAt: phone.clock.now(), legs: SAMPLE_LEGS.commute }).events);
  expect(services.recorder.status.get().live?.distanceM).toBeGreaterThan(7500);
});

test('the server hears of premium, and a theme is none of its business', async () => {
  const { server, services } = await openSignedUpApp();
  const update = vi.spyOn(server, 'updateProfile');
  await services.settings.change({ theme: 'dark' });
  await services.sync.flush();
  expect(update).not.toHaveBeenCalled();
  await services.billing.purchase('monthly');
  await services.sync.flush();
  expect(server.memory.profile.isPremium).toBe(true);
});

test('sharing turned on with a lost reply, then off, ends up off', async () => {
  const { server, services } = await openSignedUpApp();
  const { updateProfile } = server;
  server.updateProfile = (patch) => updateProfile(patch).then(() => Promise.reject(new ApiError('timeout')));
  await services.settings.change({ statusSharing: true });
  await services.sync.flush();
  expect(server.memory.profile.statusSharing).toBe(true);
  await services.settings.change({ statusSharing: false });
  await services.sync.flush();
  expect(server.memory.profile.statusSharing).toBe(false);
});

test('a new friend and a settled league are each announced once', async () => {
  const { server, services } = await openSignedUpApp();
  const messages: PushMessage[] = [];
  services.push.onMessage((message) => messages.push(message));
  await services.push.register();
  const league = await server.league();
  const lastWeek = { weekId: '2026-W53', tier: 1, rank: 2, distanceM: 9000 };
  for (const outcome of [null, 'promote', 'promote'] as const) {
    server.league = async () => ({ ...league, lastWeek: { ...lastWeek, outcome } });
    await services.boards.league.fetch();
    await services.boards.friends.fetch();
    if (outcome === null) server.memory.friends.push(aDriver('Noor'));
  }
  expect(messages).toEqual([
    { type: 'leagueClosed', outcome: 'promote', rank: 2 },
    { type: 'friendJoined', handle: 'Noor' },
  ]);
});
