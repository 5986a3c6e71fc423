import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, Label, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';
import type { FinishedTrip } from '@/types/trip';
import { ScoreRing } from './ScoreRing';
import { verdictOn } from './verdict';

const RING_SIZE = 104;

export function ScoreCard({ trip, children }: { trip: FinishedTrip; children?: ReactNode }) {
  const { words, formats } = useAppearance();
  return (
    <Card>
      <View style={styles.score}>
        <ScoreRing score={trip.score} size={RING_SIZE} />
        <View style={styles.words}>
          <Label>{formats.day(trip.endedAt)}</Label>
          <Txt weight={600}>{words.drive.verdict[verdictOn(trip)]}</Txt>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure
          testID="drive-distance"
          label={words.common.distance}
          value={formats.distanceValue(trip.distanceM)}
          unit={formats.units}
        />
        <Figure testID="drive-duration" label={words.common.duration} value={formats.duration(trip.durationS)} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
