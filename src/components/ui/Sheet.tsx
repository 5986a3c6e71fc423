import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '@/contexts/AppearanceContext';
import { CONTENT_WIDTH, corner, space, TITLE_MAX_SCALE } from '@/theme';
import { Button, IconTap, type ButtonProps } from './Button';
import { Txt } from './Txt';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The only user of react-native-modal. iOS shows one at a time, so change a sheet's content instead of stacking. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { palette, words } = useAppearance();
  const insets = useSafeAreaInsets();
  const look = { backgroundColor: palette.bar, borderColor: palette.line, paddingBottom: insets.bottom };
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      backdropColor={palette.scrim}
      backdropTransitionOutTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {/* The modal's own `avoidKeyboard` leaves Android to resize the window, which an edge-to-edge one does not. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
        <View onAccessibilityEscape={onClose} style={[styles.sheet, look]}>
          <View style={styles.header}>
            <Txt role="heading" size="subheading" maxScale={TITLE_MAX_SCALE} style={styles.title}>
              {title}
            </Txt>
            <IconTap icon="close" label={words.common.close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function ConfirmSheet({
  help,
  confirm,
  children,
  ...sheet
}: SheetProps & { help: string; confirm: ButtonProps }) {
  const { words } = useAppearance();
  return (
    <Sheet {...sheet}>
      <Txt ink="softInk">{help}</Txt>
      {children}
      <Button {...confirm} />
      <Button look="inset" label={words.common.cancel} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    flexShrink: 1,
    borderWidth: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
  content: { padding: space.md, paddingTop: 0, gap: space.md },
});
