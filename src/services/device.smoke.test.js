/* global jest, beforeAll, afterAll, expect, test */
// The real entry file, device, services and routes, over fakes of what only a phone has.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SQLite from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';
import { locationAt } from './sensing/testing/fakeLocation';
import { appendToJournal, os, resetOs } from './sensing/testing/fakeOs';

jest.mock('../../modules/drive-sensing', () => ({
  nativeSide: require('./sensing/testing/fakeNativeSide').fakeNativeSide(),
}));
jest.mock('expo-location', () => require('./sensing/testing/fakeLocation'));
jest.mock('expo-notifications', () => require('./notifications/testing/fakeNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => {},
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    deleteItemAsync: async (key) => keychain.delete(key),
    async setItemAsync(key, value, { keychainAccessible }) {
      if (keychainAccessible !== 'afterFirstUnlock') throw new Error('The phone is locked.');
      keychain.set(key, value);
    },
  };
});
jest.mock('sql.js', () => require('sql.js/dist/sql-wasm-inline.js'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const { exec, run, all } = await require('./database/memoryDatabase').openMemoryDatabase();
    return { execAsync: exec, runAsync: run, getAllAsync: all };
  }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./photo/modelAssets', () => ({ modelAssets: {} }));
jest.mock('expo/dom/internal', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  class MapView extends require('react').Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View };
});

let services;

const runTask = (name, data) => TaskManager.defineTask.mock.calls.find(([task]) => task === name)[1]({ data });

async function pressControl(command) {
  appendToJournal({ type: 'command', command, source: 'control' });
  await (Platform.OS === 'android' ? runTask('drive-wake', {}) : os.onJournal());
  await waitFor(() => expect(os.journal).toEqual([]));
}

beforeAll(async () => {
  resetOs(Platform.OS, { now: Date.now() - 300_000, isOnScreen: false });
  jest.spyOn(require('./clock').systemClock, 'now').mockImplementation(() => os.now);
  jest.spyOn(console, 'error');
  AppState.currentState = 'background';
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  require('../../index');
  services = await require('./appServices').getServices();
  await services.settings.change({ isOnboarded: true, mode: 'manual', units: 'km' });
});

afterAll(() => {
  services.disconnect();
  services.queryClient.clear();
});

test('opens the database where backups do not reach', () => {
  expect(SQLite.openDatabaseAsync.mock.calls[0][2]).toBe('/private/recording');
});

test('keeps secrets usable while the phone is locked', async () => {
  await services.device.secrets.setItem('probe', 'kept');
  expect(await services.device.secrets.getItem('probe')).toBe('kept');
});

if (Platform.OS === 'android') {
  test('keeps a wake open for as long as the service asks, so that the runtime is not destroyed', async () => {
    jest.useFakeTimers();
    const onFinished = jest.fn();
    void runTask('drive-wake', { holdMs: 14_000 }).then(onFinished);
    await jest.advanceTimersByTimeAsync(13_999);
    expect(onFinished).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFinished).toHaveBeenCalled();
    jest.useRealTimers();
  });
}

test('records a drive with no screen mounted, and shows it when the app opens', async () => {
  await pressControl('start');
  for (let second = 0; second <= 200; second++) {
    os.now += 1000;
    await runTask('drive-fixes', { locations: [locationAt(second * 15)] });
  }
  await pressControl('stop');
  expect(os.fixTask).toBeNull();
  const [trip] = await services.trips.list({ limit: 1 });
  expect(trip).toMatchObject({ source: 'control', score: 100 });

  os.isOnScreen = true;
  renderRouter('./app', { initialUrl: `/drive/${trip.id}` });
  expect(await screen.findAllByText(/3\.0/, {}, { timeout: 20_000 })).not.toHaveLength(0);

  for (const tab of ['/drives', '/league', '/friends', '/settings', '/health', '/car-connect', '/car-photo']) {
    await act(async () => router.navigate(tab));
    expect(screen).toHavePathname(tab);
  }
  expect(screen.UNSAFE_getByType('WebView').props).toMatchObject({ job: null, filePath: expect.any(String) });

  await act(async () => router.navigate('/'));
  fireEvent.press(await screen.findByRole('button', { name: 'Start trip' }));
  await screen.findByRole('button', { name: 'Stop trip' });
  expect(os.fixTask).not.toBeNull();
  expect(console.error).not.toHaveBeenCalled();
});
