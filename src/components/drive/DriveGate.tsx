import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { HistoryGate } from '@/components/premium/HistoryGate';
import { Placard, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Drive } from '@/hooks/drive/useDrive';

interface Props {
  query: UseQueryResult<Drive | null>;
  children: (drive: Drive) => ReactNode;
}

/** Shows a drive once it is read, if it exists and the driver's tier reaches back to it. */
export function DriveGate({ query, children }: Props) {
  const { missing, seeDrives } = useAppearance().words.drive;
  const router = useRouter();
  if (query.data === undefined) return <Unread query={query} />;
  if (query.data === null) {
    const action = { label: seeDrives, onPress: () => router.replace('/drives') };
    return <Placard icon="car-outline" {...missing} action={action} />;
  }
  return <HistoryGate trip={query.data.trip}>{children(query.data)}</HistoryGate>;
}
