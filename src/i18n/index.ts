import { en, type Dictionary } from './locales/en';
import { ja } from './locales/ja';

export type { Dictionary };
export type Language = 'en' | 'ja';

export const dictionaries: Record<Language, Dictionary> = { en, ja };
