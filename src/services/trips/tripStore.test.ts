import { beforeEach, expect, it } from 'vitest';
import { createEmitter } from '@/utils/observable';
import { prepareDatabase } from '../database/database';
import { openMemoryDatabase } from '../database/memoryDatabase';
import type { Database } from '../database/types';
import { addTrip } from './testing/addTrip';
import { createTripStore } from './tripStore';
import type { TripStore } from './types';

const NOW = Date.UTC(2027, 0, 6);
const point = (t: number, isEstimated = false) => ({ t, lat: 1, lon: 2, speedMps: 9, accuracyM: null, isEstimated });
const brake = { type: 'harshBrake', t: 5, lat: 1, lon: 2, durationS: 2, magnitude: 4.5 } as const;

let database: Database;
let trips: TripStore;
beforeEach(async () => {
  database = await prepareDatabase(await openMemoryDatabase());
  trips = createTripStore(database, createEmitter());
});

it('pages newest first without skipping trips that ended together', async () => {
  for (const id of ['a', 'b', 'c']) await addTrip(database, { id, endedAt: NOW });
  await addTrip(database, { id: 'old', endedAt: NOW - 1 });
  const page = await trips.list({ limit: 2 });
  expect(page).toMatchObject([{ id: 'c' }, { id: 'b' }]);
  expect(await trips.list({ after: page[1], limit: 9 })).toMatchObject([{ id: 'a' }, { id: 'old' }]);
  expect(await trips.list({ since: NOW, limit: 9 })).toHaveLength(3);
  expect([await trips.hasTripsBefore(NOW), await trips.hasTripsBefore(NOW - 1)]).toEqual([true, false]);
});

it("weighs a week's score by distance, without passenger or unscored trips", async () => {
  await addTrip(database, { endedAt: NOW, distanceM: 30_000, score: 80 });
  await addTrip(database, { endedAt: NOW, distanceM: 10_000, score: 100 });
  await addTrip(database, { endedAt: NOW, distanceM: 5000, score: null });
  await addTrip(database, { endedAt: NOW, score: 0, isPassenger: true });
  expect(await trips.weekTotals('2027-W01')).toEqual({ trips: 3, distanceM: 45_000, score: 85 });
  expect(await trips.weekTotals('2027-W02')).toEqual({ trips: 0, distanceM: 0, score: null });
});

it.each([1979, 3959, 36_000])('thins %i points to a route that keeps its ends and its gap', async (length) => {
  const points = Array.from({ length }, (_, t) => point(t, t === 1000));
  const route = await trips.route((await addTrip(database, { endedAt: NOW, points })).id);
  expect(route.length).toBeLessThanOrEqual(2000);
  expect(route.length).toBeGreaterThan(1800);
  expect([route[0], route.at(-1)?.t]).toEqual([{ t: 0, lat: 1, lon: 2, isEstimated: false }, length - 1]);
  expect(route.filter(({ isEstimated }) => isEstimated)).toHaveLength(1);
});

it('stays unsynced when the passenger mark changed while a summary was on its way', async () => {
  const sent = await addTrip(database, { endedAt: NOW });
  await trips.setPassenger(sent.id, true);
  await trips.markSynced(sent, NOW, null);
  expect((await trips.unsynced()).trips).toEqual([{ ...sent, isPassenger: true }]);
  await trips.markSynced({ ...sent, isPassenger: true }, NOW, { rankBefore: 4, rankAfter: 2 });
  expect(await trips.get(sent.id)).toMatchObject({ syncedAt: NOW, rankBefore: 4, rankAfter: 2 });
});

it('removes points and events with a trip, and keeps its id until the server is told', async () => {
  const { id } = await addTrip(database, { endedAt: NOW, points: [point(1)], events: [brake] });
  expect(await trips.events(id)).toEqual([brake]);
  await trips.remove(id);
  expect([await trips.get(id), await trips.route(id), await trips.events(id)]).toEqual([null, [], []]);
  expect(await trips.unsynced()).toEqual({ trips: [], removedIds: [id] });
  await trips.forgetRemoved(id);
  expect((await trips.unsynced()).removedIds).toEqual([]);
});

it('never offers a detached trip to a new account', async () => {
  const [kept, removed] = [await addTrip(database, { endedAt: NOW }), await addTrip(database, { endedAt: NOW })];
  await trips.detachFromAccount();
  await trips.setPassenger(kept.id, false);
  await trips.remove(removed.id);
  expect(await trips.unsynced()).toEqual({ trips: [], removedIds: [] });
});

it('erases every table, and keeps the schema', async () => {
  const readSchema = () => database.all('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
  const schema = await readSchema();
  await addTrip(database, { endedAt: NOW, points: [point(1)], events: [brake] });
  await database.run("INSERT INTO weekly_recaps (week_id, distance_m) VALUES ('2027-W01', 1)", []);
  await trips.erase();
  expect(await readSchema()).toEqual(schema);
  for (const table of ['trips', 'track_points', 'drive_events', 'weekly_recaps']) {
    expect(await database.all(`SELECT * FROM ${table}`, [])).toEqual([]);
  }
});
