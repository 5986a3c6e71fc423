import { expect, test } from 'vitest';
import { openSettings } from './settings';

function storeHolding(text) {
  const store = { getItem: async () => text, setItem: async (_key, value) => void (text = value) };
  return store;
}

test('changes made at once are all kept for the next launch', async () => {
  const store = storeHolding(null);
  const settings = await openSettings(store);
  await Promise.all([settings.change({ theme: 'dark' }), settings.change({ units: 'mi' })]);
  expect((await openSettings(store)).get()).toMatchObject({ theme: 'dark', units: 'mi' });
});

test('one unreadable choice leaves the others alone', async () => {
  const settings = await openSettings(storeHolding('{"theme":"sepia","isOnboarded":true}'));
  expect(settings.get()).toMatchObject({ theme: 'system', isOnboarded: true });
});

test('a corrupt entry shares no status', async () => {
  expect((await openSettings(storeHolding('{"statusSh'))).get().statusSharing).toBeNull();
});

test('a failed write is reported and changes nothing', async () => {
  const settings = await openSettings({ ...storeHolding(null), setItem: () => Promise.reject(new Error('disk full')) });
  await expect(settings.change({ theme: 'dark' })).rejects.toThrow('disk full');
  expect(settings.get().theme).toBe('system');
});
