import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '../useObservable';

export function useIsPremium(): boolean {
  return useObservable(useServices().billing.entitlement).isPremium;
}
