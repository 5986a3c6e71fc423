import { expect, test } from 'vitest';
import { stopwatch } from './stopwatch';

test.each([
  [-5000, '0:00'],
  [59_999, '0:59'],
  [247_000, '4:07'],
  [3_599_000, '59:59'],
  [3_847_000, '1:04:07'],
])('%i ms reads %s', (ms, text) => expect(stopwatch(ms)).toBe(text));
