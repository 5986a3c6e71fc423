import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { CONTENT_WIDTH, space, TITLE_MAX_SCALE, TOUCH_TARGET } from '@/theme';
import { IconTap } from './Button';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Replaces the usual way back. Null hides the button. */
  onBack?: (() => void) | null;
  headerAction?: ReactNode;
  /** Stays in reach under the content, above the keyboard. */
  footer?: ReactNode;
  /** With large text, a footer of more than one control would fill the screen, so it scrolls with the content. */
  isFooterTall?: boolean;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({ title, isTab, onBack, headerAction, footer, isFooterTall, scrolls = true, children }: Props) {
  const { palette, words, hasLargeText } = useAppearance();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const bar = { backgroundColor: palette.bar, borderColor: palette.line };
  const page = { backgroundColor: palette.page, paddingLeft: insets.left, paddingRight: insets.right };
  const homeBar = { paddingBottom: isTab ? 0 : insets.bottom };
  const isFooterInline = isFooterTall && hasLargeText;
  const pinned = !isFooterInline && footer;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, page]}>
      <View style={[styles.header, bar, { paddingTop: insets.top + space.xs }]}>
        <View style={styles.headerSide}>
          {!isTab && onBack !== null && (
            <IconTap icon="chevron-back" label={words.common.back} onPress={onBack ?? goBack} />
          )}
        </View>
        <Txt role="heading" size="subheading" centred maxScale={TITLE_MAX_SCALE} style={styles.fill}>
          {title}
        </Txt>
        <View style={styles.headerSide}>{headerAction}</View>
      </View>
      <View style={[styles.fill, !pinned && homeBar]}>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
            {isFooterInline && footer}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
      </View>
      {pinned ? (
        <View style={[styles.footer, bar, homeBar]}>
          <View style={[styles.column, styles.actions]}>{pinned}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, borderBottomWidth: 1 },
  headerSide: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.md, paddingBottom: space.xl, gap: space.md },
  footer: { borderTopWidth: 1 },
  actions: { padding: space.md, gap: space.sm },
});
