import { recordingModeSchema } from '@driving-tracker/contract';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '@/components/recording/icons';
import { Button, Icon, Row, Tap, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useSettings } from '@/hooks/useSettings';
import { corner, space } from '@/theme';
import type { RecordingMode } from '@/types/sensing';
import { StepFrame } from './StepFrame';

export function ModeStep({ steps }: { steps: OnboardingSteps }) {
  const { palette, words } = useAppearance();
  const { settings, changeSettings } = useSettings();
  const { isAutoAvailable } = useReadiness();
  const isOffered = (mode: RecordingMode) => mode !== 'auto' || isAutoAvailable;
  const usual = { borderColor: palette.line, backgroundColor: palette.card };
  const chosen = { borderColor: palette.accent, backgroundColor: palette.accentWash };
  return (
    <StepFrame
      steps={steps}
      {...words.onboarding.mode}
      footer={<Button label={words.common.continue} disabled={!isOffered(settings.mode)} onPress={steps.next} />}
    >
      <View role="radiogroup" aria-label={words.recording.modeLabel} style={styles.choices}>
        {recordingModeSchema.options.map((mode) => {
          const { name, help } = words.recording.modes[mode];
          const isChosen = mode === settings.mode && isOffered(mode);
          const mark = (
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size="lg" color={palette.accentInk} />
          );
          return (
            <Tap
              key={mode}
              role="radio"
              aria-label={name}
              accessibilityHint={help}
              aria-checked={isChosen}
              disabled={!isOffered(mode)}
              onPress={() => changeSettings({ mode })}
              style={[styles.choice, isChosen ? chosen : usual]}
            >
              <Row icon={MODE_ICONS[mode]} title={name} help={help} trailing={mark} />
            </Tap>
          );
        })}
      </View>
      {!isAutoAvailable && <Txt ink="softInk">{words.recording.autoUnavailable}</Txt>}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: { borderWidth: 1, borderRadius: corner.card, paddingVertical: space.xs },
});
