import { expect, test, vi } from 'vitest';
import { aDriver, openSignedUpApp } from './testing/socialApp';

/** Every key that a launch reads, so that a new one is covered without being named here. */
async function storedKeys() {
  const app = await openSignedUpApp();
  const read = vi.spyOn(app.phone.device.keyValue, 'getItem');
  await app.restart();
  return read.mock.calls.map(([key]) => key);
}

test.each(['', '{"cut":', '7', '"text"', '{}', '[{}]'])(
  'with %j under any one key, the driver keeps the account and each trip is counted',
  async (garbage) => {
    const keys = await storedKeys();
    expect(keys).toEqual(expect.arrayContaining(['account.identity', 'boards.league', 'settings', 'sync.queue']));
    for (const key of keys) {
      const app = await openSignedUpApp();
      const { server, phone } = app;
      const identity = app.services.account.identity.get();
      server.memory.friends.push(aDriver('Noor'));
      await app.restart(() => Promise.all([app.addTrip(), phone.device.keyValue.setItem(key, garbage)]));

      const { account, boards, settings, pendingInvite } = app.services;
      expect(account.identity.get(), key).toEqual(identity);
      expect(server.memory.summaries.size, key).toBe(1);
      expect(pendingInvite.get(), key).toBeNull();
      expect(Object.values(boards).map(({ saved }) => saved.get())).toEqual([null, null, null, null]);
      expect((await boards.friends.fetch()).value.friends, key).toHaveLength(1);
      // The choice of mode is lost with the settings, so the driver is asked again, with the handle filled in.
      expect(settings.get().isOnboarded, key).toBe(key !== 'settings');
      expect(await account.knownHandle(), key).toBe('Mika');
    }
  },
);
