import { ScoreGuide } from '@/components/drive/ScoreGuide';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function ScoreGuideScreen() {
  return (
    <Screen title={useAppearance().words.drive.guide.title}>
      <ScoreGuide />
    </Screen>
  );
}
