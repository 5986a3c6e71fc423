import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createObservable } from '@/utils/observable';
import { nativeSide } from '../../modules/drive-sensing';
import { systemClock } from './clock';
import { createPhoneCarLink } from './controls/phoneCarLink';
import { openExpoDatabase } from './database/expoDatabase';
import type { Device } from './device.types';
import { phoneNotifier } from './notifications/phoneNotifier';
import { createPhonePermissions } from './permissions/phonePermissions';
import { createPhoneSensing } from './sensing/phoneSensing';
import { secureSecrets } from './storage/secureSecrets';

export const sensing = createPhoneSensing(nativeSide);

export const isForeground = createObservable(AppState.currentState === 'active');
AppState.addEventListener('change', (state) => isForeground.set(state === 'active'));

const isOnline = createObservable(true);
const noteNetwork = ({ isConnected }: NetworkState) => isOnline.set(isConnected !== false);
addNetworkStateListener(noteNetwork);
void getNetworkStateAsync().then(noteNetwork);

const [{ languageCode, measurementSystem }] = getLocales();

const device: Device = {
  clock: systemClock,
  newId: randomUUID,
  locale: {
    language: languageCode === 'ja' ? 'ja' : 'en',
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  },
  keyValue: AsyncStorage,
  secrets: secureSecrets,
  openDatabase: () => openExpoDatabase(nativeSide.module.privateDirectory()),
  sensing,
  permissions: createPhonePermissions(nativeSide),
  notifier: phoneNotifier,
  carLink: createPhoneCarLink(nativeSide),
  isOnline,
  isForeground,
  apiUrl: String(Constants.expoConfig?.extra?.apiUrl),
  fetch: (input, init) => fetch(input, init),
};

export const getDevice = (): Device => device;
