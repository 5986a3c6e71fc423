import type { Settings } from '@/services/settings/settings';
import { useSettings } from '../useSettings';
import { useIsPremium } from './useIsPremium';

/** Standard on the free tier. The choice is kept through a lapse, and returns with Premium. */
export function useMapStyle(): Settings['mapStyle'] {
  const { mapStyle } = useSettings().settings;
  return useIsPremium() ? mapStyle : 'standard';
}
