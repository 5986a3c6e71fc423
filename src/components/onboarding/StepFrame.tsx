import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { STAGES, type OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import { corner, space } from '@/theme';

interface Props {
  steps: OnboardingSteps;
  /** Stands over the title. */
  emblem?: ReactNode;
  title: string;
  help?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({ steps, emblem, title, help, footer, children }: Props) {
  const { palette, words } = useAppearance();
  const position = STAGES.indexOf(steps.stage);
  return (
    <Screen
      title={words.onboarding.progress(position + 1, STAGES.length)}
      onBack={steps.back}
      footer={footer}
      isFooterTall
    >
      <View aria-hidden style={styles.progress}>
        {STAGES.map((stage, index) => (
          <View
            key={stage}
            style={[styles.bar, { backgroundColor: index <= position ? palette.accent : palette.line }]}
          />
        ))}
      </View>
      {emblem}
      <View style={styles.intro}>
        <Txt role="heading" size="title">
          {title}
        </Txt>
        {help !== undefined && <Txt ink="softInk">{help}</Txt>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: space.xs, marginBottom: space.sm },
  bar: { flex: 1, height: space.xs, borderRadius: corner.pill },
  intro: { gap: space.xs },
});
