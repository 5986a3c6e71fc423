export interface Size {
  width: number;
  height: number;
}

/** In shares of the photo's width and height, so it holds at any size. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** RGBA, row by row. */
export interface Pixels extends Size {
  data: Uint8ClampedArray;
}

export interface Photo extends Size {
  jpegBase64: string;
}

export interface PlateBlur {
  /** Makes every plate it finds unreadable, in place, and says where they were. */
  hidePlates: (pixels: Pixels) => Promise<Region[]>;
}

export type ModelFile = 'runtime' | 'weights';

export const dataUrlOf = ({ jpegBase64 }: Photo) => `data:image/jpeg;base64,${jpegBase64}`;
