import { Banner, Button, Row, RowGroup, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useCarLink } from '@/hooks/recording/useCarLink';
import { useRemedy } from '@/hooks/recording/useRemedy';

export function BluetoothSetUp() {
  const { carConnect: text, remedies } = useAppearance().words.recording;
  const { car, paired, isListing, listPaired, choose } = useCarLink();
  const { apply } = useRemedy();
  if (car.data === undefined) return <Unread query={car} />;

  const openSettings = { label: remedies.settings, onPress: () => apply({ type: 'settings', page: 'app' }) };
  return (
    <>
      <RowGroup label={text.carLabel}>
        <Row icon="car-outline" {...(car.data ? { title: car.data.name, help: text.chosenHelp } : text.noCar)} />
      </RowGroup>
      {paired === null && (
        <Banner icon="bluetooth-outline" tone="bad" {...text.bluetoothRefused} action={openSettings} />
      )}
      {paired?.length === 0 && <Banner icon="bluetooth-outline" tone="warning" {...text.nonePaired} />}
      {paired?.length ? (
        <RowGroup label={text.pairedLabel}>
          {paired.map((device) => (
            <Row key={device.address} icon="bluetooth-outline" title={device.name} onPress={() => choose(device)} />
          ))}
        </RowGroup>
      ) : (
        <Button look={car.data ? 'inset' : 'filled'} label={text.chooseCar} busy={isListing} onPress={listPaired} />
      )}
      {car.data && <Button look="bare" label={text.forgetCar} onPress={() => choose(null)} />}
    </>
  );
}
