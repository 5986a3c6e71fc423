import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import type { DriveEventType } from '@/types/trip';
import { EVENT_LOOKS } from '../eventLooks';

export function EventPin({ type, isFocused }: { type: DriveEventType; isFocused: boolean }) {
  const { palette } = useAppearance();
  const { icon, tone } = EVENT_LOOKS[type];
  const colors = { backgroundColor: palette[tone], borderColor: isFocused ? palette.ink : palette.card };
  return (
    <View testID={isFocused ? 'focused-pin' : 'event-pin'} style={[styles.pin, isFocused && styles.focused, colors]}>
      <Icon name={icon} size={isFocused ? 'md' : 'sm'} color={palette.card} />
    </View>
  );
}

/** The start is a ring and the end a filled square, so that they differ without colour. */
export function EndPin({ end }: { end: 'start' | 'end' }) {
  const { palette } = useAppearance();
  const look =
    end === 'start'
      ? { backgroundColor: palette.card, borderColor: palette.accentInk, borderRadius: corner.pill }
      : { backgroundColor: palette.ink, borderColor: palette.card, borderRadius: corner.tag };
  return <View style={[styles.end, look]} />;
}

const styles = StyleSheet.create({
  pin: {
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.pill,
  },
  focused: { width: space.xl, height: space.xl, borderWidth: 2 },
  end: { width: space.md, height: space.md, borderWidth: 3 },
});
