import { StatsByPeriod } from '@/components/history/StatsByPeriod';
import { Placard, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { usePaywallAction } from '@/hooks/premium/usePaywallAction';

export default function StatsScreen() {
  const { history, premium } = useAppearance().words;
  const isPremium = useIsPremium();
  const paywall = usePaywallAction();
  return (
    <Screen title={history.stats.title}>
      {isPremium ? <StatsByPeriod /> : <Placard icon="lock-closed-outline" {...premium.lockedStats} action={paywall} />}
    </Screen>
  );
}
