import NotoSans400 from '../../assets/fonts/NotoSans_400Regular.ttf';
import NotoSans500 from '../../assets/fonts/NotoSans_500Medium.ttf';
import NotoSans600 from '../../assets/fonts/NotoSans_600SemiBold.ttf';
import NotoSans700 from '../../assets/fonts/NotoSans_700Bold.ttf';

export const fontAssets = { NotoSans400, NotoSans500, NotoSans600, NotoSans700 };
