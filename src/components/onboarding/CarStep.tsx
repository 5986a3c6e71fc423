import { CarArtPicker } from '@/components/car/CarArtPicker';
import { Button } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import { useSettings } from '@/hooks/useSettings';
import { StepFrame } from './StepFrame';

export function CarStep({ steps }: { steps: OnboardingSteps }) {
  const { common, onboarding } = useAppearance().words;
  const { settings, changeSettings } = useSettings();
  function skip() {
    changeSettings({ carArtId: null });
    steps.next();
  }
  return (
    <StepFrame
      steps={steps}
      title={onboarding.car.title}
      help={onboarding.car.help}
      footer={
        <>
          <Button label={common.continue} disabled={settings.carArtId === null} onPress={steps.next} />
          <Button look="bare" size="small" label={onboarding.car.skip} onPress={skip} />
        </>
      }
    >
      <CarArtPicker value={settings.carArtId} onChange={(carArtId) => changeSettings({ carArtId })} />
    </StepFrame>
  );
}
