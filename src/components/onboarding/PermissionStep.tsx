import { REQUIREMENT_ICONS } from '@/components/recording/icons';
import { PermissionWhy } from '@/components/recording/PermissionWhy';
import { Button, IconTile } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { OnboardingSteps } from '@/hooks/onboarding/useOnboardingSteps';
import type { PermissionKind } from '@/types/permissions';
import { StepFrame } from './StepFrame';

/** One button and no way round it: Apple refuses a screen that lets people put the system's prompt off. */
export function PermissionStep({ steps, kind }: { steps: OnboardingSteps; kind: PermissionKind }) {
  const { common, recording } = useAppearance().words;
  return (
    <StepFrame
      steps={steps}
      emblem={<IconTile name={REQUIREMENT_ICONS[kind]} size="xl" />}
      title={recording.why[kind].title}
      footer={<Button label={common.continue} busy={steps.isAsking} onPress={() => steps.ask(kind)} />}
    >
      <PermissionWhy kind={kind} />
    </StepFrame>
  );
}
