import type { LocalDate } from '@driving-tracker/contract';
import { useServices } from '@/contexts/ServicesContext';
import { todayOn } from '@/services/history/freeHistory';
import { useNow } from '../useNow';

export function useToday(): LocalDate {
  return todayOn(useServices().device.clock, useNow(60_000));
}
