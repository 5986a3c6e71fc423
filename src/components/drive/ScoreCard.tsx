import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, Label, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';
import type { FinishedTrip } from '@/types/trip';
import { ScoreRing } from './ScoreRing';
import { verdictOn } from './verdict';

const RING_SIZE = 104;

export function ScoreCard({ trip, children }: { trip: FinishedTrip; children?: ReactNode }) {
  const { words, formats, hasLargeText } = useAppearance();
  return (
    <Card>
      <View style={[styles.score, !hasLargeText && styles.beside]}>
        <ScoreRing score={trip.score} size={RING_SIZE} />
        <View style={[styles.words, !hasLargeText && styles.fill]}>
          <Label>{formats.day(trip.endedAt)}</Label>
          <Txt weight={600}>{words.drive.verdict[verdictOn(trip)]}</Txt>
        </View>
      </View>
      <Wrap>
        <Figure
          testID="drive-distance"
          label={words.common.distance}
          value={formats.distanceValue(trip.distanceM)}
          unit={formats.units}
        />
        <Figure testID="drive-duration" label={words.common.duration} value={formats.duration(trip.durationS)} />
        {children}
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: space.xs },
  fill: { flex: 1 },
});
