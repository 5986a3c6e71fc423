import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { dictionaries, type Dictionary, type Language } from '@/i18n';
import { createFormats, type Formats } from '@/i18n/formats';
import type { Settings } from '@/services/settings/settings';
import { LARGE_TEXT_SCALE, palettes, type Palette } from '@/theme';

interface Appearance {
  scheme: 'dark' | 'light';
  palette: Palette;
  language: Language;
  words: Dictionary;
  formats: Formats;
  textScale: number;
  /** What stands side by side is then stacked. */
  hasLargeText: boolean;
}

interface Props {
  theme: Settings['theme'];
  language: Language;
  units: Formats['units'];
  children: ReactNode;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({ theme, language, units, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const textScale = useTextScale();
  const appearance = useMemo(
    () => ({
      scheme,
      palette: palettes[scheme],
      language,
      words: dictionaries[language],
      formats: createFormats(language, units),
      textScale,
      hasLargeText: textScale >= LARGE_TEXT_SCALE,
    }),
    [scheme, language, units, textScale],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  const appearance = use(AppearanceContext);
  if (!appearance) throw new Error('useAppearance needs an AppearanceProvider above it');
  return appearance;
}
