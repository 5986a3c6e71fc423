import { StyleSheet } from 'react-native';
import { CarArt } from '@/components/car/CarArt';
import { ReadinessBanner } from '@/components/recording/ReadinessBanner';
import { Button, Card, FailureNote, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import type { SignUpForm } from '@/hooks/onboarding/useSignUp';
import { useSettings } from '@/hooks/useSettings';
import { describeFailure } from '@/services/api/describeFailure';
import { HandleField } from './HandleField';
import { StepFrame } from './StepFrame';

const CAR_WIDTH = 160;

export function AccountStep({ steps, form }: { steps: OnboardingSteps; form: SignUpForm }) {
  const { words } = useAppearance();
  const { account } = words.onboarding;
  const { carArtId, mode } = useSettings().settings;
  return (
    <StepFrame
      steps={steps}
      title={account.title}
      help={account.help}
      footer={
        <>
          <HandleField form={form} onSubmit={form.create} />
          <FailureNote failure={form.failure ? account.failed(describeFailure(form.failure, words)) : null} />
          <Button
            label={form.hasFailed ? words.common.retry : account.create}
            busy={form.isCreating}
            onPress={form.create}
          />
        </>
      }
    >
      <ReadinessBanner />
      <Card style={styles.summary}>
        <CarArt artId={carArtId} width={CAR_WIDTH} />
        <Txt weight={600} centred>
          {words.home.mode(words.recording.modes[mode].name)}
        </Txt>
      </Card>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
