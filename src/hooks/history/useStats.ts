import { useServices } from '@/contexts/ServicesContext';
import { readStats, type StatsPeriod } from '@/services/history/stats';
import { useTripQuery } from '../useTripQuery';
import { useToday } from './useToday';

export function useStats(period: StatsPeriod) {
  const { database } = useServices();
  const today = useToday();
  return useTripQuery(['stats', period, today], () => readStats(database, period, today));
}
