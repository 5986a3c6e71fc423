import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useReadiness } from '../recording/useReadiness';
import { useIsRecording, useRecorderStatus } from '../recording/useRecorderStatus';

export function useTripControl() {
  const { recorder } = useServices();
  const { words } = useAppearance();
  const isRecording = useIsRecording();
  const isStorageFailing = useRecorderStatus((status) => status.isStorageFailing);
  const { canRecord } = useReadiness();
  const command = useMutation({
    mutationFn: (order: 'start' | 'stop') => recorder.command(order, 'manual'),
    onError: () => showToast(words.common.saveFailed, 'bad'),
  });
  return {
    isRecording,
    isStorageFailing,
    canToggle: isRecording || canRecord,
    isBusy: command.isPending,
    toggle: () => command.mutate(isRecording ? 'stop' : 'start'),
  };
}
