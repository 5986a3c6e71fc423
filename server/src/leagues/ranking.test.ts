import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rankAmong, rankGroup } from './ranking';

const groupOf = (distances: number[]) =>
  distances.map((distanceM, index) => ({ userId: `u${index}`, distanceM, reachedAt: index }));
const zones = (distances: number[], tier: number) =>
  rankGroup(groupOf(distances), tier)
    .map(({ zone }) => ({ promote: '+', stay: '.', demote: '-' })[zone])
    .join('');

it.each([
  [1, 3, '+'],
  [1, 6, '.'],
  [7, 3, '+++++--'],
  [7, 6, '.....--'],
  [11, 1, '+++++......'],
  [30, 3, `+++++${'.'.repeat(20)}-----`],
])('marks the zones of a group of %i in tier %i', (size, tier, expected) => {
  expect(zones(Array<number>(size).fill(1000), tier)).toBe(expected);
});

it('neither promotes nor demotes a seat at 0 km', () => {
  expect(zones([900, 0, 0, 0, 0, 0, 0], 3)).toBe('+......');
});

it('compares whole metres, and then who got there first', () => {
  const order = rankGroup(groupOf([1000.1, 1000.4, 1001]), 1).map(({ member }) => member.userId);
  expect(order).toEqual(['u2', 'u0', 'u1']);
});

it('gives one order however the members arrive', () => {
  const totals = fc.record({ distanceM: fc.nat(3), reachedAt: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(totals, { maxLength: 30 }), (rows) => {
      const members = rows.map((row, index) => ({ ...row, userId: `u${index}` }));
      for (const { member, rank } of rankGroup(members.toReversed(), 2)) expect(rankAmong(members, member)).toBe(rank);
    }),
    { seed: 30 },
  );
});
