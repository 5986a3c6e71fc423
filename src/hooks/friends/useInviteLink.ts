import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '../useSettings';
import { readInviteCode } from './readInviteCode';

/** The code of the opened link. Before onboarding it is null: the code is saved, and opened again afterwards. */
export function useInviteLink(): string | null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { pendingInvite } = useServices();
  const { isOnboarded } = useSettings().settings;
  const router = useRouter();

  useEffect(() => {
    if (isOnboarded) return;
    const onboard = () => router.dismissTo('/onboarding');
    void pendingInvite.update(() => readInviteCode(code)).then(onboard, onboard);
  }, [isOnboarded, code, pendingInvite, router]);

  return isOnboarded ? code : null;
}
