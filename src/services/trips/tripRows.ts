import type { DriveEvent, FinishedTrip } from '@/types/trip';
import type { Queries, SqlValue } from '../database/types';

type TripRow = Omit<FinishedTrip, 'isPassenger' | 'isNew'> & { isPassenger: number; isNew: number };

const COLUMNS = {
  id: 'id',
  state: 'state',
  source: 'source',
  startedAt: 'started_at',
  endedAt: 'ended_at',
  utcOffsetMin: 'utc_offset_min',
  weekId: 'week_id',
  distanceM: 'distance_m',
  estimatedM: 'estimated_m',
  durationS: 'duration_s',
  score: 'score',
  harshBrakes: 'harsh_brakes',
  harshAccels: 'harsh_accels',
  speedingS: 'speeding_s',
  isPassenger: 'is_passenger',
  isNew: 'is_new',
  syncedAt: 'synced_at',
  rankBefore: 'rank_before',
  rankAfter: 'rank_after',
} satisfies Record<keyof FinishedTrip, string>;

const FIELDS = Object.keys(COLUMNS) as (keyof FinishedTrip)[];
const SELECTED = FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join(', ');

/** `clauses` carries on from a WHERE that picks finished trips. */
export async function selectTrips(queries: Queries, clauses: string, params: SqlValue[]): Promise<FinishedTrip[]> {
  const rows = await queries.all<TripRow>(`SELECT ${SELECTED} FROM trips WHERE state = 'done' ${clauses}`, params);
  return rows.map((row) => ({ ...row, isPassenger: row.isPassenger === 1, isNew: row.isNew === 1 }));
}

export async function insertTrip(queries: Queries, trip: FinishedTrip, events: DriveEvent[]) {
  await queries.run(
    `INSERT INTO trips (${Object.values(COLUMNS).join(', ')}) VALUES (${FIELDS.map(() => '?').join(', ')})`,
    FIELDS.map((field) => trip[field]).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
  await queries.run(
    `INSERT INTO drive_events
     SELECT ?, value ->> 'type', value ->> 't', value ->> 'lat', value ->> 'lon', value ->> 'durationS', value ->> 'magnitude'
     FROM json_each(?)`,
    [trip.id, JSON.stringify(events)],
  );
}

export function selectEvents(queries: Queries, tripId: string): Promise<DriveEvent[]> {
  return queries.all<DriveEvent>(
    'SELECT type, t, lat, lon, duration_s AS durationS, magnitude FROM drive_events WHERE trip_id = ? ORDER BY t',
    [tripId],
  );
}
