import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space, type Palette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt, type Ink } from './Txt';

const LOOKS = {
  filled: { fill: 'accentFill', outline: null, ink: 'onFill' },
  inset: { fill: 'inset', outline: 'line', ink: 'ink' },
  outlined: { fill: null, outline: 'accent', ink: 'accentInk' },
  bare: { fill: null, outline: null, ink: 'accentInk' },
  destructive: { fill: 'badFill', outline: null, ink: 'onFill' },
} as const satisfies Record<string, { fill: keyof Palette | null; outline: keyof Palette | null; ink: Ink }>;

const LABEL_SIZES = { small: 'small', medium: 'body', large: 'subheading' } as const;
// Keeps Start and Stop on one line.
const LARGE_LABEL_MAX_SCALE = 1.7;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  size?: keyof typeof LABEL_SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'filled', size = 'medium', icon, busy, disabled, style }: ButtonProps) {
  const { palette } = useAppearance();
  const { fill, outline, ink } = LOOKS[look];
  const colors = {
    backgroundColor: fill ? palette[fill] : 'transparent',
    borderColor: outline ? palette[outline] : 'transparent',
  };
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], colors, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} color={palette[ink]} />
      )}
      <Txt
        size={LABEL_SIZES[size]}
        ink={ink}
        weight={600}
        centred
        maxScale={size === 'large' ? LARGE_LABEL_MAX_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tap>
  );
}

export function IconTap({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const { palette } = useAppearance();
  return (
    <Tap aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size="lg" color={palette.ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  small: { paddingHorizontal: space.md, paddingVertical: space.xs },
  medium: { minHeight: space.xxl, paddingHorizontal: space.md, paddingVertical: space.sm },
  large: { padding: space.md },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
