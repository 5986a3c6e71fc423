import { Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTripQuery } from '@/hooks/useTripQuery';
import { ApiError } from '@/services/api/ApiError';
import { describeFailure } from '@/services/api/describeFailure';
import type { QueueEntry } from '@/services/sync/summaryQueue';

function SetAsideRow({ tripId, code, message }: { tripId: string } & NonNullable<QueueEntry['refusal']>) {
  const { words, formats } = useAppearance();
  const trip = useTripQuery(['setAside', tripId], (trips) => trips.get(tripId)).data;
  if (!trip) return null;
  return (
    <Row
      icon="alert-circle-outline"
      title={`${formats.day(trip.endedAt)} · ${formats.distance(trip.distanceM)}`}
      help={describeFailure(new ApiError(code, message), words)}
    />
  );
}

/** Drives that the server refused for good. They stay on the phone. */
export function SetAsideDrives({ queue }: { queue: QueueEntry[] }) {
  const { words } = useAppearance();
  const rows = queue.flatMap(({ tripId, refusal }) =>
    refusal ? <SetAsideRow key={tripId} tripId={tripId} {...refusal} /> : [],
  );
  return rows.length > 0 && <RowGroup label={words.account.setAside}>{rows}</RowGroup>;
}
