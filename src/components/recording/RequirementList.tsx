import { StyleSheet, View } from 'react-native';
import { Button, Chip, Row, RowGroup, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useRemedy } from '@/hooks/recording/useRemedy';
import type { Check } from '@/recording/readiness/types';
import { space } from '@/theme';
import { explainFault, STAKE_TONES } from './describeReadiness';
import { REQUIREMENT_ICONS } from './icons';
import { PromptSheet } from './PromptSheet';

function StateChip({ check: { state, stake } }: { check: Check }) {
  const { states } = useAppearance().words.recording.health;
  if (state === 'met') return <Chip icon="checkmark" tone="good" label={states.met} />;
  if (state === 'waiting') return <Chip tone="neutral" label={states.waiting} />;
  return <Chip tone={STAKE_TONES[stake]} label={stake === 'comfort' ? states.optional : states.missing} />;
}

export function RequirementList() {
  const { words } = useAppearance();
  const { health, requirements, remedies } = words.recording;
  const readiness = useReadiness();
  const { checks, fault } = readiness;
  const remedy = useRemedy();
  return (
    <>
      <RowGroup label={health.needs}>
        {checks.map((check) => (
          <View key={check.requirement} testID={`check-${check.requirement}`}>
            <Row
              icon={REQUIREMENT_ICONS[check.requirement]}
              title={requirements[check.requirement].name}
              trailing={
                <View>
                  <StateChip check={check} />
                </View>
              }
            />
            {check.state === 'missing' && (
              <View style={styles.remedy}>
                <Txt size="small" ink="softInk">
                  {explainFault(check, readiness, words)}
                </Txt>
                <Button
                  look={check.requirement === fault?.requirement ? 'filled' : 'outlined'}
                  size="small"
                  label={remedies[check.remedy.type]}
                  onPress={() => remedy.apply(check.remedy)}
                />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
      <PromptSheet remedy={remedy} />
    </>
  );
}

const styles = StyleSheet.create({ remedy: { padding: space.md, paddingTop: 0, gap: space.sm } });
