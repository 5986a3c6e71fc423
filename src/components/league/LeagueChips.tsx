import { LEAGUE_RULES, type League } from '@driving-tracker/contract';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { Chip } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useNow } from '@/hooks/useNow';

const HOURS_IN_DAY = 24;

export const ZONE_LOOKS = {
  promote: { icon: 'arrow-up', tone: 'good' },
  stay: { icon: 'remove', tone: 'neutral' },
  demote: { icon: 'arrow-down', tone: 'bad' },
} as const;

export function TierChip({ tier }: { tier: number }) {
  const { words } = useAppearance();
  return <Chip icon="trophy-outline" label={words.league.tier(tier, LEAGUE_RULES.tiers)} />;
}

export function CountdownChip({ league }: { league: League }) {
  const { words, formats } = useAppearance();
  const now = useNow(millisecondsInMinute / 2);
  const minutes = Math.ceil((Date.parse(league.closesAt) - now) / millisecondsInMinute);
  const hours = Math.floor(minutes / minutesInHour);
  const left =
    hours < HOURS_IN_DAY
      ? formats.duration(minutes * 60)
      : `${words.common.days(Math.floor(hours / HOURS_IN_DAY))} ${words.common.hours(hours % HOURS_IN_DAY)}`;
  const isOver = minutes <= 0 || league.state === 'finalising';
  return <Chip icon="time-outline" tone="neutral" label={isOver ? words.league.ended : words.league.endsIn(left)} />;
}
