import { ApiError } from '../api/ApiError';
import type { SecretStore } from '../storage/types';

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
  const deletions = entry('account.tokensToDelete');
  return {
    token: entry('account.token'),
    /** The key of a sign-up whose reply has not come, after its handle and a space. */
    signUpKey: entry('account.signUpKey'),
    /** Tokens of accounts that are gone from this phone, and not yet from the server. */
    tokensToDelete: {
      read: async () => (await deletions.read())?.split(' ') ?? [],
      write: (tokens: string[]) => (tokens.length > 0 ? deletions.write(tokens.join(' ')) : deletions.clear()),
    },
  };
}

export type Keychain = ReturnType<typeof createKeychain>;
