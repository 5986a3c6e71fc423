import { useQuery } from '@tanstack/react-query';
import { Banner, Button, Loading, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBilling } from '@/hooks/premium/useBilling';

export function PurchaseOptions() {
  const { premium, common } = useAppearance().words;
  const { billing } = useServices();
  const { purchase, restore } = useBilling();
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const retry = { label: common.retry, onPress: () => void offers.refetch() };

  return (
    <>
      <Txt size="small" ink="softInk" centred>
        {premium.noCharge}
      </Txt>
      {offers.isPending && <Loading />}
      {offers.isError && <Banner icon="cloud-offline-outline" tone="warning" title={premium.noOffers} action={retry} />}
      {offers.data?.map(({ id, price }, index) => (
        <Button
          key={id}
          look={index === 0 ? 'filled' : 'outlined'}
          label={premium.buy[id](price)}
          busy={purchase.isPending && purchase.variables === id}
          disabled={purchase.isPending}
          onPress={() => purchase.mutate(id)}
        />
      ))}
      <Button look="bare" size="small" label={premium.restore} busy={restore.isPending} onPress={restore.mutate} />
    </>
  );
}
