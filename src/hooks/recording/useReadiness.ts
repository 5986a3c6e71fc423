import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '../useObservable';

export function useReadiness() {
  return useObservable(useServices().readiness);
}
