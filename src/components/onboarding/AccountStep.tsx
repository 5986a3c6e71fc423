import { CarArt } from '@/components/car/CarArt';
import { MODE_ICONS } from '@/components/recording/icons';
import { ReadinessBanner } from '@/components/recording/ReadinessBanner';
import { Button, Card, Chip, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import type { SignUpForm } from '@/hooks/onboarding/useSignUp';
import { useSettings } from '@/hooks/useSettings';
import { describeFailure } from '@/services/api/describeFailure';
import { HandleField } from './HandleField';
import { StepFrame } from './StepFrame';

const CAR_WIDTH = 104;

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
          {form.failure && (
            <Txt role="alert" size="small" ink="bad">
              {account.failed(describeFailure(form.failure, words))}
            </Txt>
          )}
          <Button
            label={form.hasFailed ? words.common.retry : account.create}
            busy={form.isCreating}
            onPress={form.create}
          />
        </>
      }
    >
      <ReadinessBanner />
      <Card>
        <Wrap>
          <CarArt artId={carArtId} width={CAR_WIDTH} />
          <Wrap>
            <Chip icon={MODE_ICONS[mode]} label={words.home.mode(words.recording.modes[mode].name)} />
          </Wrap>
        </Wrap>
      </Card>
    </StepFrame>
  );
}
