import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BoardAge, SuspensionBanner } from '@/components/account/BoardStatus';
import { Card, Figure, Icon, Tap, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useLeague } from '@/hooks/league/useLeague';
import { NO_VALUE } from '@/i18n/formats';
import { failedWith } from '@/services/api/ApiError';
import { describeFailure } from '@/services/api/describeFailure';
import { space } from '@/theme';
import type { FinishedTrip } from '@/types/trip';
import { CountdownChip, TierChip } from './LeagueChips';
import { RankChangeChip } from './RankChangeChip';

/** With a trip, it also shows what that trip changed. */
export function LeaguePositionCard({ trip }: { trip?: FinishedTrip }) {
  const { words } = useAppearance();
  const router = useRouter();
  const board = useLeague();
  const { data: league, me, error } = board;
  if (failedWith(error, 'suspended')) return <SuspensionBanner error={error} />;

  function note() {
    if (!league) return error && describeFailure(error, words);
    if (league.state === 'finalising') return words.league.finalising.title;
    return league.state === 'unseated' && !trip ? words.league.unseated.help : null;
  }

  return (
    <Tap onPress={() => (trip ? router.dismissTo('/league') : router.navigate('/league'))}>
      <Card>
        <View style={styles.heading}>
          <Figure
            testID="league-position"
            label={words.league.position}
            value={me ? words.league.rank(me.rank) : NO_VALUE}
            unit={me && league ? words.league.outOf(league.standings.length) : undefined}
          />
          <Icon name="chevron-forward" size="sm" />
        </View>
        {note() !== null && (
          <Txt size="small" ink="softInk">
            {note()}
          </Txt>
        )}
        <Wrap gap="sm">
          {trip && <RankChangeChip trip={trip} />}
          {league && <TierChip tier={league.tier} />}
          {league && !trip && <CountdownChip league={league} />}
        </Wrap>
        <BoardAge board={board} />
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
