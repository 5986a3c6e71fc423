import { INVITE_CODE_LENGTH } from '@driving-tracker/contract';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from '../account/useServerAction';
import { readInviteCode } from './readInviteCode';

export function useRedemption(initialCode: string, onAccepted: () => void) {
  const { api } = useServices();
  const { friends } = useAppearance().words;
  const [typed, setTyped] = useState(initialCode);
  const [isMalformed, setIsMalformed] = useState(false);
  const request = useServerAction(
    (code: string) => api.redeemInvite(code),
    ({ handle, alreadyFriends }) => {
      showToast(alreadyFriends ? friends.already(handle) : friends.joined(handle), 'good');
      onAccepted();
    },
  );

  return {
    typed,
    isBusy: request.isBusy,
    failure: isMalformed ? friends.redeem.malformed(INVITE_CODE_LENGTH) : request.failure,
    type: (text: string) => {
      setTyped(text);
      setIsMalformed(false);
      if (!request.isBusy) request.reset();
    },
    accept: () => {
      const code = readInviteCode(typed);
      setIsMalformed(code === null);
      if (code !== null && !request.isBusy) request.run(code);
    },
  };
}
