import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';

/** Tells of a closed league, a new friend and a lost account, and opens an invite that waited for onboarding. */
export function useSocialNews() {
  const { push, account, pendingInvite } = useServices();
  const { words } = useAppearance();
  const router = useRouter();

  useEffect(() => {
    void push.register();
    return push.onMessage((message) => {
      if (message.type === 'friendJoined') showToast(words.friends.joined(message.handle), 'good');
      else showToast(words.league.closed(words.league.outcomes[message.outcome], message.rank));
    });
  }, [push, words]);

  useEffect(() => account.onSignedOut(() => showToast(words.account.failures.unauthorized, 'bad')), [account, words]);

  useEffect(() => {
    const code = pendingInvite.get();
    if (code === null) return;
    const open = () => router.navigate(`/invite/${code}`);
    void pendingInvite.reset().then(open, open);
  }, [pendingInvite, router]);
}
