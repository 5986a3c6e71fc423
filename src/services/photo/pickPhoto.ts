import { MAX_PHOTO_BYTES, PHOTO_EDGE_PX } from '@driving-tracker/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardCopy } from './discardCopy';
import type { Photo } from './types';

export type PhotoSource = 'camera' | 'library';
export type PickFault = 'cameraDenied' | 'tooLarge' | 'notAnImage';

/** The manipulator turns the photo upright as it loads it. */
async function shrink(uri: string): Promise<Photo> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const longSide = Math.min(PHOTO_EDGE_PX, Math.max(original.width, original.height));
  const size = original.width >= original.height ? { width: longSide } : { height: longSide };
  const resized = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true });
  discardCopy(saved.uri);
  if (!saved.base64) throw new Error('The photo could not be encoded');
  return { width: saved.width, height: saved.height, jpegBase64: saved.base64 };
}

/** Null when the driver backs out. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | PickFault | null> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'cameraDenied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: 'images', quality: 0.9 })).assets?.[0];
    if (!picked) return null;
    try {
      return (picked.fileSize ?? 0) > MAX_PHOTO_BYTES ? 'tooLarge' : await shrink(picked.uri);
    } finally {
      discardCopy(picked.uri);
    }
  } catch {
    return 'notAnImage';
  }
}
