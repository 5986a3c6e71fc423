import { useLocalSearchParams } from 'expo-router';
import { DriveShare, WeekShare } from '@/components/share/ShareSubjects';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function ShareScreen() {
  const { tripId, weekId } = useLocalSearchParams<{ tripId?: string; weekId?: string }>();
  return (
    <Screen title={useAppearance().words.history.share.title} scrolls={false}>
      {typeof tripId === 'string' ? <DriveShare tripId={tripId} /> : <WeekShare weekId={weekId} />}
    </Screen>
  );
}
