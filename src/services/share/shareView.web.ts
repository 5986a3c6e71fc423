import html2canvas from 'html2canvas';
import type { View } from 'react-native';

const STORY_WIDTH_PX = 1080;

/** The browser has no share sheet to rely on, so the picture is downloaded. view-shot would draw it at screen size. */
export async function shareView(view: View, fileName: string) {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: STORY_WIDTH_PX / element.offsetWidth, logging: false });
  const link = document.createElement('a');
  link.href = canvas.toDataURL();
  link.download = `${fileName}.png`;
  link.click();
}
