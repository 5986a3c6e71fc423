import { Chip } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import type { FinishedTrip } from '@/types/trip';

/** What one drive did to the driver's place. */
export function RankChangeChip({ trip }: { trip: FinishedTrip }) {
  const { change } = useAppearance().words.league;
  const entry = useObservable(useServices().sync.queue).find(({ tripId }) => tripId === trip.id);
  const { isPassenger, rankBefore, rankAfter } = trip;
  if (isPassenger || entry?.refusal) return <Chip icon="close" tone="neutral" label={change.uncounted} />;
  if (entry) return <Chip icon="cloud-upload-outline" tone="neutral" label={change.waiting} />;
  if (rankAfter === null) return null;
  if (rankBefore === null) return <Chip icon="flag-outline" tone="good" label={change.joined} />;
  if (rankAfter < rankBefore) return <Chip icon="arrow-up" tone="good" label={change.up(rankBefore - rankAfter)} />;
  return <Chip icon="remove" tone="neutral" label={change.same} />;
}
