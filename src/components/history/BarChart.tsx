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

interface BarProps {
  label: string;
  figure: string;
  share: number;
}

function UprightBar({ label, figure, share }: BarProps) {
  const { palette } = useAppearance();
  return (
    <>
      <Txt size="caption" weight={600} centred maxScale={1}>
        {figure}
      </Txt>
      <View style={[styles.upright, { height: TALLEST_BAR * share, backgroundColor: palette.accent }]} />
      <Txt size="caption" ink="softInk" centred maxScale={1} style={[styles.label, { borderColor: palette.line }]}>
        {label}
      </Txt>
    </>
  );
}

/** For large text, which a column is too narrow to hold. */
function LyingBar({ label, figure, share }: BarProps) {
  const { palette } = useAppearance();
  return (
    <>
      <View style={styles.caption}>
        <Txt size="caption" ink="softInk">
          {label}
        </Txt>
        <Txt size="caption" weight={600}>
          {figure}
        </Txt>
      </View>
      <View style={[styles.lying, { width: `${100 * share}%`, backgroundColor: palette.accent }]} />
    </>
  );
}

export function BarChart({ title, bars }: Props) {
  const { language, hasLargeText } = useAppearance();
  const Bar = hasLargeText ? LyingBar : UprightBar;
  const highest = Math.max(...bars.map(({ value }) => value ?? 0)) || 1;
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: highest < 100 ? 1 : 0 });
  return (
    <Card role="group" aria-label={title}>
      <Label role="heading">{title}</Label>
      <View style={hasLargeText ? styles.lines : styles.columns}>
        {bars.map(({ label, value }) => {
          const figure = value === null ? NO_VALUE : numbers.format(value);
          return (
            <View
              key={label}
              accessible
              role="img"
              aria-label={`${label}: ${figure}`}
              style={!hasLargeText && styles.column}
            >
              <Bar label={label} figure={figure} share={(value ?? 0) / highest} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  upright: { marginHorizontal: space.sm, borderTopLeftRadius: corner.tag, borderTopRightRadius: corner.tag },
  label: { borderTopWidth: 1, paddingTop: space.xs },
  lines: { gap: space.sm },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  lying: { height: space.sm, borderRadius: corner.tag },
});
