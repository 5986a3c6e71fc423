import { useWindowDimensions } from 'react-native';

const USUAL_FONT_PX = 16;

/** The browser's font size stands for the phone's text size. It has no event, so it is read again at each resize. */
export function useTextScale(): number {
  useWindowDimensions();
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX || 1;
}
