import { errorCodeSchema, stampWithOffset, type TripSummary } from '@driving-tracker/contract';
import { z } from 'zod';
import type { FinishedTrip } from '@/types/trip';
import { failedWith, isRefusal } from '../api/ApiError';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';
import type { TripStore } from '../trips/types';
import type { StrayCalls } from './strayCalls';

const entrySchema = z.object({
  tripId: z.string(),
  intent: z.enum(['send', 'passenger', 'removed']),
  /** Set when the server will never take it. It then stays, unsent, until the intent changes. */
  refusal: z.object({ code: errorCodeSchema, message: z.string() }).nullable(),
});
export type QueueEntry = z.infer<typeof entrySchema>;

const intentOf = (trip: FinishedTrip) => (trip.isPassenger ? 'passenger' : 'send');

function summarise(trip: FinishedTrip): TripSummary {
  return {
    tripId: trip.id,
    weekId: trip.weekId,
    distanceM: Math.round(trip.distanceM),
    durationS: Math.round(trip.durationS),
    score: trip.score,
    endedAt: stampWithOffset(trip.endedAt, trip.utcOffsetMin),
  };
}

interface Parts {
  device: Pick<Device, 'keyValue' | 'clock'>;
  trips: TripStore;
  api: Api;
  strayCalls: StrayCalls;
  onSent: () => void;
}

/** The trip store says what is owed. The queue adds the order, and what was refused. */
export async function openSummaryQueue({ device, trips, api, strayCalls, onSent }: Parts) {
  const entries = await openStoredValue<QueueEntry[]>(device.keyValue, 'sync.queue', z.array(entrySchema), []);

  async function rebuild() {
    const unsynced = await trips.unsynced();
    const owed = new Map<string, QueueEntry['intent']>([
      ...unsynced.removedIds.map((tripId) => [tripId, 'removed'] as const),
      ...unsynced.trips.map((trip) => [trip.id, intentOf(trip)] as const),
    ]);
    await entries.update((current) => {
      const kept = current.filter(({ tripId, intent }) => owed.get(tripId) === intent && owed.delete(tripId));
      if (kept.length === current.length && owed.size === 0) return current;
      return [...kept, ...[...owed].map(([tripId, intent]) => ({ tripId, intent, refusal: null }))];
    });
  }

  const count = (trip: FinishedTrip) => strayCalls.send(trip.id, 'counted', () => api.sendSummary(summarise(trip)));
  const withdraw = (tripId: string) => strayCalls.send(tripId, 'withdrawn', () => api.withdrawSummary(tripId));

  /** What is not final stays owed in the trip store, so the next rebuild queues it again. */
  async function deliver({ tripId, intent }: QueueEntry) {
    if (intent === 'removed') {
      if ((await withdraw(tripId)).isFinal) await trips.forgetRemoved(tripId);
      return;
    }
    const trip = await trips.get(tripId);
    // Changed while it waited: the next rebuild queues the new intent.
    if (!trip || intentOf(trip) !== intent) return;
    const { reply: rank, isFinal } = await (trip.isPassenger ? withdraw(tripId) : count(trip));
    if (isFinal) await trips.markSynced(trip, device.clock.now(), rank ?? null);
  }

  async function deliverAll(delivered: Set<QueueEntry>) {
    let postponed: Error | null = null;
    for (const entry of entries.get().filter(({ refusal }) => refusal === null)) {
      if (!entries.get().includes(entry)) continue;
      try {
        await deliver(entry);
        delivered.add(entry);
      } catch (error) {
        if (isRefusal(error)) await setAside(entry, error);
        // It becomes true by waiting, and need not hold up the others.
        else if (failedWith(error, 'ends_in_future')) postponed = error;
        else throw error;
      }
    }
    if (postponed) throw postponed;
  }

  /** Rejects when something is left to try again. However long the backlog, the boards are fetched again once. */
  async function drain() {
    const delivered = new Set<QueueEntry>();
    try {
      await deliverAll(delivered);
    } finally {
      if (delivered.size > 0) onSent();
      await entries.update((current) => {
        const left = current.filter((entry) => !delivered.has(entry));
        return left.length === current.length ? current : left;
      });
    }
  }

  function setAside(entry: QueueEntry, error: unknown) {
    const refusal = entrySchema.shape.refusal.parse(error);
    return entries.update((current) => current.map((other) => (other === entry ? { ...entry, refusal } : other)));
  }

  return { entries, rebuild, drain };
}
