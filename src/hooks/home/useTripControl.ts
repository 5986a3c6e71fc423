import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useReadiness } from '../recording/useReadiness';
import { useObservable } from '../useObservable';

export function useTripControl() {
  const { recorder } = useServices();
  const { words } = useAppearance();
  const { live, isStorageFailing } = useObservable(recorder.status);
  const { canRecord } = useReadiness();
  const command = useMutation({
    mutationFn: (order: 'start' | 'stop') => recorder.command(order, 'manual'),
    onError: () => showToast(words.common.saveFailed, 'bad'),
  });
  return {
    live,
    isStorageFailing,
    canToggle: live !== null || canRecord,
    isBusy: command.isPending,
    toggle: () => command.mutate(live ? 'stop' : 'start'),
  };
}
