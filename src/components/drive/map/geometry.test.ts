import { expect, test } from 'vitest';
import { frameOf, pathOf, project, roundDown, stretchesOf } from './geometry';

const at = (seconds, lat, lon, isEstimated = false) => ({ t: seconds * 1000, lat, lon, isEstimated });

test('estimated and measured stretches meet at a shared point', () => {
  const route = [at(0, 0, 0), at(1, 1, 0, true), at(2, 2, 0), at(3, 3, 0)];
  expect(stretchesOf(route)).toEqual([
    { isEstimated: true, points: route.slice(0, 2) },
    { isEstimated: false, points: route.slice(1) },
  ]);
});

test('a route over the date line is framed the short way round', () => {
  const route = [at(0, -16.8, 179.98), at(1, -16.8, -179.96)];
  const frame = frameOf({ route, focus: null });
  expect(frame.lonSpan).toBeCloseTo(0.06);
  expect(route.map(project(frame, 364, 200).place).map(({ x }) => Math.round(x))).toEqual([32, 332]);
});

test('a square on the ground is drawn square far from the equator', () => {
  const route = [at(0, 60, 10), at(1, 60.01, 10.02)];
  const [a, b] = route.map(project(frameOf({ route, focus: null }), 400, 200).place);
  expect(b.x - a.x).toBeCloseTo(a.y - b.y, 1);
});

test('a single point is drawn in the middle', () => {
  const route = [at(0, 48, 11)];
  expect(project(frameOf({ route, focus: null }), 300, 200).place(route[0])).toEqual({ x: 150, y: 100 });
});

test('an event between two points of a thinned route still has a length', () => {
  const event = { ...at(10, 1, 0), type: 'speeding', durationS: 10 };
  expect(pathOf(event, [at(0, 0, 0), at(30, 3, 0)]).map(({ lat }) => lat)).toEqual([1, 2]);
});

test('the scale is a round length', () => {
  expect([0.13, 0.3, 1, 7.7, 240].map(roundDown)).toEqual([0.1, 0.2, 1, 5, 200]);
});
