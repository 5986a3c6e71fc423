import { obscure } from '../obscure';
import type { PlateBlur } from '../types';

const USUAL_PLATE = { left: 0.35, top: 0.7, right: 0.65, bottom: 0.85 };

export const fixedPlateBlur: PlateBlur = {
  async hidePlates(pixels) {
    obscure(pixels, USUAL_PLATE);
    return [USUAL_PLATE];
  },
};
