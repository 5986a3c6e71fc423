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
  const { trips } = useServices();
  const query = useTripQuery(['drive', tripId], async (store): Promise<Drive | null> => {
    const [trip, route, events] = await Promise.all([store.get(tripId), store.route(tripId), store.events(tripId)]);
    return trip && { trip, route, events: costEvents(events) };
  });

  const isNew = query.data?.trip.isNew;
  useEffect(() => {
    // If this cannot be saved, the drive just stays new.
    if (isNew) trips.markSeen(tripId).catch(() => undefined);
  }, [isNew, tripId, trips]);

  return query;
}
