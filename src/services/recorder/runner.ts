import { FRESH_STATE, type Effect, type RecorderEvent } from '@/recording/lifecycle/state';
import { step } from '@/recording/lifecycle/step';
import { createObservable } from '@/utils/observable';
import type { Database } from '../database/types';
import type { Device } from '../device.types';
import { finishTrips } from './finishTrips';
import { createLedger, loadState } from './ledger';
import type { RecorderNews, RecorderStatus } from './types';
import { liveTripOf, sensingRequestOf } from './views';

export type RecordingDevice = Pick<Device, 'clock' | 'newId' | 'openDatabase' | 'sensing' | 'isForeground'>;

/** Sensing is told again this often even when nothing changed, since a level that is not renewed lapses. */
const RENEW_MS = 10_000;

function newsOf(effect: Effect): RecorderNews[] {
  if (effect.type === 'stopHeard') return [effect];
  if (effect.type !== 'miss' || effect.outcome === 'notConfirmed') return [];
  return [{ type: 'startRefused', source: effect.source, reason: effect.outcome }];
}

function isOnlyFixes(events: RecorderEvent[]): boolean {
  const timed = events.filter((event) => 't' in event);
  return timed.length > 0 && timed.every(({ type }) => type === 'fix');
}

/** Feeds events to the recorder, commits what follows and steers the sensors. Callers take turns. */
export async function openRunner(device: RecordingDevice, database: Database) {
  let state = await loadState(database);
  const ledger = createLedger(database, state);
  let mayHaveClosedTrips = true;
  let steered = { to: '', at: 0 };
  const status = createObservable<RecorderStatus>({ live: liveTripOf(state), isStorageFailing: false });

  function feed(events: RecorderEvent[]): Effect[] {
    return events.flatMap((event) => {
      const next = step(state, event, device.newId);
      state = next.state;
      next.effects.forEach((effect) => ledger.add(effect));
      mayHaveClosedTrips ||= next.effects.some(({ type }) => type === 'close');
      return next.effects;
    });
  }

  /** Null when the write failed. The recorder carries on in memory, and the next turn tries again. */
  async function save(): Promise<RecorderNews[] | null> {
    try {
      await ledger.commit(state);
      const news = mayHaveClosedTrips ? await finishTrips(database, device.clock) : [];
      mayHaveClosedTrips = false;
      if (news.length > 0) await database.scrub();
      return news;
    } catch {
      return null;
    }
  }

  async function steer(isRoutine: boolean): Promise<Effect[]> {
    const request = sensingRequestOf(state);
    const to = JSON.stringify(request);
    if (isRoutine && to === steered.to && state.now - steered.at < RENEW_MS) return [];
    const result = await device.sensing.request(request).catch(() => null);
    steered = { to: result === 'applied' ? to : '', at: state.now };
    if (result === null || result === 'applied' || !state.trip) return [];
    const effects = feed([{ type: 'refusal', reason: result }]);
    return effects.length > 0 ? [...effects, ...(await steer(false))] : [];
  }

  function publish(isStorageFailing: boolean) {
    const next = { live: liveTripOf(state), isStorageFailing };
    if (JSON.stringify(next) !== JSON.stringify(status.get())) status.set(next);
  }

  async function run(events: RecorderEvent[]): Promise<{ news: RecorderNews[]; isSaved: boolean }> {
    const tripBefore = state.trip?.id;
    const effects = feed(events);
    // Saved before the sensors hear of it, so that a kill cannot leave satellites on with no trip stored.
    const saved = await save();
    const refused = await steer(isOnlyFixes(events));
    const savedAgain = refused.length > 0 ? await save() : [];
    const all = [...effects, ...refused];
    // Not awaited: the position comes back as a batch, which waits for this turn to end.
    if (all.some(({ type }) => type === 'locate')) device.sensing.sampleCoarsePosition().catch(() => undefined);

    const isSaved = saved !== null && savedAgain !== null;
    publish(!isSaved);
    const news = [...(saved ?? []), ...(savedAgain ?? []), ...all.flatMap(newsOf)];
    if (state.trip && state.trip.id !== tripBefore) news.push({ type: 'started', tripId: state.trip.id });
    return { news, isSaved };
  }

  async function erase() {
    state = FRESH_STATE;
    publish(false);
    await steer(false);
    await ledger.erase();
  }

  return { status, state: () => state, run, erase };
}
