import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The browser has no share sheet to rely on, so the picture is downloaded. */
export async function shareView(view: View, fileName: string) {
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${fileName}.png`;
  link.click();
}
