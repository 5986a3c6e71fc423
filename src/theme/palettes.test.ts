import { describe, expect, test } from 'vitest';
import { palettes, toneColors } from '.';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(wash, surface) {
  const [alpha = 1] = channels(wash).slice(3);
  return channels(surface).map((level, index) => channels(wash)[index] * alpha + level * (1 - alpha));
}

function luminance(colour) {
  const [red, green, blue] = colour.map((level) =>
    level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, background) {
  const [darker, lighter] = [luminance(channels(ink)), luminance(background)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s theme meets WCAG AA', (_name, palette) => {
  test.each(['ink', 'softInk', 'accentInk', 'good', 'warning', 'bad'])('for %s on every surface', (ink) => {
    for (const surface of ['page', 'bar', 'inset', 'card']) {
      expect(contrast(palette[ink], channels(palette[surface])), surface).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['accent', 'good', 'warning', 'bad', 'neutral'])('for a %s chip', (tone) => {
    const { ink, wash } = toneColors(palette, tone);
    expect(contrast(ink, over(wash, palette.bar))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['accentFill', 'badFill'])('for a button in %s', (fill) => {
    expect(contrast(palette.onFill, channels(palette[fill]))).toBeGreaterThanOrEqual(4.5);
  });
});
