import { QueryClient } from '@tanstack/react-query';
import type { TripStore } from './trips/types';

/** The first part of the key of every query that reads the phone's own database. */
export const TRIP_QUERIES = 'trips';

export function createQueryClient(trips: TripStore): QueryClient {
  // Offline, a call should fail at once and show its state, not wait.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
  client.setQueryDefaults([TRIP_QUERIES], { staleTime: Infinity });
  trips.subscribe(() => void client.invalidateQueries({ queryKey: [TRIP_QUERIES] }));
  return client;
}
