import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { failedWith, retryAfterOf } from '@/services/api/ApiError';
import type { Board } from '@/services/sync/boards';
import { backoffMs } from '@/services/sync/retrier';
import { useObservable } from '../useObservable';

const SLOW_AFTER_MS = 2000;
const RATE_LIMIT_RETRIES = 3;

export interface BoardState<T> {
  /** The last reply, however old. Null until there has been one. */
  data: T | null;
  fetchedAt: number | null;
  error: Error | null;
  /** The latest call is slow, has failed or was refused. */
  isOutdated: boolean;
  refetch: () => void;
}

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** Shows the saved board at once, and asks the server only while the screen is in view. */
export function useBoard<T>(board: Board<T>, pollMs?: number): BoardState<T> {
  const { device, account } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useObservable(device.isForeground);
  const hasAccount = useObservable(account.identity) !== null;
  const saved = useObservable(board.saved);
  const query = useQuery({
    queryKey: board.queryKey,
    queryFn: board.fetch,
    enabled: hasAccount && isFocused && isForeground,
    refetchInterval: pollMs,
    refetchIntervalInBackground: true,
    retry: (failures, error) => failures < RATE_LIMIT_RETRIES && failedWith(error, 'rate_limited'),
    retryDelay: (failures, error) => retryAfterOf(error) ?? backoffMs(failures),
  });
  const isSlow = useIsSlow(query.isFetching);
  const fetched = query.data ?? saved;
  const error = query.error ?? query.failureReason;
  return {
    data: fetched?.value ?? null,
    fetchedAt: fetched?.fetchedAt ?? null,
    error,
    isOutdated: error !== null || isSlow,
    refetch: () => void query.refetch({ cancelRefetch: false }),
  };
}
