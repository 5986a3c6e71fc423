import type { DriveSensingModule, NativeSide } from '../../../../modules/drive-sensing/types';
import { os } from './fakeOs';

export const LEASE_MS = 120_000;

const heldLease = () => (os.lease && os.now <= os.lease.endsAt ? os.lease : null);

// Written from Sensing.swift and Sensing.kt, so it tests the TypeScript that calls them and not those files.
const shared: DriveSensingModule = {
  privateDirectory: () => '/private/recording',
  hasMotionSensor: () => true,
  async setLevel(level, parkedAt) {
    if (level === 'off' || level === 'idle') {
      Object.assign(os, { lease: null, isArmed: level === 'idle', parkedAt });
      return true;
    }
    if (!heldLease() && !os.isOnScreen && os.location !== 'always') return false;
    os.lease = { level, endsAt: os.now + LEASE_MS };
    return true;
  },
  endLevel: async () => void (os.lease = null),
  currentLevel: async () => heldLease()?.level ?? (os.isArmed ? 'idle' : 'off'),
  sampleCoarsePosition: async () => {},
  readJournal: async () => [...os.journal],
  acknowledgeJournal: async (throughId) => void (os.journal = os.journal.filter(({ id }) => id > throughId)),
  erase: async () => void Object.assign(os, { lease: null, isArmed: false, parkedAt: null, journal: [], car: null }),
};

export function fakeNativeSide(): NativeSide {
  if (os.platform === 'ios')
    return { platform: 'ios', module: { ...shared, addListener: (_event, listener) => (os.onJournal = listener) } };
  return {
    platform: 'android',
    module: {
      ...shared,
      registerWakeTask: async () => {},
      isBatteryLimited: () => true,
      locationNotice: () => ({ notificationTitle: 'Location is in use', notificationBody: 'It stays here.' }),
      pairedDevices: async () => [{ address: '00:11:22:33:44:55', name: 'My car' }],
      chosenCar: async () => os.car,
      chooseCar: async (address, name) => void (os.car = address && name ? { address, name } : null),
    },
  };
}
