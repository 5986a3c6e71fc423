import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Label, Txt } from './Txt';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Said after the label, for what the icon alone shows. */
  hint?: string;
  disabled?: boolean;
}

interface Props<Value> {
  label: string;
  /** The label is still read aloud. */
  hideLabel?: boolean;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, hideLabel, segments, value, onChange }: Props<Value>) {
  const { palette } = useAppearance();
  // Four that do not fit in a row wrap two and two, and leave none alone.
  const groups = segments.length === 4 ? [segments.slice(0, 2), segments.slice(2)] : [segments];

  function choiceFor(segment: Segment<Value>) {
    const isChosen = segment.value === value;
    const ink = isChosen ? 'onFill' : 'softInk';
    return (
      <Tap
        key={segment.value}
        role="radio"
        aria-checked={isChosen}
        aria-label={segment.hint && `${segment.label}, ${segment.hint}`}
        disabled={segment.disabled}
        onPress={() => onChange(segment.value)}
        style={[styles.segment, isChosen && { backgroundColor: palette.accentFill }]}
      >
        {segment.icon && <Icon name={segment.icon} size="sm" color={palette[ink]} />}
        <Txt size="small" ink={ink} weight={600} centred style={styles.label}>
          {segment.label}
        </Txt>
      </Tap>
    );
  }

  return (
    <View style={styles.group}>
      {!hideLabel && <Label>{label}</Label>}
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.inset }]}>
        {groups.map((group, index) => (
          <View key={index} style={styles.together}>
            {group.map(choiceFor)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, borderRadius: corner.card },
  together: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
});
