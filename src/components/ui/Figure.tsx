import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type TypeRole } from '@/theme';
import { Label, Txt, type Ink } from './Txt';

interface Props {
  label: string;
  value: string;
  unit?: string;
  size?: TypeRole;
  ink?: Ink;
  testID?: string;
}

export function Figure({ label, value, unit, size = 'heading', ink, testID }: Props) {
  return (
    <View accessible style={styles.figure}>
      <Label>{label}</Label>
      <Txt testID={testID} size={size} ink={ink} style={styles.value}>
        {value}
        {unit !== undefined && <Txt ink="softInk" weight={600}>{` ${unit}`}</Txt>}
      </Txt>
    </View>
  );
}

/** Lays figures, chips or buttons side by side, and wraps them when the text is large. */
export function Wrap({ gap = 'md', children }: { gap?: keyof typeof space; children: ReactNode }) {
  return <View style={[styles.wrap, { gap: space[gap] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  value: { fontVariant: ['tabular-nums'] },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
});
