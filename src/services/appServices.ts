import { createServices, type Services } from './createServices';
import { getDevice } from './device';

let opening: Promise<Services> | null = null;

/** The one set of services that screens and background wakes share. A failed start can be tried again. */
export function getServices(): Promise<Services> {
  opening ??= createServices(getDevice()).catch((error: unknown) => {
    opening = null;
    throw error;
  });
  return opening;
}
