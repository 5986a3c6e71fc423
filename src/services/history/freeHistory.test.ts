import fc from 'fast-check';
import { expect, it } from 'vitest';
import { freeHistoryStart, todayOn } from './freeHistory';

it('spans today and exactly six dates before, in any zone', () => {
  const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  const property = fc.property(instants, fc.integer({ min: -720, max: 840 }), (now, offset) => {
    const clock = { now: () => now, utcOffsetMin: () => offset };
    const daysBack = (at: number) => (Date.parse(todayOn(clock, now)) - Date.parse(todayOn(clock, at))) / 86_400_000;
    const start = freeHistoryStart(clock, now);
    expect([daysBack(start), daysBack(start - 1)]).toEqual([6, 7]);
  });
  fc.assert(property, { seed: 7 });
});

it('begins at midnight although the clocks have changed since', () => {
  const now = Date.parse('2027-03-30T12:00+02:00');
  const berlin = { now: () => now, utcOffsetMin: (at: number) => (at < Date.parse('2027-03-28T01:00Z') ? 60 : 120) };
  expect(freeHistoryStart(berlin, now)).toBe(Date.parse('2027-03-24T00:00+01:00'));
});
