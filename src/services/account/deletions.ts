import { createSerial } from '@/utils/serial';
import { failedWith } from '../api/ApiError';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openRetrier } from '../sync/retrier';
import type { Keychain } from './keychain';

/** Asks the server to delete accounts until it has. Their tokens are all that the phone keeps meanwhile. */
export async function openDeletions(device: Device, { tokensToDelete }: Keychain, apiFor: (token: string) => Api) {
  const inTurn = createSerial();
  const change = (edit: (tokens: string[]) => string[]) =>
    inTurn(async () => tokensToDelete.write(edit(await tokensToDelete.read())));

  const retrier = await openRetrier(device, 'account.deletionsPausedUntil', async () => {
    for (const token of await tokensToDelete.read()) {
      await apiFor(token)
        .deleteAccount()
        .catch((error: unknown) => {
          // Already gone, as after a lost reply.
          if (!failedWith(error, 'unauthorized')) throw error;
        });
      await change((tokens) => tokens.filter((other) => other !== token));
    }
  });

  return { ...retrier, add: (token: string) => change((tokens) => [...new Set([...tokens, token])]) };
}
