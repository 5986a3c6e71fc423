import { HealthVerdict } from '@/components/recording/HealthVerdict';
import { RecorderHistory } from '@/components/recording/RecorderHistory';
import { RequirementList } from '@/components/recording/RequirementList';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function HealthScreen() {
  return (
    <Screen title={useAppearance().words.recording.health.title}>
      <HealthVerdict />
      <RequirementList />
      <RecorderHistory />
    </Screen>
  );
}
