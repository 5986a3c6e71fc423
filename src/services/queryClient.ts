import { QueryClient } from '@tanstack/react-query';
import type { TripStore } from './trips/types';

/** The first part of the key of every query that reads the phone's own database. */
export const TRIP_QUERIES = 'trips';

/** Invalidating alone would accept a query's first result, though it was asked for before the change. */
export async function readAgain(client: QueryClient, kind: string) {
  await client.cancelQueries({ queryKey: [kind] });
  await client.invalidateQueries({ queryKey: [kind] });
}

export function createQueryClient(trips: TripStore): QueryClient {
  // Offline, a call should fail at once and show its state, not wait.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
  client.setQueryDefaults([TRIP_QUERIES], { staleTime: Infinity });
  trips.subscribe(() => void readAgain(client, TRIP_QUERIES));
  return client;
}
