import { errorCodeSchema, stampWithOffset, type TripSummary } from '@driving-tracker/contract';
import { z } from 'zod';
import type { FinishedTrip } from '@/types/trip';
import { failedWith, isRefusal } from '../api/ApiError';
import type { Api } from '../api/types';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';
import type { TripStore } from '../trips/types';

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
  onSent: () => void;
}

/** The trip store says what is owed. The queue adds the order, and what was refused. */
export async function openSummaryQueue({ device, trips, api, onSent }: Parts) {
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

  async function deliver({ tripId, intent }: QueueEntry) {
    if (intent === 'removed') {
      await api.withdrawSummary(tripId);
      return trips.forgetRemoved(tripId);
    }
    const trip = await trips.get(tripId);
    // Changed while it waited: the next rebuild queues the new intent.
    if (!trip || intentOf(trip) !== intent) return;
    if (trip.isPassenger) await api.withdrawSummary(tripId);
    const rank = trip.isPassenger ? null : await api.sendSummary(summarise(trip));
    await trips.markSynced(trip, device.clock.now(), rank);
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
