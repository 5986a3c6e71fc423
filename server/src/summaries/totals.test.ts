import { localDateAt, meanScore, weekAt, type TripSummary } from '@driving-tracker/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { streakAtWeekStart, streakOn, type StreakHistory } from '../streaks/streak';
import { DAY, HOUR, summaryOf, useWorld } from '../testing/world';

const world = useWorld();

const action = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      metres: fc.integer({ min: 500, max: 400_000 }),
      score: fc.option(fc.integer({ min: 0, max: 100 })),
      hoursLate: fc.oneof({ weight: 4, arbitrary: fc.constant(0) }, fc.nat(30 * 24)),
    }),
  },
  fc.record({ withdraw: fc.nat() }),
  fc.record({ isPremium: fc.boolean() }),
);
const steps = fc.array(fc.tuple(fc.nat(40), action), { minLength: 30, maxLength: 40 });

const total = (trips: TripSummary[], of: (trip: TripSummary) => number) =>
  trips.reduce((sum, trip) => sum + of(trip), 0);

it('keeps the totals and streak that a count from scratch gives, through late and withdrawn trips', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(-720, 0, 540, 840), steps, async (offsetMin, script) => {
      const driver = await world.signUp(undefined, offsetMin);
      await driver.succeed('PATCH', '/me', { utcOffsetMin: offsetMin });
      const dateOf = (moment: number) => localDateAt(moment, offsetMin);
      const trips: TripSummary[] = [];
      const premiumPeriods: StreakHistory['premiumPeriods'] = [];

      for (const [hoursOn, step] of script) {
        world.now += hoursOn * HOUR;
        if ('metres' in step) {
          const summary = summaryOf(step.metres, world.now - step.hoursLate * HOUR, offsetMin);
          trips.push(await driver.drive(step.metres, { ...summary, score: step.score }));
        } else if ('withdraw' in step) {
          const [trip] = trips.splice(step.withdraw % (trips.length || 1), 1);
          if (trip) await driver.succeed('DELETE', `/trips/summary/${trip.tripId}`);
        } else {
          await driver.succeed('PATCH', '/me', step);
          const running = premiumPeriods.find(({ last }) => last === null);
          if (running && !step.isPremium) running.last = dateOf(world.now);
          if (!running && step.isPremium) premiumPeriods.push({ first: dateOf(world.now), last: null });
        }

        const ends = trips.flatMap(({ endedAt, durationS }) =>
          [0, durationS].map((s) => Date.parse(endedAt) - s * 1000),
        );
        const history = { checkpoint: null, driveDates: [...new Set(ends.map(dateOf))].sort(), premiumPeriods };
        const streak = streakOn(dateOf(world.now), history);
        const lastWeekStreak = streakAtWeekStart(dateOf(world.now), history);
        expect(await driver.profile()).toMatchObject({ streak, lastWeekStreak });

        const week = trips.filter(({ weekId }) => weekId === weekAt(world.now, offsetMin));
        expect((await driver.friends()).me).toMatchObject({
          streak: streak.current,
          distanceM: total(week, (trip) => trip.distanceM),
          score: meanScore({
            scoredDistanceM: total(week, (trip) => (trip.score === null ? 0 : trip.distanceM)),
            scoreMetres: total(week, (trip) => trip.distanceM * (trip.score ?? 0)),
          }),
        });
      }
    }),
    { seed: 11, numRuns: 8, endOnFailure: true },
  );
});

it('reads a long streak from its checkpoint, and from the start when an old day is withdrawn', async () => {
  const driver = await world.signUp();
  const trips = [];
  for (let day = 0; day < 20; day++, world.now += DAY) trips.push(await driver.drive(5000));
  await driver.succeed('DELETE', `/trips/summary/${trips[3]?.tripId}`);
  expect((await driver.profile()).streak).toMatchObject({ current: 16, best: 16 });

  // A row removed behind the server's back goes unnoticed, which shows that old trips are not read.
  await world.db.query('DELETE FROM trip_summaries WHERE trip_id = $1', [trips[5]?.tripId]);
  expect((await driver.profile()).streak).toMatchObject({ current: 16, best: 16 });
});
