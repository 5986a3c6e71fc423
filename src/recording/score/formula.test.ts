import fc from 'fast-check';
import { expect, test } from 'vitest';
import { breakDownScore, costEvents, costliestKind } from '.';

const SEEDED = { seed: 4, numRuns: 500 };
const CLEAN = { distanceM: 8000, harshBrakes: 0, harshAccels: 0, speedingS: 0 };
const anyFacts = fc.record({
  distanceM: fc.double({ min: 500, max: 2_500_000, noNaN: true }),
  harshBrakes: fc.nat(60),
  harshAccels: fc.nat(60),
  speedingS: fc.nat(5000),
});

test.each([
  [{}, 100],
  [{ harshBrakes: 2, harshAccels: 1 }, 89],
  [{ speedingS: 29 }, 100],
  [{ speedingS: 30 }, 99],
  [{ distanceM: 600, harshBrakes: 1 }, 96],
  [{ distanceM: 20_000, harshBrakes: 2, harshAccels: 1, speedingS: 90 }, 93],
  [{ distanceM: 300_000, harshBrakes: 1 }, 100],
  [{ harshBrakes: 30 }, 0],
])('%o scores %i', (facts, score) => {
  expect(breakDownScore({ ...CLEAN, ...facts }).score).toBe(score);
});

test('the score is a whole number from 0 to 100, and its lines add up to it', () => {
  fc.assert(
    fc.property(anyFacts, (facts) => {
      const { costs, allowance, belowZero, score } = breakDownScore(facts);
      const lines = [costs.harshBrake, costs.harshAccel, costs.speeding, allowance, belowZero, score];
      expect(lines.every((line) => Number.isInteger(line) && line >= 0)).toBe(true);
      expect(score).toBeLessThanOrEqual(100);
      expect(100 - costs.harshBrake - costs.harshAccel - costs.speeding + allowance + belowZero).toBe(score);
    }),
    SEEDED,
  );
});

test('one more event on the same distance never raises the score', () => {
  const anyKind = fc.constantFrom('harshBrakes', 'harshAccels', 'speedingS');
  fc.assert(
    fc.property(anyFacts, anyKind, fc.integer({ min: 1, max: 90 }), (facts, kind, more) => {
      const worse = { ...facts, [kind]: facts[kind] + more };
      expect(breakDownScore(worse).score).toBeLessThanOrEqual(breakDownScore(facts).score);
    }),
    SEEDED,
  );
});

test('the points on the events add up to the lines of the breakdown', () => {
  const anyEvent = fc.record({ type: fc.constantFrom('harshBrake', 'harshAccel', 'speeding'), durationS: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(anyEvent), (events) => {
      const costed = costEvents(events);
      const ofKind = (kind) => costed.filter(({ type }) => type === kind);
      const { costs } = breakDownScore({
        ...CLEAN,
        harshBrakes: ofKind('harshBrake').length,
        harshAccels: ofKind('harshAccel').length,
        speedingS: ofKind('speeding').reduce((sum, { durationS }) => sum + durationS, 0),
      });
      for (const [kind, cost] of Object.entries(costs)) {
        expect(ofKind(kind).reduce((sum, { points }) => sum + points, 0)).toBe(cost);
      }
    }),
    SEEDED,
  );
});

test('what cost most is judged by points, not by count', () => {
  expect(costliestKind(breakDownScore({ ...CLEAN, harshBrakes: 4, harshAccels: 5 }))).toBe('harshBrake');
  expect(costliestKind(breakDownScore({ ...CLEAN, harshBrakes: 1, speedingS: 150 }))).toBe('speeding');
  expect(costliestKind(breakDownScore({ ...CLEAN, speedingS: 20 }))).toBeNull();
});
