import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { Label } from './Txt';

export function Card({ style, ...rest }: ViewProps) {
  const { palette } = useAppearance();
  return <View {...rest} style={[styles.card, { backgroundColor: palette.card, borderColor: palette.line }, style]} />;
}

/** A card of rows with a hairline between them, under an optional label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  const { palette } = useAppearance();
  return (
    <View style={styles.group}>
      {label !== undefined && <Label role="heading">{label}</Label>}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={keyOf(row) ?? index} style={index > 0 && [styles.divided, { borderColor: palette.line }]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const keyOf = (row: ReactNode) => (typeof row === 'object' && row && 'key' in row ? row.key : null);

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.card, padding: space.md, gap: space.md },
  group: { gap: space.sm },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
});
