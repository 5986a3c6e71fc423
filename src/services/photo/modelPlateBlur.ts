import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { obscure } from './obscure';
import { textRegions } from './textRegions';
import type { ModelFile, Pixels, PlateBlur, Size } from './types';

// A small plate needs the full size, and one that fills the frame is only seen as text from afar.
const LONG_SIDES_PX = [1024, 480];
const SIDE_STEP_PX = 32;
// The model was trained on blue, green, red planes, each with this mean and spread.
const PLANES = [
  { channel: 2, mean: 0.485, spread: 0.229 },
  { channel: 1, mean: 0.456, spread: 0.224 },
  { channel: 0, mean: 0.406, spread: 0.225 },
];

function inputSize({ width, height }: Size, longSide: number): Size {
  const fit = (side: number) => Math.max(1, Math.round((side * longSide) / Math.max(width, height) / SIDE_STEP_PX));
  return { width: fit(width) * SIDE_STEP_PX, height: fit(height) * SIDE_STEP_PX };
}

function toTensor(pixels: Pixels, { width, height }: Size): Tensor {
  const values = new Float32Array(PLANES.length * width * height);
  let next = 0;
  for (const { channel, mean, spread } of PLANES) {
    for (let y = 0; y < height; y++) {
      const row = Math.floor(((y + 0.5) * pixels.height) / height) * pixels.width;
      for (let x = 0; x < width; x++) {
        const level = pixels.data[(row + Math.floor(((x + 0.5) * pixels.width) / width)) * 4 + channel] ?? 0;
        values[next++] = (level / 255 - mean) / spread;
      }
    }
  }
  return new Tensor('float32', values, [1, PLANES.length, height, width]);
}

/** The PP-OCRv4 text detector. It hides all lettering, which covers the plates of any country. */
export async function openModelPlateBlur(read: (file: ModelFile) => Promise<Uint8Array>): Promise<PlateBlur> {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await read('runtime');
  const session = await InferenceSession.create(await read('weights'));

  async function findText(pixels: Pixels, longSide: number) {
    const size = inputSize(pixels, longSide);
    const [likelihoods] = Object.values(await session.run({ x: toTensor(pixels, size) }));
    if (!(likelihoods?.data instanceof Float32Array)) throw new Error('The plate model gave no map');
    return textRegions(likelihoods.data, size);
  }

  return {
    async hidePlates(pixels) {
      const regions = [];
      for (const longSide of LONG_SIDES_PX) regions.push(...(await findText(pixels, longSide)));
      regions.forEach((region) => obscure(pixels, region));
      return regions;
    },
  };
}
