import { useRouter } from 'expo-router';
import { DriveGate } from '@/components/drive/DriveGate';
import { DriveRecap } from '@/components/drive/DriveRecap';
import { Button, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDrive } from '@/hooks/drive/useDrive';

export default function RecapScreen() {
  const { words } = useAppearance();
  const query = useDrive();
  const router = useRouter();
  const trip = query.data?.trip;
  const share = trip && (
    <Button icon="share-outline" label={words.common.share} onPress={() => router.push(`/share?tripId=${trip.id}`)} />
  );
  return (
    <Screen title={words.drive.recapTitle} footer={share}>
      <DriveGate query={query}>{(drive) => <DriveRecap drive={drive} />}</DriveGate>
    </Screen>
  );
}
