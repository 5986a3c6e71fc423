import { DriveGate } from '@/components/drive/DriveGate';
import { DriveDetail } from '@/components/drive/DriveDetail';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDrive } from '@/hooks/drive/useDrive';

export default function DetailScreen() {
  const { words } = useAppearance();
  const query = useDrive();
  return (
    <Screen title={words.drive.detailTitle} scrolls={false}>
      <DriveGate query={query}>{(drive) => <DriveDetail drive={drive} />}</DriveGate>
    </Screen>
  );
}
