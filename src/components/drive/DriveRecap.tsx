import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { StreakFigure } from '@/components/league/StreakFigure';
import { Button, Card, Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Drive } from '@/hooks/drive/useDrive';
import { useTripActions } from '@/hooks/drive/useTripActions';
import { Breakdown } from './Breakdown';
import { PassengerSwitch } from './PassengerSwitch';
import { RankFigure } from './RankFigure';
import { RouteCard } from './RouteCard';
import { ScoreCard } from './ScoreCard';
import { TripActionSheet } from './TripActionSheet';

export function DriveRecap({ drive }: { drive: Drive }) {
  const { words } = useAppearance();
  const router = useRouter();
  const { trip } = drive;
  const actions = useTripActions(trip);
  return (
    <>
      <RouteCard drive={drive} />
      <ScoreCard trip={trip} />
      <Card style={styles.standing}>
        <StreakFigure />
        <RankFigure trip={trip} />
      </Card>
      <RowGroup>
        <PassengerSwitch isPassenger={trip.isPassenger} actions={actions} />
        <Row icon="list-outline" title={words.drive.seeDetail} onPress={() => router.push(`/drive/${trip.id}`)} />
      </RowGroup>
      <Button icon="share-outline" label={words.common.share} onPress={() => router.push(`/share?tripId=${trip.id}`)} />
      <Breakdown trip={trip} />
      <TripActionSheet question={actions.question} />
    </>
  );
}

const styles = StyleSheet.create({ standing: { flexDirection: 'row', flexWrap: 'wrap' } });
