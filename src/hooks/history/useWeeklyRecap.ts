import { shiftWeek, weekOfDate } from '@driving-tracker/contract';
import { useServices } from '@/contexts/ServicesContext';
import { todayOn } from '@/services/history/freeHistory';
import { refreshWeeklyRecap } from '@/services/history/weeklyRecaps';
import { useProfile } from '../account/useProfile';
import { useLeague } from '../league/useLeague';
import { useTripQuery } from '../useTripQuery';
import { useToday } from './useToday';

/** The recap of the last full week. */
export function useWeeklyRecap() {
  const services = useServices();
  const thisWeek = weekOfDate(useToday());
  const weekId = shiftWeek(thisWeek, -1);
  const result = useLeague().data?.lastWeek;
  const { data: profile, fetchedAt } = useProfile();

  // A reply cached before Monday speaks of an earlier "last week".
  const isCurrent = fetchedAt !== null && weekOfDate(todayOn(services.device.clock, fetchedAt)) === thisWeek;
  const told = {
    streak: isCurrent ? profile?.lastWeekStreak : undefined,
    rank: result?.weekId === weekId ? result.rank : undefined,
  };
  return useTripQuery(['weeklyRecap', weekId, told], () => refreshWeeklyRecap(services, weekId, told));
}
