import { blockListSchema, friendsBoardSchema, leagueSchema, profileSchema } from '@driving-tracker/contract';
import { z, type ZodType } from 'zod';
import type { Observable } from '@/utils/observable';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';

/** The first part of the key of every query that reads the server. */
export const SERVER_QUERIES = 'server';

export interface Fetched<T> {
  value: T;
  fetchedAt: number;
}

/** A reply of the server, kept for when it cannot be reached. */
export interface Board<T> {
  queryKey: readonly string[];
  saved: Observable<Fetched<T> | null>;
  fetch: () => Promise<Fetched<T>>;
  reset: () => Promise<void>;
}

export async function openBoards({ keyValue, clock }: Pick<Device, 'keyValue' | 'clock'>, api: Api) {
  async function openBoard<T>(name: string, value: ZodType<T>, read: () => Promise<T>): Promise<Board<T>> {
    const schema = z.object({ value, fetchedAt: z.number() }).nullable();
    const saved = await openStoredValue<Fetched<T> | null>(keyValue, `boards.${name}`, schema, null);
    let latest = 0;
    return {
      queryKey: [SERVER_QUERIES, name],
      saved,
      async fetch() {
        const turn = ++latest;
        const fetched = { value: await read(), fetchedAt: clock.now() };
        // A reply overtaken by a newer call or a sign-out is not kept. A full disk only costs the offline copy.
        if (turn === latest) await saved.update(() => fetched).catch(() => undefined);
        return fetched;
      },
      reset() {
        latest += 1;
        return saved.reset();
      },
    };
  }

  return {
    profile: await openBoard('profile', profileSchema, api.profile),
    league: await openBoard('league', leagueSchema, api.league),
    friends: await openBoard('friends', friendsBoardSchema, api.friends),
    blocks: await openBoard('blocks', blockListSchema, api.blocks),
  };
}

export type Boards = Awaited<ReturnType<typeof openBoards>>;
