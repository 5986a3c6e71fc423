// expo-location as its source behaves, refusals in their order. Use: vi.mock('expo-location', () => import(this file)).
import type { LocationObject } from 'expo-location';
import { os } from './fakeOs';

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

const hasGrant = () => os.location === 'whileUsing' || os.location === 'always';
const coded = (code: string) => Object.assign(new Error(code), { code });
const response = (status: string) => ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' });

export async function getForegroundPermissionsAsync() {
  if (os.platform === 'android') {
    const accuracy = !hasGrant() ? 'none' : os.isPrecise ? 'fine' : 'coarse';
    return { ...response(hasGrant() ? 'granted' : os.location), android: { accuracy } };
  }
  const status = !os.servicesOn ? 'denied' : hasGrant() ? 'granted' : os.location;
  return { ...response(status), ios: { accuracy: os.isPrecise ? 'full' : 'reduced' } };
}

export async function getBackgroundPermissionsAsync() {
  if (os.platform === 'ios' && !os.servicesOn) return response('denied');
  if (os.location === 'always') return response('granted');
  return response(os.location === 'denied' || os.wasAlwaysRefused ? 'denied' : 'undetermined');
}

export async function requestForegroundPermissionsAsync() {
  os.prompts.push('whileUsing');
  os.location = os.agrees && os.isOnScreen ? 'whileUsing' : 'denied';
}

export async function requestBackgroundPermissionsAsync() {
  os.prompts.push('always');
  if (os.agrees) os.location = 'always';
  else os.wasAlwaysRefused = true;
}

export const getMotionActivityPermissionsAsync = async () =>
  response(!os.prompts.includes('motion') ? 'undetermined' : os.agrees ? 'granted' : 'denied');
export const requestMotionActivityPermissionsAsync = async () => void os.prompts.push('motion');
export const hasServicesEnabledAsync = async () => os.servicesOn;
export const hasStartedLocationUpdatesAsync = async () => os.fixTask !== null;

function refusal(hasService: boolean): string | null {
  if (os.platform === 'ios') {
    if (!os.servicesOn) return 'ERR_LOCATION_SERVICES_DISABLED';
    return hasGrant() ? null : 'ERR_DENIED_FOREGROUND_LOCATION_PERMISSION';
  }
  if (!hasGrant() || (!hasService && os.location !== 'always')) return 'ERR_LOCATION_BACKGROUND_UNAUTHORIZED';
  return hasService && !os.isOnScreen ? 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED' : null;
}

export async function startLocationUpdatesAsync(_name: string, options: Record<string, unknown>) {
  const code = refusal('foregroundService' in options);
  if (code) throw coded(code);
  os.fixTask = options;
  os.fixTaskStarts += 1;
}

export async function stopLocationUpdatesAsync() {
  if (!os.fixTask) throw coded('ERR_TASK_NOT_FOUND');
  os.fixTask = null;
}

/** A fix from a car heading north, `northM` from where it set off. */
export function locationAt(northM: number, coords: Partial<LocationObject['coords']> = {}): LocationObject {
  const place = { latitude: 35 + northM / 111_195, longitude: 139, altitude: 0, altitudeAccuracy: 0 };
  return { timestamp: os.now, coords: { ...place, accuracy: 5, speed: 15, heading: 1, ...coords } };
}
