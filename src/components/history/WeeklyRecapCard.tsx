import { Card, Chip, Figure, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { WeeklyRecap } from '@/services/history/weeklyRecaps';
import { describeWeek } from './describeWeek';

export function WeeklyRecapCard({ recap }: { recap: WeeklyRecap }) {
  const { words, formats } = useAppearance();
  const { dates, figures } = describeWeek(recap, words, formats);
  return (
    <Card>
      <Chip icon="calendar-outline" label={words.history.recap.lastWeek} />
      <Txt role="heading" size="title">
        {dates}
      </Txt>
      <Figure
        label={words.common.distance}
        value={formats.distanceValue(recap.distanceM)}
        unit={formats.units}
        size="hero"
        ink="accentInk"
      />
      <Wrap>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </Wrap>
      {(recap.rank === null || recap.streak === null) && (
        <Txt size="small" ink="softInk">
          {words.history.recap.untold}
        </Txt>
      )}
    </Card>
  );
}
