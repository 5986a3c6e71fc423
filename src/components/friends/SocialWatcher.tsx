import { usePathname } from 'expo-router';
import { Button, Sheet, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSocialNews } from '@/hooks/friends/useSocialNews';
import { useObservable } from '@/hooks/useObservable';
import { useSettings } from '@/hooks/useSettings';

/** Sits behind every screen: it shows social news, and asks about status sharing at the first friendship. */
export function SocialWatcher() {
  useSocialNews();
  const { sharing } = useAppearance().words.account;
  const { settings, changeSettings } = useSettings();
  const friendCount = useObservable(useServices().boards.friends.saved)?.value.friends.length ?? 0;
  const isOnFriends = usePathname() === '/friends';
  const answer = (statusSharing: boolean) => () => changeSettings({ statusSharing });
  return (
    <Sheet
      isOpen={isOnFriends && friendCount > 0 && settings.statusSharing === null}
      title={sharing.question}
      onClose={answer(false)}
    >
      <Txt ink="softInk">{sharing.explanation}</Txt>
      <Button label={sharing.agree} onPress={answer(true)} />
      <Button look="inset" label={sharing.decline} onPress={answer(false)} />
    </Sheet>
  );
}
