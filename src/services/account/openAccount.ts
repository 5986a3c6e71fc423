import { handleSchema, type Credentials } from '@driving-tracker/contract';
import { z } from 'zod';
import { createEmitter, type Observable } from '@/utils/observable';
import { createSerial } from '@/utils/serial';
import { ApiError, checked, failedWith } from '../api/ApiError';
import { interceptApi } from '../api/interceptApi';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';
import { createDeletions } from './deletions';
import { createKeychain } from './keychain';

const identitySchema = z.object({ userId: z.string(), handle: z.string() });
export type Identity = z.infer<typeof identitySchema>;

export const isSameHandle = (typed: string, handle: string) =>
  handleSchema.safeParse(typed).data?.toLowerCase() === handle.toLowerCase();

interface Parts {
  device: Device;
  connect: (readToken: () => Promise<string>) => Api;
  /** Drops what belonged to the last account, and keeps the trips. */
  detachPhone: () => Promise<void>;
  returnToOnboarding: () => Promise<void>;
  erasePhone: () => Promise<void>;
}

export async function openAccount({ device, connect, detachPhone, returnToOnboarding, erasePhone }: Parts) {
  const identity = await openStoredValue(device.keyValue, 'account.identity', identitySchema.nullable(), null);
  const isErasing = await openStoredValue(device.keyValue, 'account.isErasing', z.boolean(), false);
  const keychain = createKeychain(device.secrets);
  const apiFor = (token: string) => connect(async () => token);
  const deletions = createDeletions(device, keychain, apiFor);
  const signOuts = createEmitter();
  const inTurn = createSerial();

  async function readToken() {
    const token = await keychain.token.read();
    if (token === null) throw new ApiError('unauthorized');
    return token;
  }

  async function signOut(rejected: Identity | null) {
    // A late 401 for an earlier account says nothing of this one.
    if (rejected === null || identity.get() !== rejected) return;
    signOuts.emit();
    await returnToOnboarding();
    await identity.reset();
    await detachPhone();
  }

  const api = interceptApi(connect(readToken), async (call) => {
    const caller = identity.get();
    try {
      return await call();
    } catch (error) {
      if (failedWith(error, 'unauthorized')) await inTurn(() => signOut(caller));
      throw error;
    }
  });

  /** iOS keeps the keychain when an app is removed, so the same handle can take up its account again. */
  async function reclaim(handle: string): Promise<Credentials | null> {
    const token = await keychain.token.read();
    if (token === null) return null;
    try {
      const profile = await apiFor(token).profile();
      return isSameHandle(handle, profile.handle) ? { userId: profile.userId, token } : null;
    } catch (error) {
      if (failedWith(error, 'unauthorized')) return null;
      throw error;
    }
  }

  async function register(handle: string): Promise<Credentials> {
    const [savedHandle, savedKey] = (await keychain.signUpKey.read())?.split(' ') ?? [];
    const signUpKey = savedHandle === handle && savedKey ? savedKey : device.newId();
    await keychain.signUpKey.write(`${handle} ${signUpKey}`);
    return connect(readToken).signUp({ handle, signUpKey });
  }

  async function signUp(typed: string) {
    const handle = checked(handleSchema, typed);
    const abandoned = identity.get();
    if (abandoned && isSameHandle(handle, abandoned.handle)) return;
    // The handle may still be held by an account that was deleted while offline.
    await deletions.run();
    const { userId, token } = (await reclaim(handle)) ?? (await register(handle));
    // The driver went back in onboarding and chose another handle.
    const oldToken = abandoned && (await keychain.token.read());
    await identity.reset();
    await detachPhone();
    await keychain.token.write(token);
    await identity.update(() => ({ userId, handle }));
    await keychain.signUpKey.clear();
    if (!oldToken || oldToken === token) return;
    await deletions.add(oldToken);
    void deletions.run();
  }

  async function finishErasing() {
    const token = await keychain.token.read();
    if (token !== null) await deletions.add(token);
    await identity.reset();
    await erasePhone();
    await keychain.token.clear();
    await keychain.signUpKey.clear();
    await isErasing.reset();
    void deletions.run();
  }

  async function deleteAccount() {
    // A locked keychain stops the deletion here, before anything has changed.
    await keychain.token.read();
    await isErasing.update(() => true);
    await finishErasing();
  }

  const account = {
    identity: identity as Observable<Identity | null>,
    /** Safe to repeat, also after a lost reply. Rejects with an `ApiError`. */
    signUp: (handle: string) =>
      inTurn(async () => {
        if (isErasing.get()) await finishErasing();
        await signUp(handle);
      }),
    /** Resolves once the phone is empty. The server is told when it can be reached. */
    delete: () => inTurn(deleteAccount),
    /** The server no longer knows the token. */
    onSignedOut: signOuts.subscribe,
  };

  /** Finishes what a kill interrupted. If that fails, the next start tries again. */
  async function resume() {
    if (isErasing.get()) await inTurn(finishErasing).catch(() => undefined);
    void deletions.run();
  }

  return { account, api, resume, stop: deletions.stop };
}
