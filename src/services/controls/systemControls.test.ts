import { readFileSync } from 'node:fs';
import type { LocationObject } from 'expo-location';
import { describe, expect, it, vi } from 'vitest';
import type { RecordingMode } from '@/types/sensing';
import { createObservable } from '@/utils/observable';
import { openMemoryDatabase } from '../database/memoryDatabase';
import { openRecording } from '../recorder/openRecording';
import type { RecorderNews } from '../recorder/types';
import { createPhoneSensing } from '../sensing/phoneSensing';
import { locationAt } from '../sensing/testing/fakeLocation';
import { fakeNativeSide } from '../sensing/testing/fakeNativeSide';
import { appendToJournal, os, resetOs } from '../sensing/testing/fakeOs';

vi.mock('expo-location', () => import('../sensing/testing/fakeLocation'));

const INTENTS = 'targets/trip/_shared/TripIntents.swift';
const KOTLIN = 'modules/drive-sensing/android/src/main/java/app/drivingtracker/sensing';
const COMMAND_CALL = /(?:send\(command: |sensing\.command\()"(\w+)", (?:source: )?"(\w+)"/;

/** The command that a native control journals, read from its own source. */
function control(file: string, declaration: string) {
  const [, command, source] = COMMAND_CALL.exec(readFileSync(file, 'utf8').split(declaration)[1] ?? '') ?? [];
  return { type: 'command', command, source };
}

const tileStart = control(`${KOTLIN}/TripTile.kt`, 'fun startTrip');

const PAIRS = [
  [
    'Control Center and the Live Activity',
    'ios',
    'control',
    control(INTENTS, 'struct ControlStartIntent'),
    control(INTENTS, 'struct ControlStopIntent'),
  ],
  [
    'Shortcuts',
    'ios',
    'carconnect',
    control(INTENTS, 'struct StartTripIntent'),
    control(INTENTS, 'struct EndTripIntent'),
  ],
  ['the tile', 'android', 'control', tileStart, control(`${KOTLIN}/TripTile.kt`, 'fun stopTrip')],
  [
    'the tile and the notification',
    'android',
    'control',
    tileStart,
    control(`${KOTLIN}/OngoingNotification.kt`, 'class StopReceiver'),
  ],
  [
    'Bluetooth',
    'android',
    'carconnect',
    control(`${KOTLIN}/CarReceiver.kt`, 'if (isConnected)'),
    control(`${KOTLIN}/CarReceiver.kt`, '} else {'),
  ],
] as const;

/** The real recorder on the real adapter. `launch` starts JavaScript afresh over the same database. */
async function install(mode: RecordingMode) {
  const connection = await openMemoryDatabase();
  const news: RecorderNews[] = [];
  let ids = 0;

  async function launch() {
    const sensing = createPhoneSensing(fakeNativeSide());
    const recording = await openRecording({
      device: {
        clock: { now: () => os.now, utcOffsetMin: () => 0 },
        newId: () => `trip-${++ids}`,
        openDatabase: async () => connection,
        sensing,
        isForeground: { get: () => os.isOnScreen, subscribe: () => () => {} },
      },
      allowance: {
        ...createObservable({ mode, canRecord: true, canStartByItself: mode === 'auto' }),
        refresh: async () => {},
      },
    });
    recording.recorder.onNews((item) => void news.push(item));
    await recording.startListening();
    await sensing.wake();
    return { ...recording, sensing };
  }

  let app = await launch();
  return {
    news,
    trips: () => app.trips.list({ limit: 10 }),
    /** The worst case: each of these finds JavaScript gone, and takes two seconds to start it. */
    async wakeWith(event: object) {
      app.recorder.dispose();
      appendToJournal(event);
      os.now += 2000;
      app = await launch();
    },
    async drive3km() {
      const batch: LocationObject[] = [];
      const batchSeconds = Number(os.fixTask?.deferredUpdatesInterval ?? 1000) / 1000;
      for (let second = 0; second <= 200; second++) {
        os.now += 1000;
        batch.push(locationAt(second * 15));
        // Between two batches, so that a tick is heard before fixes that are older.
        if (second % 15 === 3) appendToJournal({ type: 'tick' });
        await app.sensing.wake(second % batchSeconds === 0 ? batch.splice(0) : []);
      }
    },
  };
}

describe.each(PAIRS)('%s', (_name, platform, source, start, stop) => {
  const mode = source === 'carconnect' ? 'carconnect' : 'manual';

  it('starts a trip under While Using, and stops it off screen', async () => {
    resetOs(platform, { location: 'whileUsing' });
    const app = await install(mode);
    await app.wakeWith(start);
    os.isOnScreen = false;
    await app.drive3km();
    expect(os.fixTask).not.toBeNull();
    await app.wakeWith(stop);

    expect(await app.trips()).toMatchObject([{ source, distanceM: expect.closeTo(3000, -2), score: 100 }]);
    expect(os).toMatchObject({ fixTask: null, lease: null, journal: [] });
  });

  it('starts off screen under Always', async () => {
    resetOs(platform, { isOnScreen: false });
    await (await install(mode)).wakeWith(start);
    expect(os.fixTask).not.toBeNull();
  });

  it('asks for the foreground when it starts off screen under While Using', async () => {
    resetOs(platform, { location: 'whileUsing', isOnScreen: false });
    const app = await install(mode);
    await app.wakeWith(start);
    expect(app.news).toEqual([{ type: 'startRefused', source, reason: 'needsForeground' }]);
    expect(os.fixTask).toBeNull();
  });
});

it('confirms an automatic drive although JavaScript restarts at every tick', async () => {
  resetOs('android', { isOnScreen: false });
  const app = await install('auto');
  await app.wakeWith({ type: 'activity', activity: 'automotive', confidence: 'medium' });
  for (let tick = 0; tick < 4; tick++) {
    expect(os).toMatchObject({ lease: { level: 'confirming' }, fixTask: null });
    os.now += 13_000;
    await app.wakeWith({ type: 'tick' });
  }
  expect(os.fixTask).not.toBeNull();
});
