import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Language } from '@/i18n';
import { typeScale, type TypeRole, type Weight } from '@/theme';

export type Ink = 'ink' | 'softInk' | 'accentInk' | 'good' | 'warning' | 'bad' | 'onFill';

export interface TxtProps extends TextProps {
  size?: TypeRole;
  ink?: Ink;
  weight?: Weight;
  centred?: boolean;
}

/** Noto Sans ships without Japanese, which takes the system's font. */
export function fontFor(language: Language, weight: Weight): TextStyle {
  return language === 'ja' ? { fontWeight: `${weight}` } : { fontFamily: `NotoSans${weight}` };
}

export function Txt({ size = 'body', ink = 'ink', weight, centred, style, ...rest }: TxtProps) {
  const { palette, language } = useAppearance();
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[size];
  const look = { fontSize, lineHeight, color: palette[ink], ...fontFor(language, weight ?? usualWeight) };
  return <Text {...rest} style={[look, centred && styles.centred, style]} />;
}

/** The small upper-case label over a figure, a group or a choice. */
export function Label({ style, ...rest }: TxtProps) {
  return <Txt size="caption" ink="softInk" weight={600} {...rest} style={[styles.label, style]} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
