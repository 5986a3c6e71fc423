import { weekAt } from '@driving-tracker/contract';
import { useServices } from '@/contexts/ServicesContext';
import { useNow } from '../useNow';
import { useTripQuery } from '../useTripQuery';

const MINUTE_MS = 60_000;

/** From the phone's own trips, so the figures are right offline too. */
export function useThisWeek() {
  const { clock } = useServices().device;
  const now = useNow(MINUTE_MS);
  const weekId = weekAt(now, clock.utcOffsetMin(now));
  return useTripQuery(['weekTotals', weekId], (trips) => trips.weekTotals(weekId));
}
