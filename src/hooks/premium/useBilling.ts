import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { StoreUnreachableError } from '@/services/billing/types';

/** The calls to the store, each ending in a toast that says how it went. */
export function useBilling() {
  const { billing } = useServices();
  const { premium } = useAppearance().words;
  const onError = (error: Error) =>
    showToast(error instanceof StoreUnreachableError ? premium.unreachable : premium.refused, 'bad');

  return {
    purchase: useMutation({
      mutationFn: billing.purchase,
      onError,
      onSuccess: () => showToast(premium.bought, 'good'),
    }),
    cancel: useMutation({ mutationFn: billing.cancel, onError, onSuccess: () => showToast(premium.ended) }),
    restore: useMutation({
      mutationFn: billing.restore,
      onError,
      onSuccess: ({ isPremium }) =>
        isPremium ? showToast(premium.restored, 'good') : showToast(premium.nothingToRestore),
    }),
  };
}
