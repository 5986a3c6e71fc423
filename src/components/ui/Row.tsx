import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt, type Ink } from './Txt';

interface RowProps {
  title: string;
  help?: string;
  icon?: IconName;
  ink?: Ink;
  trailing?: ReactNode;
}

/** Large text takes the icon's room, and what trails goes beneath it. */
function RowContent({ title, help, icon, ink = 'ink', trailing }: RowProps) {
  const { palette, hasLargeText } = useAppearance();
  return (
    <>
      {icon && !hasLargeText && <Icon name={icon} color={ink === 'ink' ? palette.softInk : palette[ink]} />}
      <View style={styles.words}>
        <Txt ink={ink} weight={500}>
          {title}
        </Txt>
        {help !== undefined && (
          <Txt size="small" ink="softInk">
            {help}
          </Txt>
        )}
        {hasLargeText && trailing ? <View style={styles.beneath}>{trailing}</View> : null}
      </View>
      {!hasLargeText && trailing}
    </>
  );
}

/** A row that can be pressed ends in a chevron. */
export function Row({ onPress, ...content }: RowProps & { onPress?: () => void }) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tap onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      <Icon name="chevron-forward" size="sm" />
    </Tap>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the target is large and has one label. */
export function SwitchRow({ isOn, onChange, disabled, ...content }: SwitchRowProps) {
  const { palette } = useAppearance();
  return (
    <Tap role="switch" aria-checked={isOn} disabled={disabled} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn, { backgroundColor: isOn ? palette.accent : palette.faint }]}>
        <View style={[styles.thumb, { backgroundColor: palette.onFill }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  words: { flex: 1 },
  beneath: { alignItems: 'flex-start', marginTop: space.xs },
  track: { width: space.xxl, padding: space.xs, borderRadius: corner.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: corner.pill },
});
