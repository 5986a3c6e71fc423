import { ApiError } from '../api/ApiError';
import type { SecretStore } from '../storage/types';

export interface Identity {
  userId: string;
  handle: string;
}

function locked(): never {
  throw new ApiError('keychain_locked');
}

/** The account's secrets. A locked keychain fails as itself, so that it is never taken for a missing token. */
export function createKeychain(secrets: SecretStore) {
  const entry = (key: string) => ({
    read: () => secrets.getItem(key).catch(locked),
    write: (value: string) => secrets.setItem(key, value).catch(locked),
    clear: () => secrets.removeItem(key).catch(locked),
  });
  const owner = entry('account.owner');
  const deletions = entry('account.tokensToDelete');
  return {
    token: entry('account.token'),
    /** Whose token it is. This outlasts a reinstall on iOS, and an unreadable copy in ordinary storage. */
    owner: {
      async read(): Promise<Identity | null> {
        const [userId, handle] = (await owner.read())?.split(' ') ?? [];
        return userId && handle ? { userId, handle } : null;
      },
      write: ({ userId, handle }: Identity) => owner.write(`${userId} ${handle}`),
      clear: owner.clear,
    },
    /** The key of a sign-up whose reply has not come. */
    signUpKey: entry('account.signUpKey'),
    /** Tokens of accounts that are gone from this phone, and not yet from the server. */
    tokensToDelete: {
      read: async () => (await deletions.read())?.split(' ') ?? [],
      write: (tokens: string[]) => (tokens.length > 0 ? deletions.write(tokens.join(' ')) : deletions.clear()),
    },
  };
}

export type Keychain = ReturnType<typeof createKeychain>;
