import { View } from 'react-native';
import { StreakFigure } from '@/components/league/StreakFigure';
import { Card, Figure, Txt, Unread, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useThisWeek } from '@/hooks/home/useThisWeek';

export function WeekCard() {
  const { words, formats } = useAppearance();
  const week = useThisWeek();
  if (!week.data) return <Unread query={week} />;
  const { distanceM, score, trips } = week.data;
  return (
    <Card>
      <View>
        <Figure
          testID="week-distance"
          label={words.home.thisWeek}
          value={formats.distanceValue(distanceM)}
          unit={formats.units}
          size="hero"
          ink="accentInk"
        />
        <Txt size="small" ink="softInk">
          {words.home.drives(trips)}
        </Txt>
      </View>
      <Wrap>
        <Figure testID="week-score" label={words.common.driveScore} value={formats.score(score)} />
        <StreakFigure />
      </Wrap>
    </Card>
  );
}
