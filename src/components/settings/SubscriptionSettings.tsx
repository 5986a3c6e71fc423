import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ConfirmSheet, Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useBilling } from '@/hooks/premium/useBilling';
import { useIsPremium } from '@/hooks/premium/useIsPremium';

export function SubscriptionSettings() {
  const { premium, settings, history } = useAppearance().words;
  const router = useRouter();
  const isPremium = useIsPremium();
  const { restore, cancel } = useBilling();
  const [isAsking, setIsAsking] = useState(false);

  function endPremium() {
    setIsAsking(false);
    cancel.mutate();
  }

  return (
    <>
      <RowGroup label={settings.subscription}>
        <Row
          icon="star-outline"
          title={isPremium ? premium.active : premium.see}
          help={isPremium ? undefined : premium.free}
          onPress={() => router.push('/paywall')}
        />
        <Row icon="bar-chart-outline" title={history.stats.title} onPress={() => router.push('/stats')} />
        <Row icon="refresh-outline" title={premium.restore} onPress={restore.mutate} />
        {isPremium && <Row icon="close-circle-outline" title={premium.cancel} onPress={() => setIsAsking(true)} />}
      </RowGroup>
      <ConfirmSheet
        isOpen={isAsking}
        title={premium.cancel}
        help={premium.cancelHelp}
        confirm={{ label: premium.cancel, look: 'destructive', onPress: endPremium }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
