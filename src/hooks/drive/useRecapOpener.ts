import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsRecording } from '../recording/useRecorderStatus';
import { useObservable } from '../useObservable';
import { useTripQuery } from '../useTripQuery';

/** Opens the newest unseen drive's recap, once the app is on screen and nothing is being recorded. */
export function useRecapOpener() {
  const { device, trips } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const isForeground = useObservable(device.isForeground);
  const isRecording = useIsRecording();
  const next = useTripQuery(['nextRecap'], (store) => store.nextRecap());
  const tripId = isForeground && !isRecording && !next.isStale ? next.data?.id : undefined;

  const open = useEffectEvent(async (id: string) => {
    // Marked first, so that a full disk cannot open the same recap over and over.
    await trips.markSeen(id);
    if (pathname.startsWith('/recap/')) router.replace(`/recap/${id}`);
    else router.push(`/recap/${id}`);
  });

  useEffect(() => {
    // A trip that could not be marked stays new in the list of drives.
    if (tripId !== undefined) open(tripId).catch(() => undefined);
  }, [tripId]);
}
