export interface Palette {
  page: string;
  bar: string;
  inset: string;
  card: string;
  line: string;
  /** For shapes. Text takes `accentInk`, which meets WCAG AA on every surface. */
  accent: string;
  accentInk: string;
  accentWash: string;
  /** Behind `onFill` text. */
  accentFill: string;
  badFill: string;
  onFill: string;
  ink: string;
  softInk: string;
  /** For icons and the outlines of controls, never for text. */
  faint: string;
  good: string;
  goodWash: string;
  warning: string;
  warningWash: string;
  bad: string;
  badWash: string;
  scrim: string;
}

const fills = { accent: '#6366f1', accentFill: '#4f46e5', badFill: '#dc2626', onFill: '#ffffff', scrim: '#05060c' };

export const palettes: Record<'dark' | 'light', Palette> = {
  dark: {
    ...fills,
    page: '#0a0b14',
    bar: '#111320',
    inset: '#1a1d2e',
    card: '#0d0e18',
    line: '#1e2038',
    accentInk: '#818cf8',
    accentWash: '#6366f126',
    ink: '#e2e8f0',
    softInk: '#94a3b8',
    faint: '#64748b',
    good: '#10b981',
    goodWash: '#10b9811f',
    warning: '#fbbf24',
    warningWash: '#fbbf241f',
    bad: '#f87171',
    badWash: '#f871711f',
  },
  light: {
    ...fills,
    page: '#ffffff',
    bar: '#f8f8fd',
    inset: '#f0f0f8',
    card: '#ffffff',
    line: '#e5e7eb',
    accentInk: '#4f46e5',
    accentWash: '#6366f11f',
    ink: '#1a1b2e',
    softInk: '#4b5563',
    faint: '#6b7280',
    good: '#047857',
    goodWash: '#05966914',
    warning: '#a14a07',
    warningWash: '#d977061a',
    bad: '#b91c1c',
    badWash: '#dc262614',
  },
};

export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'neutral';

export function toneColors(palette: Palette, tone: Tone): { ink: string; wash: string } {
  if (tone === 'accent') return { ink: palette.accentInk, wash: palette.accentWash };
  if (tone === 'neutral') return { ink: palette.softInk, wash: palette.inset };
  return { ink: palette[tone], wash: palette[`${tone}Wash`] };
}
