import { mondayOf, type League, type Standing, type WeekResult } from '@driving-tracker/contract';
import { Banner, Figure, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { CountdownChip, TierChip, ZONE_LOOKS } from './LeagueChips';

function LastWeekBanner({ outcome, rank, distanceM, weekId }: WeekResult) {
  const { words, formats } = useAppearance();
  if (outcome === null) return <Banner icon="hourglass-outline" {...words.league.finalising} />;
  const help = words.league.lastResult(rank, formats.distance(distanceM), formats.date(mondayOf(weekId)));
  return <Banner {...ZONE_LOOKS[outcome]} title={words.league.outcomes[outcome]} help={help} />;
}

export function LeagueHeading({ league, me }: { league: League; me: Standing | null }) {
  const text = useAppearance().words.league;
  return (
    <>
      {me && (
        <Wrap>
          <Figure
            label={text.position}
            value={text.rank(me.rank)}
            unit={text.outOf(league.standings.length)}
            size="display"
            ink="accentInk"
          />
        </Wrap>
      )}
      <Wrap gap="sm">
        <TierChip tier={league.tier} />
        <CountdownChip league={league} />
      </Wrap>
      {league.lastWeek && <LastWeekBanner {...league.lastWeek} />}
    </>
  );
}
