import { useWindowDimensions } from 'react-native';

/** The phone's text size, as a multiple of the usual one. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
