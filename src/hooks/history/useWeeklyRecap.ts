import { shiftWeek, weekOfDate } from '@driving-tracker/contract';
import { useServices } from '@/contexts/ServicesContext';
import { refreshWeeklyRecap } from '@/services/history/weeklyRecaps';
import { useLeague } from '../league/useLeague';
import { useTripQuery } from '../useTripQuery';
import { useToday } from './useToday';

/** The recap of the last full week. */
export function useWeeklyRecap() {
  const services = useServices();
  const weekId = shiftWeek(weekOfDate(useToday()), -1);
  const result = useLeague().data?.lastWeek;
  const told = result?.weekId === weekId ? result : undefined;
  return useTripQuery(['weeklyRecap', weekId, told], () => refreshWeeklyRecap(services, weekId, told));
}
