import { dataUrlOf, type Photo, type Pixels } from './types';

const JPEG_QUALITY = 0.85;

function blankCanvas({ width, height }: Photo | Pixels) {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('No canvas is available');
  return context;
}

export async function decodePhoto(photo: Photo): Promise<Pixels> {
  const image = Object.assign(new Image(), { src: dataUrlOf(photo) });
  await image.decode();
  const context = blankCanvas(photo);
  context.drawImage(image, 0, 0, photo.width, photo.height);
  return context.getImageData(0, 0, photo.width, photo.height);
}

/** Made from the pixels alone, so the file has no EXIF. */
export function encodePhoto(pixels: Pixels): Photo {
  const { width, height } = pixels;
  const context = blankCanvas(pixels);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels.data), width, height), 0, 0);
  const url = context.canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return { width, height, jpegBase64: url.slice(url.indexOf(',') + 1) };
}
