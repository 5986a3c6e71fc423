import { handleSchema } from '@driving-tracker/contract';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from './useServerAction';

const isSameHandle = (typed: string, handle: string) =>
  handleSchema.safeParse(typed).data?.toLowerCase() === handle.toLowerCase();

/** Erasing the phone resets its settings, and that alone returns the app to onboarding. */
export function useAccountDeletion() {
  const { account } = useServices();
  // Read once, so that a deletion which failed halfway can be confirmed again.
  const [handle] = useState(account.identity.get()?.handle ?? '');
  const [typed, setTyped] = useState('');
  return { ...useServerAction(account.delete), handle, typed, setTyped, isConfirmed: isSameHandle(typed, handle) };
}
