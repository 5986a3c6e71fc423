import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAppearance } from '@/contexts/AppearanceContext';
import { CONTENT_WIDTH, corner, space, toneColors, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import type { ToastTone } from './toast';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Record<ToastTone, IconName> = {
  accent: 'information-circle',
  good: 'checkmark-circle',
  bad: 'alert-circle',
};

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }) {
  const { palette, hasLargeText } = useAppearance();
  const { ink } = toneColors(palette, tone);
  useAnnouncement(message);
  return (
    <View testID="toast" style={[styles.frame, !hasLargeText && styles.betweenHeaderButtons]}>
      <View role="alert" style={[styles.toast, { backgroundColor: palette.inset, borderColor: ink }]}>
        <Icon name={ICONS[tone]} color={ink} />
        <Txt size="small" weight={500} style={styles.message}>
          {message}
        </Txt>
      </View>
    </View>
  );
}

const cardFor =
  (tone: ToastTone): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    isVisible && <ToastCard tone={tone} message={text1} />;

const config: ToastConfig = { accent: cardFor('accent'), good: cardFor('good'), bad: cardFor('bad') };

/** A toast lies over the screen's title, where it hides no content. Large text needs the full width under the header. */
export function ToastHost() {
  const { hasLargeText } = useAppearance();
  const insets = useSafeAreaInsets();
  const topOffset = insets.top + (hasLargeText ? space.xxl + space.md : space.xs);
  return <Toast type="accent" config={config} topOffset={topOffset} visibilityTime={5000} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: CONTENT_WIDTH, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  betweenHeaderButtons: { paddingHorizontal: TOUCH_TARGET + space.xs },
  toast: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  message: { flex: 1 },
});
