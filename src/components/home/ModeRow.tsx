import { useRouter } from 'expo-router';
import { verdictOf } from '@/components/recording/describeReadiness';
import { MODE_ICONS } from '@/components/recording/icons';
import { Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useSettings } from '@/hooks/useSettings';

export function ModeRow({ isRecording }: { isRecording: boolean }) {
  const { home, recording } = useAppearance().words;
  const { mode } = useSettings().settings;
  const verdict = verdictOf(useReadiness());
  const router = useRouter();
  const help = verdict === 'ready' ? home.standingBy[mode] : recording.health.verdicts[verdict];
  return (
    <RowGroup>
      <Row
        icon={MODE_ICONS[mode]}
        title={home.mode(recording.modes[mode].name)}
        help={isRecording ? undefined : help}
        onPress={() => router.push(mode === 'carconnect' && verdict === 'ready' ? '/car-connect' : '/health')}
      />
    </RowGroup>
  );
}
