import { randomUUID } from 'node:crypto';
import { openMemoryDatabase } from '@/services/database/memoryDatabase';
import { openRecording } from '@/services/recorder/openRecording';
import type { RecordingDevice } from '@/services/recorder/runner';
import type { RecorderAllowance, RecorderNews } from '@/services/recorder/types';
import type { SensingLevel, SensedEvent, RecordingMode } from '@/types/sensing';
import type { SensingResult } from '@/services/sensing/types';
import { createObservable } from '@/utils/observable';
import type { LogEvent } from '../logs/types';

const TICK_MS = 15_000;

/** The app's own runner and SQL on a fresh install, wired to a clock and sensors that a log drives. */
export async function createRig(mode: RecordingMode, startsAt: number) {
  const connection = await openMemoryDatabase();
  const allowance = createObservable<RecorderAllowance>({ mode, canRecord: true, canStartByItself: mode === 'auto' });
  const phone = { now: startsAt, level: 'off' as SensingLevel, answer: 'applied' as SensingResult };
  const gpsOn: [from: number, to: number | null][] = [];
  const news: RecorderNews[] = [];
  let commit: ((events: SensedEvent[]) => Promise<void>) | null = null;
  let tickedAt = startsAt;

  function setLevel(level: SensingLevel) {
    const span = gpsOn.at(-1);
    if (level === 'recording' && phone.level !== 'recording') gpsOn.push([phone.now, null]);
    if (level !== 'recording' && phone.level === 'recording' && span) span[1] = phone.now;
    phone.level = level;
  }

  const device: RecordingDevice = {
    clock: { now: () => phone.now, utcOffsetMin: () => 0 },
    newId: randomUUID,
    openDatabase: async () => connection,
    isForeground: createObservable(false),
    sensing: {
      async request({ level }) {
        if (level === 'recording' && phone.answer !== 'applied') return phone.answer;
        setLevel(level);
        return 'applied';
      },
      // A log brings its own non-satellite positions.
      sampleCoarsePosition: async () => undefined,
      erase: async () => undefined,
      listen(listener) {
        commit = listener;
        return () => void (commit = null);
      },
    },
  };

  async function launch() {
    const opened = await openRecording({ device, allowance: { ...allowance, refresh: async () => undefined } });
    opened.recorder.onNews((item) => void news.push(item));
    await opened.startListening();
    return opened;
  }
  let app = await launch();

  async function deliver(events: SensedEvent[], now = Math.max(phone.now, ...events.map(({ t }) => t))) {
    phone.now = now;
    await commit?.(events);
  }

  /** An idle phone sleeps, and gives no ticks. */
  async function waitUntil(t: number) {
    while ((phone.level === 'confirming' || phone.level === 'recording') && tickedAt + TICK_MS <= t) {
      tickedAt = Math.max(tickedAt, phone.now - TICK_MS) + TICK_MS;
      await deliver([{ type: 'tick', t: tickedAt }]);
    }
    phone.now = Math.max(phone.now, t);
  }

  async function kill(untilT: number) {
    app.recorder.dispose();
    setLevel('off');
    phone.now = Math.max(phone.now, untilT);
    app = await launch();
  }

  async function play(events: LogEvent[]) {
    for (const event of events) {
      if (event.t < phone.now) continue;
      await waitUntil(event.t);
      if (event.type === 'kill') await kill(event.untilT);
      else if (event.type !== 'fix' || phone.level === 'recording') await deliver([event]);
    }
  }

  return { app: () => app, connection, allowance, phone, gpsOn, news, deliver, waitUntil, kill, play };
}

export type Rig = Awaited<ReturnType<typeof createRig>>;
