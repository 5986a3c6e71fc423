import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brake, buildDrive, cruise, launch, SAMPLE_LEGS, stop, tunnel } from '@/simulator/drives';
import { breakDownScore } from '.';
import { deliverBatch, startedRig } from './testing/feedRig';
import { assessLegs, assessTrack, held, START, trackOf } from './testing/tracks';

const UNSCORED = { score: null, events: [], harshBrakes: 0, harshAccels: 0, speedingS: 0 };

test.each([
  ['no fix has a speed', trackOf(held(null, 300), held(15, 300))],
  ['the phone reports every unknown speed as 0', trackOf(held(0, 300), held(15, 300))],
  ['fixes are too far apart to show a manoeuvre', trackOf(held(15, 300)).filter((_, i) => i % 10 === 0)],
  ['every fix is inaccurate', trackOf(held(15, 300)).map((point) => ({ ...point, accuracyM: 80 }))],
  ['nearly all of it is estimated', trackOf(held(15, 300)).map((point, i) => ({ ...point, isEstimated: i < 250 }))],
])('there is no score when %s', (_, points) => {
  expect(assessTrack(points)).toEqual(UNSCORED);
});

test.each([
  [1, 96],
  [2, 96],
  [3, null],
])('with a fix every %i s, a drive with one hard brake scores %s', (everyS, score) => {
  expect(assessLegs([cruise(70, 200), brake(5, 2), cruise(34, 100)], { everyS }).score).toBe(score);
});

test('a tunnel leaves a drive its score, unless it is most of the drive', () => {
  expect(assessLegs([cruise(60, 200), tunnel(60, 200), cruise(60, 200)]).score).toBe(100);
  expect(assessLegs(SAMPLE_LEGS.poorSignal)).toEqual(UNSCORED);
});

test('any readings at all give no score or a whole one that its events explain', () => {
  const anySpeed = fc.option(fc.double({ min: -1, max: 90, noNaN: true }));
  fc.assert(
    fc.property(fc.array(anySpeed, { minLength: 1, maxLength: 200, size: 'max' }), (speeds) => {
      const { score, events, harshBrakes, harshAccels } = assessTrack(trackOf(speeds));
      expect(score === null || (Number.isInteger(score) && score >= 0 && score <= 100)).toBe(true);
      expect(events.filter(({ type }) => type !== 'speeding')).toHaveLength(harshBrakes + harshAccels);
      expect(events.map(({ t }) => t)).toEqual(events.map(({ t }) => t).sort((a, b) => a - b));
    }),
    { seed: 4 },
  );
});

/** Records through the real runner and its database. */
async function record(fixes, { batchSize, copies = 1, restartAt = -1 }) {
  const rig = await startedRig(START);
  for (let i = 0; i < fixes.length; i += batchSize) {
    const batch = fixes.slice(i, i + batchSize);
    for (let copy = 0; copy < copies; copy += 1) await deliverBatch(rig, batch);
    if (restartAt >= i && restartAt < i + batchSize) await rig.kill(rig.phone.clock.now());
  }
  await rig.phone.command('stop', 'manual');
  const { trips } = rig.app();
  const [trip] = await trips.list({ limit: 1 });
  return { score: trip.score, breakdown: breakDownScore(trip), events: await trips.events(trip.id) };
}

test.each([2, 3, 4, 5, 10])('%i fixes a second give the events of one a second', async (rate) => {
  const { fixes } = buildDrive({
    startAt: START,
    legs: [cruise(80, 60), brake(3.9, 2), cruise(60, 60), brake(3.2, 4), stop(10)],
  });
  // Such receivers often work out a speed only once a second.
  const dense = fixes.flatMap((fix, i) => {
    const next = fixes[i + 1] ?? fix;
    return Array.from({ length: rate }, (_, part) => {
      const between = (key: 't' | 'lat' | 'lon') => fix[key] + ((next[key] - fix[key]) * part) / rate;
      return { ...fix, t: Math.round(between('t')), lat: between('lat'), lon: between('lon') };
    });
  });
  const { events } = await record(fixes, { batchSize: 5 });
  expect(events).toMatchObject([{ type: 'harshBrake' }]);
  expect((await record(dense, { batchSize: 5 * rate })).events).toEqual(events);
});

test('batching, duplicates and a restart change neither the score nor its events', async () => {
  const legs = [stop(5), launch(4, 4), cruise(140, 90), brake(5, 3), cruise(60, 60), stop(20)];
  const anyDelivery = fc.record({
    batchSize: fc.integer({ min: 1, max: 40 }),
    copies: fc.integer({ min: 1, max: 2 }),
    restartAt: fc.nat(170),
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), anyDelivery, async (seed, delivery) => {
      const { fixes } = buildDrive({ startAt: START, legs, seed });
      const plain = await record(fixes, { batchSize: 1 });
      expect([plain.score, plain.breakdown.score]).toEqual([91, 91]);
      expect(await record(fixes, delivery)).toEqual(plain);
    }),
    { seed: 4, numRuns: 10 },
  );
});
