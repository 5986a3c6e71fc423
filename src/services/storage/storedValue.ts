import type { ZodType } from 'zod';
import { createObservable, type Observable } from '@/utils/observable';
import { createSerial } from '@/utils/serial';
import type { KeyValueStore } from './types';

export interface StoredValue<T> extends Observable<T> {
  /** Rejects, and leaves the value as it was, when the write fails. */
  update: (change: (current: T) => T) => Promise<void>;
  reset: () => Promise<void>;
}

function decode<T>(text: string | null, schema: ZodType<T>, initial: T): T {
  if (text === null) return initial;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return initial;
  }
}

/** One JSON value under one key. A corrupt entry reads as `initial`. */
export async function openStoredValue<T>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<T>,
  initial: T,
): Promise<StoredValue<T>> {
  const value = createObservable(decode(await store.getItem(key), schema, initial));
  const inTurn = createSerial();
  return {
    get: value.get,
    subscribe: value.subscribe,
    update: (change) =>
      inTurn(async () => {
        const next = change(value.get());
        if (Object.is(next, value.get())) return;
        await store.setItem(key, JSON.stringify(next));
        value.set(next);
      }),
    reset: () =>
      inTurn(async () => {
        await store.removeItem(key);
        value.set(initial);
      }),
  };
}
