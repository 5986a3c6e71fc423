import { randomUUID } from 'node:crypto';
import { weekAt } from '@driving-tracker/contract';
import type { DriveEvent, FinishedTrip, TrackPoint } from '@/types/trip';
import type { Database } from '../../database/types';
import { insertPoints } from '../pointRows';
import { insertTrip } from '../tripRows';

type Given = Partial<FinishedTrip> & { endedAt: number; points?: TrackPoint[]; events?: DriveEvent[] };

/** Stores a finished trip without driving it. The store's listeners are not told. */
export async function addTrip(database: Database, { points = [], events = [], ...given }: Given) {
  const { endedAt, durationS = 600, utcOffsetMin = 0 } = given;
  const trip: FinishedTrip = {
    id: randomUUID(),
    state: 'done',
    source: 'manual',
    startedAt: endedAt - durationS * 1000,
    durationS,
    utcOffsetMin,
    weekId: weekAt(endedAt, utcOffsetMin),
    distanceM: 8000,
    estimatedM: 0,
    score: 100,
    harshBrakes: 0,
    harshAccels: 0,
    speedingS: 0,
    isPassenger: false,
    isNew: false,
    syncedAt: null,
    rankBefore: null,
    rankAfter: null,
    ...given,
  };
  await database.transaction(async (queries) => {
    await insertTrip(queries, trip, events);
    await insertPoints(queries, trip.id, points);
  });
  return trip;
}
