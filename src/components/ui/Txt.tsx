import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { typeScale, type TypeRole, type Weight } from '@/theme';

export type Ink = 'ink' | 'softInk' | 'accentInk' | 'good' | 'warning' | 'bad' | 'onFill';

export interface TxtProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  size?: TypeRole;
  ink?: Ink;
  weight?: Weight;
  centred?: boolean;
  /** A lower limit to its growth than its size has, for text in a bar or a picture. */
  maxScale?: number;
}

/** Text is scaled here and not by the system, so that the browser tests lay out the very sizes that a phone does. */
export function useType({ size = 'body', weight, maxScale }: Pick<TxtProps, 'size' | 'weight' | 'maxScale'>) {
  const { language, textScale } = useAppearance();
  const role = typeScale[size];
  const scale = Math.min(textScale, maxScale ?? role.maxScale);
  const chosen = weight ?? role.weight;
  // Noto Sans ships without Japanese, which takes the system's font.
  const font: TextStyle = language === 'ja' ? { fontWeight: `${chosen}` } : { fontFamily: `NotoSans${chosen}` };
  return { fontSize: role.fontSize * scale, lineHeight: role.lineHeight * scale, ...font };
}

export function Txt({ size, ink = 'ink', weight, centred, maxScale, style, ...rest }: TxtProps) {
  const { palette, language } = useAppearance();
  const type = useType({ size, weight, maxScale });
  return (
    <Text
      lang={language}
      accessibilityLanguage={language}
      {...rest}
      allowFontScaling={false}
      style={[styles.text, type, { color: palette[ink] }, centred && styles.centred, style]}
    />
  );
}

/** The small label over a figure, a group or a choice. In Japanese, capitals would only spoil a unit or a name. */
export function Label({ style, ...rest }: TxtProps) {
  const isLatin = useAppearance().language !== 'ja';
  return <Txt size="caption" ink="softInk" weight={600} {...rest} style={[isLatin && styles.label, style]} />;
}

const styles = StyleSheet.create({
  // A browser would otherwise widen the row to fit a long word.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
