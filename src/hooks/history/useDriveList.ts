import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { TRIP_QUERIES } from '@/services/queryClient';
import type { TripQuery } from '@/services/trips/types';
import { useHistoryStart } from '../premium/useHistoryStart';
import { useTripQuery } from '../useTripQuery';

const PAGE_SIZE = 50;

/** The drives that the tier may see, newest first, read a page at a time. */
export function useDriveList() {
  const { trips } = useServices();
  const since = useHistoryStart();
  const hidden = useTripQuery(['before', since], async () => since !== undefined && trips.hasTripsBefore(since));
  const query = useInfiniteQuery({
    queryKey: [TRIP_QUERIES, 'list', since],
    initialPageParam: undefined as TripQuery['after'],
    queryFn: ({ pageParam }) => trips.list({ since, after: pageParam, limit: PAGE_SIZE }),
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });

  function readMore() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, drives: hidden.isPending ? undefined : query.data, hasHidden: hidden.data === true, readMore };
}
