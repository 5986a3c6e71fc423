import { Figure, Placard, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { METRES_PER_UNIT } from '@/i18n/formats';
import { HOURS_PER_BAND, type PeriodStats, type Stats, type StatsPeriod } from '@/services/history/stats';
import { BarChart } from './BarChart';

const LABELS: Record<StatsPeriod, Intl.DateTimeFormatOptions> = {
  week: { month: 'numeric', day: 'numeric', timeZone: 'UTC' },
  month: { month: 'short', timeZone: 'UTC' },
};

export function StatsCharts({ period, stats }: { period: StatsPeriod; stats: Stats }) {
  const { words, formats, language } = useAppearance();
  const text = words.history.stats;
  const { units } = formats;
  const sum = (field: 'drives' | 'distanceM') => stats.periods.reduce((total, each) => total + each[field], 0);
  if (sum('drives') === 0) return <Placard icon="bar-chart-outline" {...text.empty} />;

  const labels = new Intl.DateTimeFormat(language, LABELS[period]);
  const hundredUnits = 100 * METRES_PER_UNIT[units];
  const bars = (field: Exclude<keyof PeriodStats, 'start'>, scale: number) =>
    stats.periods.map(({ start, [field]: value }) => ({
      label: labels.format(Date.parse(start)),
      value: value === null ? null : value * scale,
    }));
  const bands = stats.drivesByBand.map((value, band) => ({
    label: `${band * HOURS_PER_BAND}–${(band + 1) * HOURS_PER_BAND}`,
    value,
  }));

  return (
    <>
      <Wrap>
        <Figure
          label={text.range[period](stats.periods.length)}
          value={formats.distanceValue(sum('distanceM'))}
          unit={units}
          size="display"
          ink="accentInk"
        />
        <Figure label={text.drives} value={String(sum('drives'))} size="display" />
      </Wrap>
      <BarChart title={text.distance(units)} bars={bars('distanceM', 1 / METRES_PER_UNIT[units])} />
      <BarChart title={text.score} bars={bars('score', 1)} />
      <BarChart title={text.brakes(units)} bars={bars('brakesPerM', hundredUnits)} />
      <BarChart title={text.accels(units)} bars={bars('accelsPerM', hundredUnits)} />
      <BarChart title={text.speeding(units)} bars={bars('speedingSPerM', hundredUnits / 60)} />
      <BarChart title={text.timeOfDay} bars={bands} />
      <Txt size="small" ink="softInk">
        {text.note}
      </Txt>
    </>
  );
}
