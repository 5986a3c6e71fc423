import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '@/theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, role = 'button', disabled, ...rest }: TapProps) {
  const { language } = useAppearance();
  return (
    <Pressable
      accessibilityLanguage={language}
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
