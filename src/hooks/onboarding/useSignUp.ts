import { handleSchema } from '@driving-tracker/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { failedWith } from '@/services/api/ApiError';
import { findHandleFault } from './findHandleFault';

/** The handle as it is typed, and the account made from it. */
export function useSignUp() {
  const { account, settings } = useServices();
  const { words } = useAppearance();
  const known = useQuery({ queryKey: ['knownHandle'], queryFn: account.knownHandle, gcTime: 0 });
  const [edited, setEdited] = useState('');
  const handle = known.data ?? edited;
  const [wasChecked, setWasChecked] = useState(false);
  const creation = useMutation({
    async mutationFn() {
      await account.signUp(handleSchema.parse(handle));
      await settings.change({ isOnboarded: true });
    },
    // The known account may have turned out to be gone, which frees the field.
    onError() {
      setEdited(handle);
      void known.refetch();
    },
  });

  const fault = findHandleFault(handle);
  const isTaken = failedWith(creation.error, 'handle_taken');
  // Every handle starts out too short, so that waits until the driver tries to go on.
  const shownFault = isTaken ? 'taken' : wasChecked || fault !== 'tooShort' ? fault : null;

  function checkHandle() {
    setWasChecked(true);
    return fault === null;
  }

  return {
    handle,
    isHandleFixed: Boolean(known.data),
    handleError: shownFault && words.onboarding.handle[shownFault],
    changeHandle: (typed: string) => {
      setEdited(typed);
      creation.reset();
    },
    checkHandle,
    create: () => {
      if (checkHandle() && !creation.isPending) creation.mutate();
    },
    isCreating: creation.isPending,
    hasFailed: creation.isError,
    /** A failure that is not the handle's fault. */
    failure: isTaken ? null : creation.error,
  };
}

export type SignUpForm = ReturnType<typeof useSignUp>;
