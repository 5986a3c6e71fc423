import { expect, it } from 'vitest';
import { createEmitter } from '@/utils/observable';
import { prepareDatabase } from '../database/database';
import { openMemoryDatabase } from '../database/memoryDatabase';
import { addTrip } from '../trips/testing/addTrip';
import { createTripStore } from '../trips/tripStore';
import { refreshWeeklyRecap } from './weeklyRecaps';

it('keeps what the server told, while its totals follow the trips', async () => {
  const database = await prepareDatabase(await openMemoryDatabase());
  const trips = createTripStore(database, createEmitter());
  const refresh = (told?: { streak: number; rank: number }) =>
    refreshWeeklyRecap({ database, trips }, '2026-W53', told);
  const long = await addTrip(database, { endedAt: Date.parse('2026-12-29T10:00Z'), distanceM: 30_000, score: 100 });
  const short = await addTrip(database, { endedAt: Date.parse('2027-01-03T10:00Z'), distanceM: 10_000, score: 60 });

  expect(await refresh()).toEqual({ weekId: '2026-W53', distanceM: 40_000, avgScore: 90, streak: null, rank: null });
  await refresh({ streak: 0, rank: 4 });
  await trips.setPassenger(long.id, true);
  expect(await refresh()).toMatchObject({ distanceM: 10_000, avgScore: 60, streak: 0, rank: 4 });

  await trips.remove(short.id);
  expect(await refresh()).toBeNull();
  expect(await database.all('SELECT * FROM weekly_recaps', [])).toEqual([]);
});
