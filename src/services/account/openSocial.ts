import { inviteCodeSchema } from '@driving-tracker/contract';
import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { createHttpApi } from '../api/httpApi';
import { interceptApi } from '../api/interceptApi';
import type { Api } from '../api/types';
import { createLocalPush } from '../push/localPush';
import { readAgain } from '../queryClient';
import { openStoredValue } from '../storage/storedValue';
import { openBoards, SERVER_QUERIES } from '../sync/boards';
import { openSync, type SyncSources } from '../sync/openSync';
import { openAccount } from './openAccount';

interface Parts extends SyncSources {
  queryClient: QueryClient;
  erasePhone: () => Promise<void>;
  standInApi?: Api;
}

/** Everything that talks to the server. */
export async function openSocial({ queryClient, erasePhone, standInApi, ...sources }: Parts) {
  const { device, settings, trips } = sources;
  const pendingInvite = await openStoredValue(
    device.keyValue,
    'friends.pendingInvite',
    inviteCodeSchema.nullable(),
    null,
  );
  const refreshBoards = () => readAgain(queryClient, SERVER_QUERIES);

  async function forgetServer() {
    await Promise.all([sync.reset(), ...Object.values(boards).map((board) => board.reset())]);
    queryClient.removeQueries({ queryKey: [SERVER_QUERIES] });
  }

  const { account, api, resume, stop } = await openAccount({
    device,
    connect: (readToken) =>
      interceptApi(standInApi ?? createHttpApi(device, readToken), async (call) => {
        if (!device.isOnline.get()) throw new ApiError('offline');
        return call();
      }),
    async detachPhone() {
      await trips.detachFromAccount();
      await forgetServer();
    },
    returnToOnboarding: () => settings.change({ isOnboarded: false, statusSharing: null }),
    async erasePhone() {
      await pendingInvite.reset();
      await erasePhone();
      await forgetServer();
    },
  });
  const boards = await openBoards(device, api);
  const sync = await openSync({ ...sources, api, identity: account.identity, onSent: () => void refreshBoards() });
  const stopWatching = device.isOnline.subscribe(() => void refreshBoards());
  await resume(settings.get().isOnboarded);

  return {
    api,
    account,
    sync,
    boards,
    /** Fetches again whatever is on screen. Call it after changing something on the server. */
    refreshBoards,
    push: createLocalPush(boards),
    /** The code of an invite link that was opened before onboarding. */
    pendingInvite,
    /** Stops every retry, as a killed app would. */
    disconnect: () => {
      sync.stop();
      stop();
      stopWatching();
    },
  };
}
