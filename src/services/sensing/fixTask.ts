import * as Location from 'expo-location';
import type { NativeSide } from '../../../modules/drive-sensing/types';
import type { SensingResult } from './types';

export const FIX_TASK = 'drive-fixes';

const EVERY_SECOND: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // Documented as false, but true when left out.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

// On Android each delivery is a job, and Expo drops one that is over the system's quota. Off screen, make them few.
const IN_BATCHES: Location.LocationTaskOptions = { ...EVERY_SECOND, deferredUpdatesInterval: 5000 };

const REFUSALS: Record<string, SensingResult> = {
  ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED: 'needsForeground',
  ERR_LOCATION_SERVICES_DISABLED: 'notPermitted',
  ERR_DENIED_FOREGROUND_LOCATION_PERMISSION: 'notPermitted',
  ERR_LOCATION_BACKGROUND_UNAUTHORIZED: 'notPermitted',
};

async function taskOptions(native: NativeSide): Promise<Location.LocationTaskOptions> {
  if (native.platform === 'ios') return EVERY_SECOND;
  // With this option Expo refuses to start off screen. Without it, Expo insists on Always.
  if ((await Location.getBackgroundPermissionsAsync()).granted) return IN_BATCHES;
  return { ...IN_BATCHES, foregroundService: native.module.locationNotice() };
}

export const isLocationOn = () => Location.hasServicesEnabledAsync();

/** With location switched off, Android accepts the task and then sends nothing, so ask first. */
export async function mayTakeFixes(): Promise<boolean> {
  const [{ granted }, isOn] = await Promise.all([Location.getForegroundPermissionsAsync(), isLocationOn()]);
  return granted && isOn;
}

/** Starting a task that is already registered restarts it. */
export async function startFixes(native: NativeSide): Promise<SensingResult> {
  try {
    await Location.startLocationUpdatesAsync(FIX_TASK, await taskOptions(native));
    return 'applied';
  } catch (error) {
    const refusal = error instanceof Error && 'code' in error ? REFUSALS[String(error.code)] : undefined;
    if (!refusal) throw error;
    return refusal;
  }
}

export const isTakingFixes = () => Location.hasStartedLocationUpdatesAsync(FIX_TASK);

export async function stopFixes(): Promise<void> {
  if (await isTakingFixes()) await Location.stopLocationUpdatesAsync(FIX_TASK);
}
