import { openRecording } from '@/services/recorder/openRecording';
import type { RecorderAllowance, RecorderNews } from '@/services/recorder/types';
import type { RecordingMode } from '@/types/sensing';
import { createObservable } from '@/utils/observable';
import { createNodePhone } from '../createNodePhone';
import type { LogEvent } from '../logs/types';

/** The app's own runner and SQL on a freshly installed simulated phone, with no screens and no server. */
export async function createRig(mode: RecordingMode, startsAt: number) {
  const phone = createNodePhone({ now: startsAt });
  const connection = await phone.device.openDatabase();
  // The only non-satellite positions are the log's own: the phone must not make one from a fix it was not given.
  phone.device.sensing.sampleCoarsePosition = async () => undefined;
  const allowance = createObservable<RecorderAllowance>({ mode, canRecord: true, canStartByItself: mode === 'auto' });
  const news: RecorderNews[] = [];

  const gpsOn: [from: number, to: number | null][] = [];
  phone.requested.subscribe(() => {
    const open = gpsOn.find(([, to]) => to === null);
    const isOn = phone.requested.get().level === 'recording';
    if (isOn && !open) gpsOn.push([phone.clock.now(), null]);
    if (!isOn && open) open[1] = phone.clock.now();
  });

  async function launch() {
    const source = { ...allowance, refresh: async () => undefined };
    const opened = await openRecording({ device: phone.device, allowance: source });
    opened.recorder.onNews((item) => void news.push(item));
    await opened.startListening();
    return opened;
  }
  let app = await launch();

  async function kill(untilT: number) {
    app.recorder.dispose();
    phone.kill();
    await phone.advanceTo(untilT);
    app = await launch();
    // Waits for what the dead app had not acknowledged.
    await phone.deliver();
  }

  async function play(events: LogEvent[]) {
    for (const event of events) {
      // It happened while the app was dead.
      if (event.t < phone.clock.now()) continue;
      await phone.advanceTo(event.t);
      await (event.type === 'kill' ? kill(event.untilT) : phone.deliver(event));
    }
  }

  return { app: () => app, phone, connection, allowance, gpsOn, news, kill, play };
}

export type Rig = Awaited<ReturnType<typeof createRig>>;
