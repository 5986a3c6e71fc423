import { describe, expect, test } from 'vitest';
import { cruise } from '@/simulator/drives';
import { assessLegs, assessTrack, held, trackOf } from './testing/tracks';

describe.each([1, 2])('with a fix every %i s', (everyS) => {
  test.each([
    ['a steady 125 km/h', [cruise(125, 900)]],
    ['town and then a motorway', [cruise(45, 720), cruise(115, 900)]],
    ['a main road and then a motorway', [cruise(70, 720), cruise(115, 900)]],
    ['a motorway, a queue and the motorway again', [cruise(110, 600), cruise(20, 500), cruise(110, 200)]],
    ['a surge before there is a cruise speed', [cruise(70, 120), cruise(110, 60), cruise(70, 120)]],
    ['12% over the cruise speed', [cruise(90, 720), cruise(100.8, 100), cruise(90, 120)]],
  ])('%s is not speeding', (_, legs) => {
    expect(assessLegs(legs, { everyS })).toMatchObject({ score: 100, speedingS: 0 });
  });

  test.each([
    ['a surge above the cruise speed', [cruise(85, 720), cruise(115, 120), cruise(85, 300)], 120],
    ['a surge that ends the drive', [cruise(85, 720), cruise(115, 100)], 97],
    ['time over 130 km/h from the start', [cruise(120, 60), cruise(140, 90), cruise(120, 60)], 90],
    ['cruising over 130 km/h', [cruise(128, 60), cruise(145, 1200)], 1200],
    ['time over both limits, counted once', [cruise(110, 720), cruise(145, 60), cruise(110, 60)], 60],
  ])('%s is one stretch of speeding', (_, legs, seconds) => {
    const { events, speedingS } = assessLegs(legs, { everyS });
    expect(events.map(({ type }) => type)).toEqual(['speeding']);
    expect(Math.abs(speedingS - seconds)).toBeLessThanOrEqual(4);
  });
});

test('exactly 130 km/h is not over it', () => {
  expect(assessTrack(trackOf(held(130 / 3.6, 200))).speedingS).toBe(0);
});

test('short stretches are summed before whole blocks are charged', () => {
  const stretch = [...held(35.5, 30), ...held(36.5, 21)];
  const { events, speedingS, score } = assessTrack(trackOf([...stretch, ...stretch]));
  expect([events.length, speedingS, score]).toEqual([2, 40, 99]);
});

test('wild single readings add no time', () => {
  const speeds = held(34, 200).map((speed, i) => (i % 3 ? speed : 45));
  expect(assessTrack(trackOf(speeds, held(34, 200))).speedingS).toBe(0);
});

test('a tunnel is not charged, even between two stretches of speeding', () => {
  const points = trackOf(held(40, 162)).filter((_, i) => i <= 50 || i > 110);
  expect(assessTrack(points).speedingS).toBe(100);
});
