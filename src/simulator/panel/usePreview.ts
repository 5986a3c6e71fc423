import { useAppearance } from '@/contexts/AppearanceContext';
import { getPreview } from '../preview/previewPhone';
import { en } from './words/en';
import { ja } from './words/ja';

/** The simulator's words are kept apart from the app's, so that a phone build holds none of them. */
export function usePreview() {
  const { language, palette } = useAppearance();
  return { ...getPreview(), palette, words: { en, ja }[language] };
}
