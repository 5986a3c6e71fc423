import { useRouter } from 'expo-router';
import { RedeemForm } from '@/components/friends/RedeemForm';
import { Loading, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useInviteLink } from '@/hooks/friends/useInviteLink';

export default function InviteScreen() {
  const { words } = useAppearance();
  const router = useRouter();
  const code = useInviteLink();
  return (
    <Screen title={words.friends.redeem.title}>
      {code === null ? (
        <Loading />
      ) : (
        <RedeemForm key={code} code={code} onAccepted={() => router.dismissTo('/friends')} />
      )}
    </Screen>
  );
}
