import { weekClosesAt } from '@driving-tracker/contract';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { FinishedTrip } from '@/types/trip';

export interface TripQuestion {
  about: 'passenger' | 'delete';
  isOpen: boolean;
  confirm: () => void;
  close: () => void;
}

/** The passenger mark and Delete. Render `<TripActionSheet question={question} />` beside their controls. */
export function useTripActions(trip: FinishedTrip, onDeleted?: () => void) {
  const { trips, device } = useServices();
  const { common, drive } = useAppearance().words;
  // The subject outlasts `isOpen`, so that the sheet keeps its words while it slides away.
  const [asked, setAsked] = useState<Pick<TripQuestion, 'about' | 'isOpen'>>({ about: 'delete', isOpen: false });

  const hasWeekClosed = () => device.clock.now() >= weekClosesAt(trip.weekId, trip.utcOffsetMin);
  const save = (change: Promise<void>) => void change.catch(() => showToast(common.saveFailed, 'bad'));
  const close = () => setAsked({ ...asked, isOpen: false });

  function setPassenger(isPassenger: boolean) {
    if (!hasWeekClosed()) save(trips.setPassenger(trip.id, isPassenger));
    else if (isPassenger) setAsked({ about: 'passenger', isOpen: true });
    else showToast(drive.passenger.locked);
  }

  async function remove() {
    await trips.remove(trip.id);
    showToast(drive.remove.done, 'good');
    onDeleted?.();
  }

  function confirm() {
    if (!asked.isOpen) return;
    close();
    save(asked.about === 'delete' ? remove() : trips.setPassenger(trip.id, true));
  }

  return {
    setPassenger,
    isPassengerLocked: trip.isPassenger && hasWeekClosed(),
    askToDelete: () => setAsked({ about: 'delete', isOpen: true }),
    question: { ...asked, confirm, close } satisfies TripQuestion,
  };
}

export type TripActions = ReturnType<typeof useTripActions>;
