/** A share card leaves the app as a picture, so its colours follow neither the dark nor the light palette. */
export const cardThemes = {
  indigo: { ground: '#312e81', ink: '#eef2ff', accent: '#c7d2fe' },
  paper: { ground: '#f0f0f8', ink: '#1a1b2e', accent: '#4f46e5' },
  sunset: { ground: '#7c2d12', ink: '#fff7ed', accent: '#fcd34d' },
  forest: { ground: '#064e3b', ink: '#ecfdf5', accent: '#6ee7b7' },
} as const;

export type CardTheme = keyof typeof cardThemes;
