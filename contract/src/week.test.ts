import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { localDateAt, offsetOfStamp, shiftDate, stampWithOffset } from './week';

const SEEDED = { seed: 53, numRuns: 300 };
const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
const offsets = fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15);

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])('weeks, on a machine in %s', (machineZone) => {
  // Loaded afresh, so that nothing worked out in another zone is remembered.
  let week: typeof import('./week');
  beforeEach(async () => {
    vi.stubEnv('TZ', machineZone).resetModules();
    week = await import('./week');
  });
  afterEach(() => void vi.unstubAllEnvs());

  it.each([
    ['2026-12-28', '2026-W53'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-04', '2027-W01'],
    ['2024-12-30', '2025-W01'],
  ])('puts %s in %s', (date, weekId) => expect(week.weekOfDate(date)).toBe(weekId));

  it('steps over a 53rd week and a leap day', () => {
    expect([-2, -1, 1].map((weeks) => week.shiftWeek('2027-W01', weeks))).toEqual(['2026-W52', '2026-W53', '2027-W02']);
    expect(week.mondayOf('2025-W01')).toBe('2024-12-30');
    expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
  });

  it("closes at the driver's own Monday 00:00", () => {
    expect(week.weekClosesAt('2026-W53', 14 * 60)).toBe(Date.parse('2027-01-04T00:00:00+14:00'));
    expect(week.weekClosesAt('2026-W53', -11 * 60)).toBe(Date.parse('2027-01-04T00:00:00-11:00'));
  });

  it('starts the next week exactly at the close', () => {
    fc.assert(
      fc.property(instants, offsets, (instant, offset) => {
        const weekId = week.weekAt(instant, offset);
        const close = week.weekClosesAt(weekId, offset);
        expect([week.weekAt(close - 1, offset), week.weekAt(close, offset)]).toEqual([
          weekId,
          week.shiftWeek(weekId, 1),
        ]);
      }),
      SEEDED,
    );
  });

  it.each([
    ['Asia/Tokyo', 540],
    ['Pacific/Honolulu', -600],
    ['Asia/Kathmandu', 345],
  ])('agrees with the zone database for %s', (zone, offset) => {
    fc.assert(
      fc.property(instants, (instant) => {
        expect(week.weekAt(instant, offset)).toBe(format(instant, "RRRR-'W'II", { in: tz(zone) }));
      }),
      SEEDED,
    );
  });
});

describe('stamps', () => {
  it('keep the instant, the offset and the local date', () => {
    fc.assert(
      fc.property(instants, offsets, (instant, offset) => {
        const stamp = stampWithOffset(instant, offset);
        expect([Date.parse(stamp), offsetOfStamp(stamp)]).toEqual([instant, offset]);
        expect(stamp.slice(0, 10)).toBe(localDateAt(instant, offset));
      }),
      SEEDED,
    );
  });

  it('read Z as UTC', () => expect(offsetOfStamp('2027-01-06T12:00:00Z')).toBe(0));
});
