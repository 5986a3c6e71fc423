import { expect, test } from 'vitest';
import { createFormats } from './formats';

const english = createFormats('en', 'km');

test('distances follow the chosen unit', () => {
  expect(english.distance(8046)).toBe('8.0 km');
  expect(createFormats('en', 'mi').distance(8046)).toBe('5.0 mi');
});

test.each([
  [59.4, '59 s'],
  [59.6, '1 min'],
  [3599, '1 h 0 min'],
  [5400, '1 h 30 min'],
])('%d seconds read as %s', (seconds, expected) => {
  expect(english.duration(seconds)).toBe(expected);
});

test('a missing score is a dash and a zero is a zero', () => {
  expect([null, 0].map(english.score)).toEqual(['–', '0']);
});

test('an update is never in the future, even after the clock is set back', () => {
  expect(english.ago(0, 300_000)).toBe('5 minutes ago');
  expect(english.ago(300_000, 0)).toBe('1 second ago');
});

test('Japanese has its own dates and durations', () => {
  const japanese = createFormats('ja', 'km');
  expect([japanese.date('2027-01-06'), japanese.duration(600)]).toEqual(['1月6日', '10分']);
});
