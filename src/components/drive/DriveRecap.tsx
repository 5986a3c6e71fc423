import { useRouter } from 'expo-router';
import { LeaguePositionCard } from '@/components/league/LeaguePositionCard';
import { StreakFigure } from '@/components/league/StreakFigure';
import { Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Drive } from '@/hooks/drive/useDrive';
import { useTripActions } from '@/hooks/drive/useTripActions';
import { Breakdown } from './Breakdown';
import { PassengerSwitch } from './PassengerSwitch';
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
      <ScoreCard trip={trip}>
        <StreakFigure />
      </ScoreCard>
      <RowGroup>
        <PassengerSwitch isPassenger={trip.isPassenger} actions={actions} />
        <Row icon="list-outline" title={words.drive.seeDetail} onPress={() => router.push(`/drive/${trip.id}`)} />
      </RowGroup>
      <LeaguePositionCard trip={trip} />
      <Breakdown trip={trip} />
      <TripActionSheet question={actions.question} />
    </>
  );
}
