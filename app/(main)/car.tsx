import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { CarArtPicker } from '@/components/car/CarArtPicker';
import { CarImage } from '@/components/car/CarImage';
import { Banner, Button, Card, Label, Screen, showToast, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useServerAction } from '@/hooks/account/useServerAction';
import { useSettings } from '@/hooks/useSettings';

export default function CarScreen() {
  const { words } = useAppearance();
  const { settings, changeSettings } = useSettings();
  const router = useRouter();
  const carPhotoUrl = useProfile().data?.carPhotoUrl ?? null;
  const removal = useServerAction(useServices().api.removePhoto, () => showToast(words.photo.removed, 'good'));

  return (
    <Screen title={words.car.title}>
      <Card style={styles.showcase}>
        <CarImage carArtId={settings.carArtId} carPhotoUrl={carPhotoUrl} width={200} />
        <Txt size="small" ink="softInk" centred>
          {words.photo.whoSees}
        </Txt>
      </Card>
      <Button
        icon="camera-outline"
        label={carPhotoUrl ? words.photo.replace : words.photo.add}
        onPress={() => router.push('/car-photo')}
      />
      {carPhotoUrl !== null && (
        <Button look="bare" label={words.photo.remove} busy={removal.isBusy} onPress={removal.run} />
      )}
      {removal.failure ? <Banner icon="alert-circle-outline" tone="bad" title={removal.failure} /> : null}
      <Label>{words.car.artLabel}</Label>
      <CarArtPicker value={settings.carArtId} onChange={(carArtId) => changeSettings({ carArtId })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ showcase: { alignItems: 'center' } });
