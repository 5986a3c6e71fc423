import { z } from 'zod';
import { openStoredValue } from '../storage/storedValue';
import type { KeyValueStore } from '../storage/types';
import type { StrayCalls } from './strayCalls';

export interface ToldRecords {
  keyValue: KeyValueStore;
  strayCalls: StrayCalls;
}

/** For state where only the latest value matters: remembers what the server is known to hold. */
export async function openLastTold<T>(
  { keyValue, strayCalls }: ToldRecords,
  key: string,
  send: (value: T) => Promise<unknown>,
) {
  const told = await openStoredValue(keyValue, key, z.string().nullable(), null);
  let resets = 0;
  return {
    /** Resolves to false while a stray call may yet undo it. */
    async tell(value: T): Promise<boolean> {
      const text = JSON.stringify(value);
      if (told.get() === text) return true;
      const resetsBefore = resets;
      // If the reply is lost, the server may hold either value.
      await told.reset();
      const { isFinal } = await strayCalls.send(key, text, () => send(value));
      if (isFinal && resets === resetsBefore) await told.update(() => text);
      return isFinal;
    },
    reset() {
      resets += 1;
      return told.reset();
    },
  };
}
