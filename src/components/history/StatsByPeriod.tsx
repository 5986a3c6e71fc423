import { useState } from 'react';
import { Segments, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useStats } from '@/hooks/history/useStats';
import type { StatsPeriod } from '@/services/history/stats';
import { StatsCharts } from './StatsCharts';

export function StatsByPeriod() {
  const text = useAppearance().words.history.stats;
  const [period, setPeriod] = useState<StatsPeriod>('week');
  const query = useStats(period);
  const segments = (['week', 'month'] as const).map((value) => ({ value, label: text.periods[value] }));
  return (
    <>
      <Segments hideLabel label={text.period} segments={segments} value={period} onChange={setPeriod} />
      {query.data ? <StatsCharts period={period} stats={query.data} /> : <Unread query={query} />}
    </>
  );
}
