import type { Profile } from '@driving-tracker/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { corner, space } from '@/theme';
import { CarArt } from './CarArt';

interface Props extends Pick<Profile, 'carArtId' | 'carPhotoUrl'> {
  width?: number;
}

/** A driver's photo, over their art, which shows while the photo loads or if it cannot. */
export function CarImage({ carArtId, carPhotoUrl, width = 56 }: Props) {
  const { palette } = useAppearance();
  const { apiUrl } = useServices().device;
  return (
    <View aria-hidden style={[styles.frame, { width, backgroundColor: palette.inset }]}>
      <CarArt artId={carArtId} width={width - space.sm} />
      {carPhotoUrl !== null && (
        <Image
          alt=""
          source={{ uri: apiUrl + carPhotoUrl }}
          recyclingKey={carPhotoUrl}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1.4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    overflow: 'hidden',
  },
});
