import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import type { PermissionKind, PermissionSnapshot, PermissionStatus, SettingsPage } from '@/types/permissions';
import type { NativeSide } from '../../../modules/drive-sensing/types';
import { ensureNoticeChannel } from '../notifications/phoneNotifier';
import type { PermissionGateway } from './types';

const ANDROID_PAGES: Partial<Record<SettingsPage, string>> = {
  locationServices: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

const PROMPTS: Record<PermissionKind, () => Promise<unknown>> = {
  motion: () => Location.requestMotionActivityPermissionsAsync(),
  whileUsing: () => Location.requestForegroundPermissionsAsync(),
  async always() {
    // Asked first, iOS would grant a provisional Always that it may take back unseen, and Android would refuse.
    if ((await Location.getForegroundPermissionsAsync()).granted) await Location.requestBackgroundPermissionsAsync();
  },
  async notifications() {
    // Android 13 shows no prompt until the app has a channel.
    await ensureNoticeChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
};

const statusOf = ({ status, canAskAgain }: PermissionStatus): PermissionStatus => ({ status, canAskAgain });

async function readPermissions(native: NativeSide): Promise<PermissionSnapshot> {
  const [motion, whileUsing, always, notifications, locationServicesOn] = await Promise.all([
    Location.getMotionActivityPermissionsAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Notifications.getPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    platform: native.platform,
    motion: statusOf(motion),
    whileUsing: statusOf(whileUsing),
    always: statusOf(always),
    notifications: statusOf(notifications),
    hasMotionSensor: native.module.hasMotionSensor(),
    isPrecise: whileUsing.ios?.accuracy !== 'reduced' && whileUsing.android?.accuracy !== 'coarse',
    locationServicesOn,
    isBatteryLimited: native.platform === 'android' && native.module.isBatteryLimited(),
  };
}

export function createPhonePermissions(native: NativeSide): PermissionGateway {
  return {
    read: () => readPermissions(native),
    async request(kind) {
      // Off screen, Android records the request as a permanent refusal.
      if (AppState.currentState !== 'background') await PROMPTS[kind]();
    },
    openSettings(page) {
      // iOS lets an app open only its own page.
      const action = native.platform === 'android' && ANDROID_PAGES[page];
      return action ? Linking.sendIntent(action) : Linking.openSettings();
    },
  };
}
