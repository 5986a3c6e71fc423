import { getPreview } from '@/simulator/preview/previewPhone';
import type { Device } from './device.types';

/** In a browser the app runs on a simulated phone. */
export function getDevice(): Device {
  return getPreview().phone.device;
}
