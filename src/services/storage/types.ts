/** The part of AsyncStorage that we use. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** The keychain. A read rejects while it is locked, which never means "signed out". */
export type SecretStore = Omit<KeyValueStore, 'getAllKeys'>;
