import { orderBatch } from '@/recording/lifecycle/batch';
import type { RecorderEvent } from '@/recording/lifecycle/state';
import type { SensedEvent } from '@/types/sensing';
import { createEmitter, type Unsubscribe } from '@/utils/observable';
import { createSerial } from '@/utils/serial';
import { prepareDatabase } from '../database/database';
import { createTripStore } from '../trips/tripStore';
import type { TripChange } from '../trips/types';
import { selectAttempts } from './attempts';
import { openRunner, type RecordingDevice } from './runner';
import type { AllowanceSource, Recorder, RecorderNews } from './types';

export async function openRecording({ device, allowance }: { device: RecordingDevice; allowance: AllowanceSource }) {
  const database = await prepareDatabase(await device.openDatabase());
  const changes = createEmitter<TripChange>();
  const runner = await openRunner(device, database);
  const listeners = new Set<Parameters<Recorder['onNews']>[0]>();
  const inTurn = createSerial();
  let subscriptions: Unsubscribe[] = [];
  let isDisposed = false;
  let told: Promise<unknown> = Promise.resolve();

  function tell(news: RecorderNews) {
    if (news.type === 'finished') changes.emit(news);
    const replies = [...listeners].map(async (listener) => listener(news));
    told = Promise.allSettled([told, ...replies]).then(() => undefined);
  }

  /** Resolves to whether everything so far is on disk. */
  function run(batch: SensedEvent[], ...own: RecorderEvent[]): Promise<boolean> {
    return inTurn(async () => {
      if (isDisposed) return false;
      const sensed = orderBatch(runner.state(), batch, device.clock.now());
      const { news, isSaved } = await runner.run([{ type: 'allowance', ...allowance.get() }, ...sensed, ...own]);
      news.forEach(tell);
      return isSaved;
    });
  }

  // When the permissions cannot be read, the last known ones stand.
  const readPermissions = () => allowance.refresh().catch(() => undefined);

  async function commitBatch(batch: SensedEvent[]) {
    if (batch.some(({ type }) => type !== 'fix')) await readPermissions();
    const isSaved = await run(batch);
    await told;
    if (!isSaved) throw new Error('The drive could not be saved.');
  }

  async function startListening() {
    await run([], { type: 'launch', t: device.clock.now() });
    subscriptions = [
      allowance.subscribe(() => void run([])),
      // Coming on screen tries a failed write again, and resumes a trip that was waiting for the foreground.
      device.isForeground.subscribe(() => void run([])),
      device.sensing.listen(commitBatch),
    ];
  }

  const recorder: Recorder = {
    status: runner.status,
    async command(command, source) {
      if (command === 'start') await readPermissions();
      await run([], { type: 'press', t: device.clock.now(), command, source });
    },
    async health() {
      const { lastActivityAt, lastFixAt, clockShiftMs } = runner.state();
      const onPhone = (t: number | null) => (t === null ? null : t + clockShiftMs);
      const attempts = await selectAttempts(database);
      return { lastActivityAt: onPhone(lastActivityAt), lastFixAt: onPhone(lastFixAt), attempts };
    },
    onNews(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    erase: () => inTurn(runner.erase),
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };

  return { database, trips: createTripStore(database, changes), recorder, startListening };
}

export type Recording = Awaited<ReturnType<typeof openRecording>>;
