import { describe, expect, test } from 'vitest';
import { brake, cruise, launch, stop, tunnel } from '@/simulator/drives';
import { assessLegs, assessTrack, held, START, trackOf } from './testing/tracks';

const SEEDS = Array.from({ length: 25 }, (_, i) => i + 1);
const kindsIn = (points) => assessTrack(points).events.map(({ type }) => type);
/** Holds the first and last speed for 20 s. */
const amid = (speeds) => [...held(speeds[0], 20), ...speeds.slice(1, -1), ...held(speeds.at(-1), 20)];

describe('a real manoeuvre', () => {
  test.each([
    ['one sharp second down', [20, 15.5], ['harshBrake']],
    ['one sharp second up', [15, 19], ['harshAccel']],
    ['one sharp second after a speed repeated by chance', [20, 20.2, 20.1, 20.1, 15.6, 15.5], ['harshBrake']],
    ['a brake that straddles two fixes', [24, 21.8, 16.8, 16.3], ['harshBrake']],
    ['a long emergency stop', [30, 22, 14, 6, 0], ['harshBrake']],
    ['a brake that eases for a second', [30, 25, 20, 19.5, 14.5, 9.5], ['harshBrake']],
    ['a brake and then a launch', [20, 15, 10, 10.1, 14, 18], ['harshBrake', 'harshAccel']],
    ['two brakes some seconds apart', [30, 25, ...held(20, 8), 15, 10], ['harshBrake', 'harshBrake']],
    ['exactly 3.5 m/s² down', [20.1, 16.6, 13.1, 9.6], []],
    ['exactly 3 m/s² up', [5.3, 8.3, 11.3, 14.3], []],
    ['just over 3.5 m/s² down', [20, 16.49, 12.98], ['harshBrake']],
  ])('%s', (_, speeds, kinds) => {
    expect(kindsIn(trackOf(amid(speeds)))).toEqual(kinds);
  });

  test('is placed where it began, with its length and peak', () => {
    const points = trackOf(amid([20, 16, 11]));
    expect(assessTrack(points).events).toEqual([
      { type: 'harshBrake', t: START + 19_000, lat: points[19].lat, lon: 0, durationS: 2, magnitude: 5 },
    ]);
  });

  test('is still found when a fix in it has no speed', () => {
    expect(kindsIn(trackOf(amid([25, 20, null, 10]), amid([25, 20, 15, 10])))).toEqual(['harshBrake']);
  });

  test.each([
    [[9, 4.5, null], ['harshBrake']],
    [[8, 6, null], ['harshBrake']],
    [[9, 6, 3, null], []],
  ])('ending at a standstill that has no speed, %j is %j', (speeds, kinds) => {
    expect(kindsIn(trackOf(amid(speeds)))).toEqual(kinds);
  });
});

describe('receiver noise', () => {
  test.each([
    ['a spike up', [20, 27, 20]],
    ['a spike down', [20, 13, 20]],
    ['a spike over two fixes', [20, 15.5, 11, 20]],
    ['a dip that the positions deny', [20, ...held(15, 8), 20]],
    ['a false zero', [20, 0, 20]],
    ['a run of false zeros at town speed', [7, ...held(0, 8), 7]],
    ['a missing speed', [20, null, -1, 20]],
  ])('%s costs nothing', (_, speeds) => {
    const reported = amid(speeds);
    expect(assessTrack(trackOf(reported, held(speeds[0], reported.length)))).toMatchObject({ score: 100, events: [] });
  });

  test.each([
    ['its last fix with a speed', 20],
    ['the fix after that', 21],
  ])('a receiver that freezes at %s, as the car slows for a garage, costs nothing', (_, last) => {
    const points = trackOf(amid([10, 8, null]), amid([10, 8, 7]));
    expect(kindsIn(points.map((point, i) => (i > last ? { ...point, lat: points[last].lat } : point)))).toEqual([]);
  });

  test('a missing speed and then a gap, as the car slows to a crawl, cost nothing', () => {
    const points = trackOf(amid([9, 7.3, 5, null, 0.5, 0.2, 0.5, 1.8]), amid([9, 7.3, 5, 2, 0.5, 0.2, 0.5, 1.8]));
    const missing = points.findIndex(({ speedMps }) => speedMps === null);
    expect(kindsIn(points.toSpliced(missing + 1, 3))).toEqual([]);
  });

  test('a lone jump in ragged readings costs nothing', () => {
    expect(kindsIn(trackOf(amid([4, 5, 4.2, 5.1, 8.9, 9.6, 8.7, 9.5, 8.6])))).toEqual([]);
  });

  test('a receiver catching up with the car costs nothing', () => {
    expect(kindsIn(trackOf(amid([2, 5.6, 8.4, 10]), amid([2, 40, 20, 10])))).toEqual([]);
  });

  test.each([
    ['once', [5, 7, 9, 9, 13, 15, 17]],
    ['for four seconds', [10, ...held(10.2, 5), 15.2, 15.3]],
    ['at every other fix', [10, 10.2, 10.2, 14, 14, 14.1, 14.1, 14.2]],
  ])('a speed that is repeated %s while the car gains gently costs nothing', (_, speeds) => {
    expect(kindsIn(trackOf(amid(speeds)))).toEqual([]);
  });

  test('firm braking costs nothing when one fix is stamped early', () => {
    const points = trackOf(amid([20, 17, 14, 11, 8])).map((point, i) =>
      i === 21 ? { ...point, t: point.t - 200 } : point,
    );
    expect(kindsIn(points)).toEqual([]);
  });

  test('a receiver catching up costs nothing at a fix every two seconds either', () => {
    const points = trackOf(amid([2, 3.6, 6.3, 11.1, 11.5]), amid([2, 3.6, 26, 11.1, 11.5]));
    expect(kindsIn(points.filter((_, i) => i % 2 === 0))).toEqual([]);
  });

  test('a twin fix with another speed costs nothing', () => {
    const points = trackOf(held(20, 60)).flatMap((point) => [point, { ...point, t: point.t + 1, speedMps: 14 }]);
    expect(assessTrack(points)).toMatchObject({ score: 100, events: [] });
  });

  test.each([
    ['is estimated', { isEstimated: true }, []],
    ['is less accurate than 50 m', { accuracyM: 51 }, []],
    ['is accurate to exactly 50 m', { accuracyM: 50 }, ['harshBrake']],
  ])('a brake on a stretch that %s', (_, change, kinds) => {
    const points = trackOf(amid([25, 20, 15, 10])).map((point, i) =>
      i > 17 && i < 24 ? { ...point, ...change } : point,
    );
    expect(kindsIn(points)).toEqual(kinds);
  });
});

describe.each([1, 2])('with jitter and a fix every %i s', (everyS) => {
  const countsOf = (legs, jitter) =>
    SEEDS.map((seed) => {
      const { harshBrakes, harshAccels } = assessLegs([stop(5 + seed), ...legs], { seed, everyS, jitter });
      return [harshBrakes, harshAccels];
    });

  test.each([1, 3])('each manoeuvre is one event, at jitter %i', (jitter) => {
    const legs = [launch(4.2, 4), cruise(80, 60), brake(5, 3), cruise(50, 60), stop(20)];
    expect(countsOf(legs, jitter)).toEqual(SEEDS.map(() => [1, 1]));
  });

  test('firm driving, and a tunnel left at another speed, cost nothing', () => {
    const legs = [launch(2.4, 8), cruise(90, 90), tunnel(30, 30), cruise(70, 90), brake(2.9, 7), stop(20)];
    expect(countsOf(legs, 1)).toEqual(SEEDS.map(() => [0, 0]));
  });
});
