import { describeWeek } from '@/components/history/describeWeek';
import { HistoryGate } from '@/components/premium/HistoryGate';
import { Placard, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useWeeklyRecap } from '@/hooks/history/useWeeklyRecap';
import { useTripQuery } from '@/hooks/useTripQuery';
import { NO_VALUE } from '@/i18n/formats';
import { CardComposer } from './CardComposer';

function NothingToShare() {
  return <Placard icon="image-outline" {...useAppearance().words.history.share.missing} />;
}

export function DriveShare({ tripId }: { tripId: string }) {
  const { words, formats } = useAppearance();
  const query = useTripQuery(['shared', tripId], (trips) => trips.get(tripId));
  const trip = query.data;
  if (trip === undefined) return <Unread query={query} />;
  if (trip === null) return <NothingToShare />;

  const { ride, drive } = words.history.share;
  // A passenger did not earn the score.
  const isScored = trip.score !== null && !trip.isPassenger;
  const content = {
    title: trip.isPassenger ? ride : drive,
    dates: formats.day(trip.endedAt),
    distanceM: trip.distanceM,
    figures: isScored ? [{ label: words.common.driveScore, value: formats.score(trip.score) }] : [],
  };
  return (
    <HistoryGate trip={trip}>
      <CardComposer content={content} />
    </HistoryGate>
  );
}

export function WeekShare({ weekId }: { weekId: string | undefined }) {
  const { words, formats } = useAppearance();
  const query = useWeeklyRecap();
  const recap = query.data;
  if (recap === undefined) return <Unread query={query} />;
  if (!recap || recap.weekId !== weekId) return <NothingToShare />;

  const week = describeWeek(recap, words, formats);
  const figures = week.figures.filter(({ value }) => value !== NO_VALUE);
  return <CardComposer content={{ ...week, title: words.history.share.week, figures }} />;
}
