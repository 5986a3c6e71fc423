import { SwitchRow } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { TripActions } from '@/hooks/drive/useTripActions';

export function PassengerSwitch({ isPassenger, actions }: { isPassenger: boolean; actions: TripActions }) {
  const { passenger } = useAppearance().words.drive;
  // Not disabled when locked: dimming would make the reason hard to read.
  return (
    <SwitchRow
      icon={actions.isPassengerLocked ? 'lock-closed-outline' : 'people-outline'}
      title={passenger.label}
      help={actions.isPassengerLocked ? passenger.locked : passenger.help}
      isOn={isPassenger}
      onChange={actions.setPassenger}
    />
  );
}
