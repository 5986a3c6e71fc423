import { DriveGate } from '@/components/drive/DriveGate';
import { DriveRecap } from '@/components/drive/DriveRecap';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDrive } from '@/hooks/drive/useDrive';

export default function RecapScreen() {
  const { words } = useAppearance();
  const query = useDrive();
  return (
    <Screen title={words.drive.recapTitle}>
      <DriveGate query={query}>{(drive) => <DriveRecap drive={drive} />}</DriveGate>
    </Screen>
  );
}
