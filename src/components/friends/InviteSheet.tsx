import { Button, FailureNote, Figure, Loading, Sheet, Txt, useAnnouncement, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { useInvite } from '@/hooks/friends/useInvite';

export function InviteSheet({ inviting }: { inviting: ReturnType<typeof useInvite> }) {
  const { words, formats } = useAppearance();
  const text = words.friends.invite;
  const { invite, failure, notice } = inviting;
  useAnnouncement(notice);
  return (
    <Sheet isOpen={inviting.isOpen} title={text.title} onClose={inviting.close}>
      {!invite && failure === null && <Loading />}
      <FailureNote failure={failure} />
      {failure !== null && <Button label={words.common.retry} onPress={inviting.open} />}
      {invite && (
        <>
          <Wrap>
            <Figure testID="invite-code" label={text.code} value={invite.code} size="display" ink="accentInk" />
          </Wrap>
          <Txt selectable size="small">
            {inviting.link}
          </Txt>
          <Txt role="status" size="small" ink="softInk">
            {notice ?? text.help(formats.day(Date.parse(invite.expiresAt)))}
          </Txt>
          <Button icon="share-outline" label={text.share} onPress={() => inviting.share(invite)} />
          <Button look="inset" icon="copy-outline" label={text.copy} onPress={inviting.copy} />
        </>
      )}
    </Sheet>
  );
}
