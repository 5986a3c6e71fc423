import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useRemedy } from '@/hooks/recording/useRemedy';
import type { Remedy } from '@/recording/readiness/types';
import { explainFault, STAKE_TONES } from './describeReadiness';
import { REQUIREMENT_ICONS } from './icons';
import { PromptSheet } from './PromptSheet';

/** Names the gravest fault, what still works and the one step that mends it. Mere advice is left to the health screen. */
export function ReadinessBanner() {
  const { words } = useAppearance();
  const readiness = useReadiness();
  const { fault, alternative } = readiness;
  const remedy = useRemedy();
  const { remedies, requirements } = words.recording;
  const buttonFor = (step: Remedy) => ({ label: remedies[step.type], onPress: () => remedy.apply(step) });
  return (
    <>
      {fault && fault.stake !== 'comfort' && (
        <View testID="readiness-banner">
          <Banner
            icon={REQUIREMENT_ICONS[fault.requirement]}
            tone={STAKE_TONES[fault.stake]}
            title={requirements[fault.requirement].fault}
            help={explainFault(fault, readiness, words)}
            action={buttonFor(fault.remedy)}
            alternative={alternative ? buttonFor(alternative) : undefined}
          />
        </View>
      )}
      <PromptSheet remedy={remedy} />
    </>
  );
}
