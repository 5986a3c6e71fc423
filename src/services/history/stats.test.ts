import { offsetOfStamp } from '@driving-tracker/contract';
import { expect, it } from 'vitest';
import type { FinishedTrip } from '@/types/trip';
import { prepareDatabase } from '../database/database';
import { openMemoryDatabase } from '../database/memoryDatabase';
import { addTrip } from '../trips/testing/addTrip';
import { readStats, type StatsPeriod } from './stats';

async function statsOf(period: StatsPeriod, drives: Record<string, Partial<FinishedTrip>>) {
  const database = await prepareDatabase(await openMemoryDatabase());
  for (const [stamp, trip] of Object.entries(drives)) {
    await addTrip(database, { ...trip, endedAt: Date.parse(stamp), utcOffsetMin: offsetOfStamp(stamp) });
  }
  return readStats(database, period, '2027-01-06');
}

it('weights the score by distance, and leaves unscored drives out of the rates', async () => {
  const { periods } = await statsOf('week', {
    '2027-01-04T09:00Z': { distanceM: 30_000, score: 100, harshAccels: 1 },
    '2027-01-05T09:00Z': { distanceM: 10_000, score: 60, harshBrakes: 4, speedingS: 80 },
    '2027-01-05T12:00Z': { distanceM: 60_000, score: null },
    '2027-01-06T09:00Z': { distanceM: 99_000, score: 0, harshBrakes: 50, isPassenger: true },
  });
  expect(periods.at(-1)).toEqual({
    start: '2027-01-04',
    drives: 3,
    distanceM: 100_000,
    score: 90,
    brakesPerM: 4 / 40_000,
    accelsPerM: 1 / 40_000,
    speedingSPerM: 80 / 40_000,
  });
  expect(periods.at(-2)).toMatchObject({ drives: 0, distanceM: 0, score: null, brakesPerM: null });
});

it('places each drive in the week of its own clock', async () => {
  const { periods, drivesByBand } = await statsOf('week', {
    '2026-11-29T23:59-08:00': {},
    '2026-11-30T00:05+14:00': {},
    '2027-01-03T23:30-08:00': {},
    '2027-01-04T08:10+09:00': {},
  });
  expect(periods.map(({ start, drives }) => [start, drives])).toEqual([
    ['2026-11-30', 1],
    ['2026-12-07', 0],
    ['2026-12-14', 0],
    ['2026-12-21', 0],
    ['2026-12-28', 1],
    ['2027-01-04', 1],
  ]);
  expect(drivesByBand).toEqual([0, 0, 1, 0, 0, 2]);
});

it('counts six calendar months across a new year', async () => {
  const { periods } = await statsOf('month', {
    '2026-07-31T23:00Z': {},
    '2026-08-01T01:00Z': {},
    '2026-12-31T23:00-05:00': {},
    '2027-01-01T01:00+09:00': {},
  });
  expect(periods[0]?.start).toBe('2026-08-01');
  expect(periods.map(({ drives }) => drives)).toEqual([1, 0, 0, 0, 1, 1]);
});
