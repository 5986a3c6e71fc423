import { useServices } from '@/contexts/ServicesContext';
import { freeHistoryStart } from '@/services/history/freeHistory';
import { useNow } from '../useNow';
import { useIsPremium } from './useIsPremium';

/** Drives that ended before this instant are hidden. With Premium there is no such instant. */
export function useHistoryStart(): number | undefined {
  const { clock } = useServices().device;
  const now = useNow(60_000);
  return useIsPremium() ? undefined : freeHistoryStart(clock, now);
}
