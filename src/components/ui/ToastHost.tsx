import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAppearance } from '@/contexts/AppearanceContext';
import { CONTENT_WIDTH, corner, space, toneColors } from '@/theme';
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
  const { palette } = useAppearance();
  const { ink } = toneColors(palette, tone);
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: palette.inset, borderColor: ink }]}>
      <Icon name={ICONS[tone]} color={ink} />
      <Txt size="small" weight={500} style={styles.message}>
        {message}
      </Txt>
    </View>
  );
}

const cardFor =
  (tone: ToastTone): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    isVisible && <ToastCard tone={tone} message={text1} />;

const config: ToastConfig = { accent: cardFor('accent'), good: cardFor('good'), bad: cardFor('bad') };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="accent" config={config} topOffset={insets.top + space.xxl + space.md} visibilityTime={5000} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  message: { flex: 1 },
});
