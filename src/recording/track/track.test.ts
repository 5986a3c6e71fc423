import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDrive, cruise, stop, tunnel } from '@/simulator/drives';
import type { Fix } from '@/types/sensing';
import { metresBetween } from '../geo';
import { extendTrack, NEW_TRACK, trackDistanceM } from './track';

const measure = (fixes: Fix[]) =>
  trackDistanceM(fixes.reduce((track, fix) => extendTrack(track, fix).track, NEW_TRACK));
const legs = [cruise(50, 120), stop(200), cruise(90, 60), tunnel(90, 10), cruise(90, 60), stop(25)];
const { fixes, distanceM } = buildDrive({ startAt: 0, legs, jitter: 3 });
const astray = (fix: Fix): Fix => ({ ...fix, lat: fix.lat + 0.03 });
const frozen = (given: Partial<Fix>) =>
  fixes.map((fix, i) => (i > 60 && i < 90 ? { ...fixes[60]!, t: fix.t, ...given } : fix));

it.each<[string, Fix[]]>([
  ['jitter', fixes],
  ['no reported speed', fixes.map((fix) => ({ ...fix, speedMps: null }))],
  ['a speed that is always zero', fixes.map((fix) => ({ ...fix, speedMps: 0 }))],
  ['a stale first fix', fixes.map((fix, i) => (i === 0 ? astray(fix) : fix))],
  ['a stray last fix', fixes.map((fix) => (fix === fixes.at(-1) ? astray(fix) : fix))],
  ['twenty seconds somewhere else', fixes.map((fix, i) => (i >= 50 && i < 70 ? astray(fix) : fix))],
  ['a jump on leaving a long stop', fixes.map((fix, i) => (i >= 323 && i < 343 ? astray(fix) : fix))],
  ['a receiver that repeats its last fix through a tunnel', frozen({})],
  ['one that repeats it with no speed', frozen({ speedMps: null })],
  ['twin fixes', fixes.flatMap((fix) => [fix, { ...fix, t: fix.t + 1, lat: fix.lat + 0.0003 }])],
  ['a fix every ten seconds', fixes.filter((_, i) => i % 10 === 0)],
  [
    'a receiver that falls back to an occasional position',
    fixes.flatMap((fix, i) => (i < 420 ? [fix] : i % 12 === 0 ? [{ ...fix, speedMps: null }] : [])),
  ],
])('measures a drive within 2 per cent despite %s', (_, given) => {
  expect(Math.abs(measure(given) / distanceM - 1)).toBeLessThan(0.02);
});

it('gives a parked phone next to nothing', () => {
  expect(measure(buildDrive({ startAt: 0, legs: [stop(1800)], jitter: 5 }).fixes)).toBeLessThan(30);
});

it('is not moved by lone stray fixes, wherever they fall', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(fixes.length - 1), { maxLength: 10 }), (strays) => {
      const spoiled = fixes.map((fix, i) => (strays.includes(i) ? astray(fix) : fix));
      expect(Math.abs(measure(spoiled) / measure(fixes) - 1)).toBeLessThan(0.005);
    }),
    { seed: 3, numRuns: 50 },
  );
});

it('measures the short way across the date line', () => {
  expect(metresBetween({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222.4, 1);
});
