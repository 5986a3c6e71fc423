import type { Region, Size } from './types';

const IS_TEXT_ABOVE = 0.2;
const MIN_CELLS = 12;
// The model marks the core of a line of text. Its authors grow a core by area × ratio ÷ perimeter.
const GROWTH_RATIO = 1.5;
// From the characters out to the plate's edge.
const PADDING = { across: 0.15, down: 0.25 };

function takePatch(isText: boolean[], start: number, width: number) {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const cells = [start];
  isText[start] = false;
  for (const cell of cells) {
    const [x, y] = [cell % width, Math.floor(cell / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, y + 1);
    for (const next of [x > 0 ? cell - 1 : -1, x < width - 1 ? cell + 1 : -1, cell - width, cell + width]) {
      if (!isText[next]) continue;
      isText[next] = false;
      cells.push(next);
    }
  }
  return { box, cellCount: cells.length };
}

function grow({ left, top, right, bottom }: Region, map: Size): Region {
  const [width, height] = [right - left, bottom - top];
  const growth = (width * height * GROWTH_RATIO) / (2 * (width + height));
  const across = growth + (width + 2 * growth) * PADDING.across;
  const down = growth + (height + 2 * growth) * PADDING.down;
  return {
    left: (left - across) / map.width,
    right: (right + across) / map.width,
    top: (top - down) / map.height,
    bottom: (bottom + down) / map.height,
  };
}

/** Turns the model's map of how likely each cell is to be text into one padded region for each patch. */
export function textRegions(likelihoods: ArrayLike<number>, map: Size): Region[] {
  const isText = Array.from(likelihoods, (likelihood) => likelihood > IS_TEXT_ABOVE);
  const regions: Region[] = [];
  for (let cell = 0; cell < isText.length; cell++) {
    if (!isText[cell]) continue;
    const { box, cellCount } = takePatch(isText, cell, map.width);
    if (cellCount >= MIN_CELLS) regions.push(grow(box, map));
  }
  return regions;
}
