import { StyleSheet, View } from 'react-native';
import { Chip, Figure } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { NO_VALUE } from '@/i18n/formats';
import { space } from '@/theme';
import type { FinishedTrip } from '@/types/trip';

function RankChange({ trip: { isPassenger, syncedAt, rankBefore, rankAfter } }: { trip: FinishedTrip }) {
  const { rank } = useAppearance().words.drive;
  if (isPassenger) return <Chip tone="neutral" icon="people-outline" label={rank.notCounted} />;
  if (syncedAt === null) return <Chip tone="neutral" icon="cloud-offline-outline" label={rank.waiting} />;
  if (rankAfter === null) return null;
  if (rankBefore === null) return <Chip icon="trophy-outline" label={rank.joined} />;
  if (rankAfter < rankBefore) return <Chip tone="good" icon="arrow-up" label={rank.up(rankBefore - rankAfter)} />;
  if (rankAfter > rankBefore) return <Chip tone="bad" icon="arrow-down" label={rank.down(rankAfter - rankBefore)} />;
  return <Chip tone="neutral" icon="remove" label={rank.same} />;
}

/** Where this drive left the driver in the league. */
export function RankFigure({ trip }: { trip: FinishedTrip }) {
  const { rank } = useAppearance().words.drive;
  const place = trip.isPassenger || trip.rankAfter === null ? NO_VALUE : rank.place(trip.rankAfter);
  return (
    <View style={styles.rank}>
      <Figure testID="drive-rank" label={rank.label} value={place} />
      <RankChange trip={trip} />
    </View>
  );
}

const styles = StyleSheet.create({ rank: { flexGrow: 1, gap: space.xs } });
