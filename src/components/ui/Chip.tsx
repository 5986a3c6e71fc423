import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space, toneColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export function Chip({ label, icon, tone = 'accent' }: { label: string; icon?: IconName; tone?: Tone }) {
  const { ink, wash } = toneColors(useAppearance().palette, tone);
  return (
    <View style={[styles.chip, { backgroundColor: wash, borderColor: ink }]}>
      {icon && <Icon name={icon} size="sm" color={ink} />}
      <Txt size="caption" weight={600} style={[styles.label, { color: ink }]}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
  label: { flexShrink: 1 },
});
