import { recordingModeSchema } from '@driving-tracker/contract';
import { useRouter } from 'expo-router';
import { Row, RowGroup, Segments, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useSettings } from '@/hooks/useSettings';
import { verdictOf } from './describeReadiness';
import { MODE_ICONS } from './icons';
import { ReadinessBanner } from './ReadinessBanner';

export function RecordingSettings() {
  const { recording } = useAppearance().words;
  const { settings, changeSettings } = useSettings();
  const readiness = useReadiness();
  const router = useRouter();
  const segments = recordingModeSchema.options.map((mode) => ({
    value: mode,
    label: recording.modes[mode].name,
    disabled: mode === 'auto' && !readiness.isAutoAvailable,
  }));
  return (
    <>
      <Segments
        label={recording.modeLabel}
        segments={segments}
        value={settings.mode}
        onChange={(mode) => changeSettings({ mode })}
      />
      <Txt size="small" ink="softInk">
        {recording.modes[settings.mode].help}
        {!readiness.isAutoAvailable && ` ${recording.autoUnavailable}`}
      </Txt>
      <ReadinessBanner />
      <RowGroup>
        <Row
          icon="pulse-outline"
          title={recording.health.title}
          help={recording.health.verdicts[verdictOf(readiness)]}
          onPress={() => router.push('/health')}
        />
        <Row
          icon={MODE_ICONS.carconnect}
          title={recording.carConnect.link}
          help={recording.carConnect.linkHelp}
          onPress={() => router.push('/car-connect')}
        />
      </RowGroup>
    </>
  );
}
