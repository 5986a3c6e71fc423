import { useServices } from '@/contexts/ServicesContext';
import type { RecorderStatus } from '@/services/recorder/types';
import { useObservable } from '../useObservable';

/** The status changes with every fix, off screen too. This renders again only when the picked part does. */
export function useRecorderStatus<T>(pick: (status: RecorderStatus) => T): T {
  const { get, subscribe } = useServices().recorder.status;
  return useObservable({ subscribe, get: () => pick(get()) });
}

export const useIsRecording = () => useRecorderStatus(({ live }) => live !== null);
