import { PHOTO_EDGE_PX } from '@driving-tracker/contract';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';

const MAX_MEGAPIXELS = 50;

// Uploads reach no decoder but JPEG's, whatever type they claim.
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Keeps the pixels alone: EXIF, with its position, and anything appended to the file are left behind. */
export async function reencode(upload: unknown): Promise<Buffer> {
  const refusal = new Refusal('not_an_image', `The photo must be a whole JPEG of at most ${MAX_MEGAPIXELS} megapixels`);
  if (!Buffer.isBuffer(upload) || !upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throw refusal;
  return sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true })
    .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(() => Promise.reject(refusal));
}
