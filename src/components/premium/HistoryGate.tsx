import type { ReactNode } from 'react';
import { Placard } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useHistoryStart } from '@/hooks/premium/useHistoryStart';
import { usePaywallAction } from '@/hooks/premium/usePaywallAction';
import type { FinishedTrip } from '@/types/trip';

/** Shows the paywall prompt in place of a drive that is too old for the free tier. */
export function HistoryGate({ trip, children }: { trip: Pick<FinishedTrip, 'endedAt'>; children: ReactNode }) {
  const { words } = useAppearance();
  const start = useHistoryStart();
  const action = usePaywallAction();
  if (start === undefined || trip.endedAt >= start) return children;
  return <Placard icon="lock-closed-outline" {...words.premium.olderDrives} action={action} />;
}
