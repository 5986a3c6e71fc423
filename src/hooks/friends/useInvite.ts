import { invitePagePath, type Invite } from '@driving-tracker/contract';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from '../account/useServerAction';

export function useInvite() {
  const { api, device } = useServices();
  const text = useAppearance().words.friends.invite;
  const [isOpen, setIsOpen] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);
  // Shown in the sheet, which would cover a toast.
  const [notice, setNotice] = useState<string | null>(null);
  const creation = useServerAction(() => api.createInvite(), setInvite);
  const link = invite ? device.apiUrl + invitePagePath(invite.code) : '';
  const fail = () => setNotice(text.notShared);
  const copy = () =>
    void Clipboard.setStringAsync(link).then((isDone) => (isDone ? setNotice(text.copied) : fail()), fail);
  // Many browsers have no share sheet, and those that do report its dismissal as an error.
  const copyUnlessDismissed = (error: Error) => error.name === 'AbortError' || copy();

  return {
    isOpen,
    invite,
    link,
    notice,
    failure: creation.failure,
    /** A code works once, so each opening makes a new one. */
    open: () => {
      setInvite(null);
      setNotice(null);
      setIsOpen(true);
      creation.run();
    },
    close: () => setIsOpen(false),
    share: ({ code }: Invite) => void Share.share({ message: text.message(link, code) }).catch(copyUnlessDismissed),
    copy,
  };
}
