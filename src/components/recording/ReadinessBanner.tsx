import { View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useRemedy } from '@/hooks/recording/useRemedy';
import { explainFault, STAKE_TONES } from './describeReadiness';
import { REQUIREMENT_ICONS } from './icons';
import { PromptSheet } from './PromptSheet';

/** Names the gravest fault, what still works and the one step that mends it. Mere advice is left to the health screen. */
export function ReadinessBanner() {
  const { words } = useAppearance();
  const { fault, offersManual, platform } = useReadiness();
  const remedy = useRemedy();
  const { remedies, requirements } = words.recording;
  return (
    <>
      {fault && fault.stake !== 'comfort' && (
        <View testID="readiness-banner">
          <Banner
            icon={REQUIREMENT_ICONS[fault.requirement]}
            tone={STAKE_TONES[fault.stake]}
            title={requirements[fault.requirement].fault}
            help={explainFault(fault, platform, words)}
            action={{ label: remedies[fault.remedy.type], onPress: () => remedy.apply(fault.remedy) }}
          />
          {offersManual && fault.remedy.type !== 'switchToManual' && (
            <Button
              look="bare"
              size="small"
              label={remedies.switchToManual}
              onPress={() => remedy.apply({ type: 'switchToManual' })}
            />
          )}
        </View>
      )}
      <PromptSheet remedy={remedy} />
    </>
  );
}
