import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { PairedDevice } from '@/services/controls/types';

/** Listing the paired devices can raise the Bluetooth prompt, so it waits for the driver to ask. */
export function useCarLink() {
  const { carLink } = useServices().device;
  const { words } = useAppearance();
  const car = useQuery({ queryKey: ['chosenCar'], queryFn: () => carLink.chosenCar() });
  const listing = useMutation({
    mutationFn: () => carLink.pairedDevices(),
    onError: () => showToast(words.recording.carConnect.listFailed, 'bad'),
  });
  const choice = useMutation({
    mutationFn: (chosen: PairedDevice | null) => carLink.chooseCar(chosen),
    onSuccess: () => car.refetch().then(listing.reset),
    onError: () => showToast(words.common.saveFailed, 'bad'),
  });
  return {
    car,
    /** Undefined until asked for, and null when Bluetooth is refused. */
    paired: listing.data,
    isListing: listing.isPending,
    listPaired: () => listing.mutate(),
    choose: choice.mutate,
  };
}
