import { Banner, type BannerProps } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useSettings } from '@/hooks/useSettings';
import { verdictOf } from './describeReadiness';

const LOOKS = {
  ready: { icon: 'checkmark-circle-outline', tone: 'good' },
  limited: { icon: 'hand-left-outline', tone: 'warning' },
  blocked: { icon: 'close-circle-outline', tone: 'bad' },
} as const satisfies Record<string, Partial<BannerProps>>;

export function HealthVerdict() {
  const { home, recording } = useAppearance().words;
  const { mode } = useSettings().settings;
  const verdict = verdictOf(useReadiness());
  return (
    <Banner
      {...LOOKS[verdict]}
      title={recording.health.verdicts[verdict]}
      help={home.mode(recording.modes[mode].name)}
    />
  );
}
