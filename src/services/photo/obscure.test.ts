import fc from 'fast-check';
import { expect, test } from 'vitest';
import { obscure, regionAround } from './obscure';
import { fixedPlateBlur } from './testing/fixedPlateBlur';
import { textRegions } from './textRegions';

const SIDE = 100;
const noise = () => ({
  width: SIDE,
  height: SIDE,
  data: Uint8ClampedArray.from({ length: SIDE * SIDE * 4 }, (_, index) => (index * index) % 251),
});
const colourAt = ({ data }, x, y) => data.slice((y * SIDE + x) * 4, (y * SIDE + x) * 4 + 3).join();

test('a plate keeps three colours, and the rest of the photo is untouched', async () => {
  const [before, after] = [noise(), noise()];
  await fixedPlateBlur.hidePlates(after);
  const inside = new Set();
  for (let y = 70; y < 85; y++) for (let x = 35; x < 65; x++) inside.add(colourAt(after, x, y));
  expect(inside.size).toBeLessThanOrEqual(3);
  expect(after.data.slice(0, 70 * SIDE * 4)).toEqual(before.data.slice(0, 70 * SIDE * 4));
});

test('a tap anywhere flattens the tapped column and never wraps to the far edge', () => {
  const place = fc.integer({ min: 0, max: SIDE - 2 });
  const holds = (x, y) => {
    const pixels = noise();
    obscure(pixels, regionAround(x / SIDE, y / SIDE, pixels));
    const farX = x < SIDE / 2 ? SIDE - 1 : 0;
    expect(colourAt(pixels, x, y)).toBe(colourAt(pixels, x, y + 1));
    expect(colourAt(pixels, farX, y)).toBe(colourAt(noise(), farX, y));
  };
  fc.assert(fc.property(place, place, holds), { seed: 7, numRuns: 30 });
});

test('each patch of text gets one padded region, and specks get none', () => {
  const map = new Float32Array(SIDE * SIDE);
  for (let y = 40; y < 44; y++) map.fill(0.9, y * SIDE, y * SIDE + 20).fill(0.9, y * SIDE + 80, (y + 1) * SIDE);
  map[5] = 0.9;
  const regions = textRegions(map, { width: SIDE, height: SIDE });
  expect(regions).toHaveLength(2);
  expect(regions[1].left).toBeCloseTo(0.7375);
  expect(regions[1].top).toBeCloseTo(0.3525);
});
