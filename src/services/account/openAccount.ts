import { handleSchema, type Credentials } from '@driving-tracker/contract';
import { z } from 'zod';
import { createEmitter, type Observable } from '@/utils/observable';
import { createSerial } from '@/utils/serial';
import { ApiError, checked, failedWith } from '../api/ApiError';
import { interceptApi } from '../api/interceptApi';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';
import { openDeletions } from './deletions';
import { createKeychain, type Identity } from './keychain';

const identitySchema = z.object({ userId: z.string(), handle: z.string() });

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
  const deletions = await openDeletions(device, keychain, apiFor);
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
    await forgetAccount();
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

  /** iOS keeps the keychain when an app is removed, so its account can be taken up again. */
  async function reclaim(token: string): Promise<(Identity & Credentials) | null> {
    const owner = await apiFor(token)
      .profile()
      .catch((error: unknown) => {
        if (failedWith(error, 'unauthorized')) return null;
        // The server shows a suspended driver nothing, and they may still record.
        if (failedWith(error, 'suspended')) return keychain.owner.read();
        throw error;
      });
    return owner && { userId: owner.userId, handle: owner.handle, token };
  }

  /** After a lost reply the saved key gets the same account, under whichever handle is typed now. */
  async function register(handle: string): Promise<Identity & Credentials> {
    const signUpKey = (await keychain.signUpKey.read()) ?? device.newId();
    await keychain.signUpKey.write(signUpKey);
    return { ...(await connect(readToken).signUp({ handle, signUpKey })), handle };
  }

  async function forgetAccount() {
    await identity.reset();
    await detachPhone();
    await keychain.owner.clear();
  }

  async function signUp(typed: string) {
    const handle = checked(handleSchema, typed);
    if (identity.get()) return;
    // The handle may still be held by an account that was deleted while offline.
    await deletions.run();
    const keptToken = await keychain.token.read();
    const reclaimed = keptToken === null ? null : await reclaim(keptToken);
    if (!reclaimed) await forgetAccount();
    const { token, ...owner } = reclaimed ?? (await register(handle));
    await keychain.token.write(token);
    await keychain.owner.write(owner);
    await identity.update(() => owner);
    await keychain.signUpKey.clear();
  }

  async function finishErasing() {
    const token = await keychain.token.read();
    if (token !== null) await deletions.add(token);
    await identity.reset();
    await erasePhone();
    await keychain.token.clear();
    await keychain.owner.clear();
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
    /**
     * The handle of an account that this phone still has the token for. Signing up takes that account up again.
     * It waits its turn, since onboarding opens and asks while a deletion or sign-out is still under way.
     */
    knownHandle: () => inTurn(async () => (isErasing.get() ? null : ((await keychain.owner.read())?.handle ?? null))),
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

  async function restoreIdentity() {
    const owner = await keychain.owner.read();
    await identity.update(() => owner);
  }

  /** Finishes what a kill interrupted, and mends an unreadable identity. If that fails, the next start tries again. */
  async function resume(isOnboarded: boolean) {
    if (isErasing.get()) await inTurn(finishErasing).catch(() => undefined);
    else if (isOnboarded && identity.get() === null) await restoreIdentity().catch(() => undefined);
    void deletions.run();
  }

  return { account, api, resume, stop: deletions.stop };
}
