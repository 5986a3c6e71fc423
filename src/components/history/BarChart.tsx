import { StyleSheet, View } from 'react-native';
import { Card, Label, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { NO_VALUE } from '@/i18n/formats';
import { corner, space } from '@/theme';

const TALLEST_BAR = space.xxl * 2;

interface Props {
  title: string;
  /** A null value was not measured, which is not the same as zero. */
  bars: { label: string; value: number | null }[];
}

export function BarChart({ title, bars }: Props) {
  const { palette, language } = useAppearance();
  const highest = Math.max(...bars.map(({ value }) => value ?? 0)) || 1;
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: highest < 100 ? 1 : 0 });
  return (
    <Card role="group" aria-label={title}>
      <Label role="heading">{title}</Label>
      <View style={styles.bars}>
        {bars.map(({ label, value }) => {
          const figure = value === null ? NO_VALUE : numbers.format(value);
          const bar = { height: (TALLEST_BAR * (value ?? 0)) / highest, backgroundColor: palette.accent };
          return (
            <View key={label} accessible role="img" aria-label={`${label}: ${figure}`} style={styles.column}>
              <Txt size="caption" weight={600} centred>
                {figure}
              </Txt>
              <View style={[styles.bar, bar]} />
              <Txt size="caption" ink="softInk" centred style={[styles.label, { borderColor: palette.line }]}>
                {label}
              </Txt>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  bar: { marginHorizontal: space.sm, borderTopLeftRadius: corner.tag, borderTopRightRadius: corner.tag },
  label: { borderTopWidth: 1, paddingTop: space.xs },
});
