import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { costEvents, type CostedEvent } from '@/recording/score';
import type { FinishedTrip, RoutePoint } from '@/types/trip';
import { useTripQuery } from '../useTripQuery';

export interface Drive {
  trip: FinishedTrip;
  route: RoutePoint[];
  events: CostedEvent[];
}

/** The drive that the route's `tripId` names, or null if there is none. Reading it ends its being new. */
export function useDrive() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const { trips, queryClient } = useServices();
  const query = useTripQuery(['drive', tripId], async (): Promise<Drive | null> => {
    const trip = await trips.get(tripId);
    if (!trip) return null;
    // Slow to read and never changing, so it is not read again when the trip is seen, synced or marked.
    const track = await queryClient.ensureQueryData({
      queryKey: ['track', tripId],
      queryFn: async () => ({ route: await trips.route(tripId), events: costEvents(await trips.events(tripId)) }),
    });
    return { trip, ...track };
  });

  const isNew = query.data?.trip.isNew;
  useEffect(() => {
    // If this cannot be saved, the drive just stays new.
    if (isNew) trips.markSeen(tripId).catch(() => undefined);
  }, [isNew, tripId, trips]);

  return query;
}
