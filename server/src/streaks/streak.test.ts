import { shiftDate } from '@driving-tracker/contract';
import { expect, it } from 'vitest';
import { DAY, useWorld } from '../testing/world';
import { streakOn } from './streak';

const world = useWorld();
const dayOf = (index: number) => shiftDate('2027-01-04', index);

/** One letter a day from Monday of 2027-W01, ending today: D for a drive, a dot for none. */
function streakAfter(days: string, premium?: [first: number, last?: number]) {
  return streakOn(dayOf(days.length - 1), {
    checkpoint: null,
    driveDates: [...days].flatMap((day, index) => (day === 'D' ? [dayOf(index)] : [])),
    premiumPeriods: premium ? [{ first: dayOf(premium[0]), last: premium[1] ? dayOf(premium[1]) : null }] : [],
  });
}

it.each([
  ['.', 0, 0],
  ['DDD', 3, 3],
  ['DDD.', 3, 3],
  ['DDD..', 0, 3],
  ['DDD.D', 1, 3],
])('counts %s on the free tier', (days, current, best) => {
  expect(streakAfter(days)).toMatchObject({ current, best, freezeAvailable: false, freezeUsedWeek: null });
});

it.each([
  ['DD.', 2, true, null],
  ['DD..', 2, false, '2027-W01'],
  ['DD.D', 3, false, '2027-W01'],
  ['DD...', 0, false, '2027-W01'],
  ['D.D.D', 1, false, '2027-W01'],
  ['...D', 1, true, null],
  ['DDDDDD..', 6, true, '2027-W01'],
  ['DDDDDD..D', 7, false, '2027-W02'],
  ['D..........D', 1, true, '2027-W01'],
])('counts %s with premium', (days, current, freezeAvailable, freezeUsedWeek) => {
  expect(streakAfter(days, [0])).toMatchObject({ current, freezeAvailable, freezeUsedWeek });
});

it('needs premium on the missed day itself', () => {
  expect(streakAfter('DD.D', [3]).current).toBe(1);
  expect(streakAfter('DD.D', [0, 1]).current).toBe(1);
  expect(streakAfter('DD.D', [0, 2])).toMatchObject({ current: 3, freezeAvailable: false });
});

it('freezes a 6-day streak, for friends too, and gives the freeze back to a late summary', async () => {
  world.setTime('2026-12-30T12:00:00Z');
  const [driver, friend] = await world.signUpFriends();
  await driver.succeed('PATCH', '/me', { isPremium: true });
  for (let day = 0; day < 6; day++, world.now += DAY) await driver.drive(5000);
  world.now += DAY;
  expect((await driver.profile()).streak).toMatchObject({
    current: 6,
    freezeAvailable: false,
    freezeUsedWeek: '2027-W01',
  });
  expect((await friend.friends()).friends).toMatchObject([{ streak: 6 }]);

  await driver.drive(5000, { endedAt: '2027-01-05T12:00:00Z' });
  expect((await driver.profile()).streak).toMatchObject({ current: 7, freezeAvailable: true, freezeUsedWeek: null });
});

it('shows friends no frozen streak once premium has lapsed', async () => {
  const [driver, friend] = await world.signUpFriends();
  await driver.succeed('PATCH', '/me', { isPremium: true });
  await driver.drive(5000);
  await driver.succeed('PATCH', '/me', { isPremium: false });
  world.now += 2 * DAY;
  expect((await friend.friends()).friends).toMatchObject([{ streak: 0 }]);
});
