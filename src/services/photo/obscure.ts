import type { Pixels, Region, Size } from './types';

// A Gaussian blur can be undone. Three flat tiles across a whole plate cannot.
const TILES_ACROSS = 3;
const TAP_WIDTH = 0.22;
const TAP_ASPECT = 2;

const clamp = (share: number) => Math.min(1, Math.max(0, share));

function flatten({ data, width }: Pixels, { left, top, right, bottom }: Region) {
  const count = (right - left) * (bottom - top);
  for (let channel = 0; channel < 3; channel++) {
    let sum = 0;
    for (let y = top; y < bottom; y++)
      for (let x = left; x < right; x++) sum += data[(y * width + x) * 4 + channel] ?? 0;
    for (let y = top; y < bottom; y++)
      for (let x = left; x < right; x++) data[(y * width + x) * 4 + channel] = sum / count;
  }
}

export function obscure(pixels: Pixels, region: Region) {
  const [left, right] = [Math.floor(clamp(region.left) * pixels.width), Math.ceil(clamp(region.right) * pixels.width)];
  const [top, bottom] = [
    Math.floor(clamp(region.top) * pixels.height),
    Math.ceil(clamp(region.bottom) * pixels.height),
  ];
  const edge = (tile: number) => Math.round(left + ((right - left) * tile) / TILES_ACROSS);
  for (let tile = 0; tile < TILES_ACROSS; tile++)
    flatten(pixels, { left: edge(tile), right: edge(tile + 1), top, bottom });
}

/** A plate-shaped region around a tap, given in shares of the photo. */
export function regionAround(x: number, y: number, photo: Size): Region {
  const longSide = Math.max(photo.width, photo.height);
  const halfWidth = (TAP_WIDTH * longSide) / photo.width / 2;
  const halfHeight = (TAP_WIDTH * longSide) / TAP_ASPECT / photo.height / 2;
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}
