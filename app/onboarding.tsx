import { AccountStep } from '@/components/onboarding/AccountStep';
import { CarStep } from '@/components/onboarding/CarStep';
import { ModeStep } from '@/components/onboarding/ModeStep';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { useOnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import { useSignUp } from '@/hooks/onboarding/useSignUp';

export default function OnboardingScreen() {
  const steps = useOnboardingSteps();
  const form = useSignUp();
  if (steps.stage === 'handle') return <WelcomeStep form={form} onNext={steps.next} />;
  if (steps.stage === 'car') return <CarStep steps={steps} />;
  if (steps.stage === 'mode') return <ModeStep steps={steps} />;
  if (steps.prompt) return <PermissionStep key={steps.prompt} steps={steps} kind={steps.prompt} />;
  return <AccountStep steps={steps} form={form} />;
}
