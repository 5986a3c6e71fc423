import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { TRIP_QUERIES } from '@/services/queryClient';
import type { TripStore } from '@/services/trips/types';

/** Reads the phone's own trips, and reads again whenever they change. */
export function useTripQuery<T>(key: readonly unknown[], read: (trips: TripStore) => Promise<T>) {
  const { trips } = useServices();
  return useQuery({ queryKey: [TRIP_QUERIES, ...key], queryFn: () => read(trips) });
}
