import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws the view as a PNG and hands it to the system's share sheet. */
export async function shareView(view: View, fileName: string) {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', fileName });
  // iOS gives a bare path, and Android a file URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}
