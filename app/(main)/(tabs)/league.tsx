import { BoardStatus } from '@/components/account/BoardStatus';
import { DriverSheet } from '@/components/friends/DriverSheet';
import { LeagueHeading } from '@/components/league/LeagueHeading';
import { LeagueTable } from '@/components/league/LeagueTable';
import { Placard, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDriverActions } from '@/hooks/friends/useDriverActions';
import { useLeague } from '@/hooks/league/useLeague';

const POLL_MS = 60_000;

export default function LeagueScreen() {
  const { words } = useAppearance();
  const board = useLeague(POLL_MS);
  const actions = useDriverActions();
  const { data: league, me } = board;
  return (
    <Screen isTab title={words.common.tabs.league}>
      <BoardStatus board={board} />
      {league && <LeagueHeading league={league} me={me} />}
      {league?.state === 'unseated' && <Placard icon="trophy-outline" {...words.league.unseated} />}
      {league && <LeagueTable standings={league.standings} me={me} onChoose={actions.open} />}
      <DriverSheet actions={actions} />
    </Screen>
  );
}
