import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';

export const fontAssets = {
  NotoSans400: NotoSans_400Regular,
  NotoSans500: NotoSans_500Medium,
  NotoSans600: NotoSans_600SemiBold,
  NotoSans700: NotoSans_700Bold,
};
