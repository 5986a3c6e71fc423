import { useState } from 'react';
import type { ReportDraft } from '@/components/friends/ReportForm';
import type { Driver } from '@/components/league/DriverRow';
import { showToast } from '@/components/ui/toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from '../account/useServerAction';

export type DriverAction = 'report' | 'block' | 'remove';

const EMPTY_REPORT: ReportDraft = { reason: 'handle', note: '' };

export function useDriverActions() {
  const { api } = useServices();
  const { words } = useAppearance();
  // The driver outlives the sheet's closing, so its title stays while it slides away and a typed note is kept.
  const [driver, setDriver] = useState<Driver | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [action, setAction] = useState<DriverAction | null>(null);
  const [draft, setDraft] = useState(EMPTY_REPORT);

  const request = useServerAction(
    async ({ chosen, userId }: { chosen: DriverAction; userId: string }) => {
      if (chosen === 'report') await api.report({ targetId: userId, ...draft });
      else await (chosen === 'block' ? api.block(userId) : api.removeFriend(userId));
      return chosen;
    },
    (chosen) => {
      setIsOpen(false);
      setDraft(EMPTY_REPORT);
      showToast(words.friends[chosen].done, 'good');
    },
  );

  function choose(next: DriverAction | null) {
    request.reset();
    setAction(next);
  }

  return {
    driver,
    isOpen,
    action,
    draft,
    setDraft,
    choose,
    isBusy: request.isBusy,
    failure: request.failure,
    open: (next: Driver) => {
      if (next.userId !== driver?.userId) setDraft(EMPTY_REPORT);
      choose(null);
      setDriver(next);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    confirm: () => void (driver && action && request.run({ chosen: action, userId: driver.userId })),
  };
}
