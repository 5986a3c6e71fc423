import { mapStyleSchema, unitsSchema } from '@driving-tracker/contract';
import { PremiumSegments } from '@/components/premium/PremiumSegments';
import { Segments } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useMapStyle } from '@/hooks/premium/useMapStyle';
import { useSettings } from '@/hooks/useSettings';

const THEMES = [
  ['system', 'phone-portrait-outline'],
  ['light', 'sunny-outline'],
  ['dark', 'moon-outline'],
] as const;

// Each language is named in itself, so that it can be found from the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
] as const;

export function DisplaySettings() {
  const { words, formats, language } = useAppearance();
  const { settings, changeSettings } = useSettings();
  const text = words.settings;
  return (
    <>
      <PremiumSegments
        label={text.mapStyle}
        segments={mapStyleSchema.options.map((value) => ({ value, label: text.mapStyles[value] }))}
        free="standard"
        value={useMapStyle()}
        onChange={(mapStyle) => changeSettings({ mapStyle })}
      />
      <Segments
        label={text.units}
        segments={unitsSchema.options.map((value) => ({ value, label: text.unitNames[value] }))}
        value={formats.units}
        onChange={(units) => changeSettings({ units })}
      />
      <Segments
        label={text.theme}
        segments={THEMES.map(([value, icon]) => ({ value, icon, label: text.themes[value] }))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <Segments
        label={text.language}
        segments={LANGUAGES}
        value={language}
        onChange={(chosen) => changeSettings({ language: chosen })}
      />
    </>
  );
}
