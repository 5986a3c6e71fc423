import type { RecordingMode } from '@/types/sensing';
import type { LogEvent } from '../logs/types';
import { createRig } from './rig';

const AFTERMATH_MS = 30 * 60_000;

/** Plays a log on a fresh install with every permission granted, then lets half an hour pass. */
export async function replay(events: LogEvent[], mode: RecordingMode) {
  const rig = await createRig(mode, events[0]?.t ?? 0);
  await rig.play(events);
  await rig.phone.advance(AFTERMATH_MS);

  const { trips: store, recorder } = rig.app();
  const finished = (await store.list({ limit: Number.MAX_SAFE_INTEGER })).reverse();
  const trips = await Promise.all(
    finished.map(async ({ id, state, isPassenger, startedAt, endedAt, durationS, distanceM, estimatedM, score }) => {
      const events = (await store.events(id)).map(({ type, t, durationS }) => ({ type, t, durationS }));
      return { state, isPassenger, startedAt, endedAt, durationS, distanceM, estimatedM, score, events };
    }),
  );
  const { attempts } = await recorder.health();
  const notKept = attempts.filter(({ outcome }) => outcome !== 'kept' && outcome !== 'keptAsPassenger').reverse();
  return { gpsOn: rig.gpsOn, trips, notKept };
}

export type Replay = Awaited<ReturnType<typeof replay>>;
