import type { ProfilePatch } from '@driving-tracker/contract';
import type { Observable } from '@/utils/observable';
import { isRefusal } from '../api/ApiError';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openPresence } from '../presence/presence';
import type { Recorder } from '../recorder/types';
import type { SettingsStore } from '../settings/settings';
import type { TripStore } from '../trips/types';
import { openLastTold } from './lastTold';
import { openRetrier } from './retrier';
import { openStrayCalls } from './strayCalls';
import { openSummaryQueue, type QueueEntry } from './summaryQueue';

export interface SyncSources {
  device: Device;
  settings: SettingsStore;
  trips: TripStore;
  recorder: Recorder;
  billing: { entitlement: Observable<{ isPremium: boolean }> };
}

interface Parts extends SyncSources {
  api: Api;
  identity: Observable<object | null>;
  /** The server now knows something new, so the boards are out of date. */
  onSent: () => void;
}

/** Keeps the server told of the profile, the status and the summaries, in that order. */
export async function openSync({ device, settings, trips, recorder, billing, api, identity, onSent }: Parts) {
  const { keyValue, clock } = device;
  const strayCalls = await openStrayCalls(device);
  const queue = await openSummaryQueue({ device, trips, api, strayCalls, onSent });
  const presence = await openPresence({ keyValue, strayCalls, settings, recorder, api });
  const profile = await openLastTold<ProfilePatch>({ keyValue, strayCalls }, 'sync.profile', async (patch) => {
    // Turning sharing off clears the server's status, so it is due again when sharing resumes.
    if (!patch.statusSharing) await presence.reset();
    await api.updateProfile(patch);
    onSent();
  });

  function currentProfile(): ProfilePatch {
    const { carArtId, mode, units, mapStyle, statusSharing } = settings.get();
    const { isPremium } = billing.entitlement.get();
    return {
      carArtId,
      mode,
      units: units ?? device.locale.units,
      mapStyle: isPremium ? mapStyle : 'standard',
      statusSharing: statusSharing === true,
      isPremium,
      utcOffsetMin: clock.utcOffsetMin(clock.now()),
    };
  }

  async function attempt() {
    if (!identity.get()) return;
    await queue.rebuild();
    try {
      const isProfileFinal = await profile.tell(currentProfile());
      await presence.tell();
      // A stray call that turns sharing off would take the status with it.
      if (!isProfileFinal) await presence.reset();
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    await queue.drain();
  }

  const retrier = await openRetrier(device, 'sync.pausedUntil', () => strayCalls.during(attempt));

  const subscriptions = [
    ...[identity, settings, billing.entitlement, trips].map((source) => source.subscribe(() => void retrier.run())),
    recorder.onNews(async ({ type }) => {
      if (type !== 'started' && type !== 'finished' && type !== 'discarded') return;
      const sending = presence.reset().then(retrier.run, retrier.run);
      // Off screen and with no trip, the app runs only while this is awaited. Otherwise it would hold up the recorder.
      if (type !== 'started' && !device.isForeground.get()) await sending;
    }),
  ];
  void retrier.run();

  return {
    queue: queue.entries as Observable<QueueEntry[]>,
    flush: retrier.run,
    reset: () => Promise.all([queue.entries.reset(), profile.reset(), presence.reset(), strayCalls.reset()]),
    stop() {
      retrier.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
