import { PurchaseOptions } from '@/components/premium/PurchaseOptions';
import { Button, Chip, Row, RowGroup, Screen, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useGoBack } from '@/hooks/useGoBack';

const PERKS = [
  ['history', 'time-outline'],
  ['stats', 'bar-chart-outline'],
  ['themes', 'color-palette-outline'],
  ['maps', 'map-outline'],
  ['freeze', 'snow-outline'],
] as const;

export default function PaywallScreen() {
  const { premium, common } = useAppearance().words;
  const isPremium = useIsPremium();
  const goBack = useGoBack();
  return (
    <Screen
      title={common.premium}
      isFooterTall
      footer={isPremium ? <Button label={common.done} onPress={goBack} /> : <PurchaseOptions />}
    >
      <Txt role="heading" size="title" ink="accentInk">
        {premium.headline}
      </Txt>
      {isPremium && <Chip icon="checkmark-circle" tone="good" label={premium.active} />}
      <RowGroup>
        {PERKS.map(([feature, icon]) => (
          <Row key={feature} icon={icon} {...premium.features[feature]} />
        ))}
      </RowGroup>
      <Txt size="small" ink="softInk">
        {premium.alwaysFree}
      </Txt>
    </Screen>
  );
}
