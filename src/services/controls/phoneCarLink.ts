import { PermissionsAndroid, Platform } from 'react-native';
import type { NativeSide } from '../../../modules/drive-sensing/types';
import type { CarLink } from './types';

const FIRST_API_WITH_BLUETOOTH_PROMPT = 31;

/** iOS does not list paired devices: the driver picks the car in Shortcuts. */
const NO_CAR_LINK: CarLink = { pairedDevices: async () => [], chosenCar: async () => null, chooseCar: async () => {} };

async function mayUseBluetooth(): Promise<boolean> {
  if (Number(Platform.Version) < FIRST_API_WITH_BLUETOOTH_PROMPT) return true;
  return (await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT')) === 'granted';
}

export function createPhoneCarLink(native: NativeSide): CarLink {
  if (native.platform === 'ios') return NO_CAR_LINK;
  const { module } = native;
  return {
    pairedDevices: async () => ((await mayUseBluetooth()) ? module.pairedDevices() : null),
    chosenCar: () => module.chosenCar(),
    chooseCar: (car) => module.chooseCar(car?.address ?? null, car?.name ?? null),
  };
}
