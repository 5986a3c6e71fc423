import { showToast } from '@/components/ui/toast';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/services/settings/settings';
import { useObservable } from './useObservable';

export function useSettings() {
  const { settings } = useServices();
  const { words } = useAppearance();
  const changeSettings = (changes: Partial<Settings>) =>
    void settings.change(changes).catch(() => showToast(words.common.saveFailed, 'bad'));
  return { settings: useObservable(settings), changeSettings };
}
