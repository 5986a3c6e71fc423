import { expect, it } from 'vitest';
import { killApp, launchApp, settle } from '@/services/permissions/testing/launchApp';
import type { RecordingMode } from '@/types/sensing';
import { createNodePhone } from '../createNodePhone';
import { buildDrive, SAMPLE_LEGS, type SampleName } from '../drives';
import { createPlayer } from './player';

const LONG_AGO = Date.UTC(2019, 6, 1);
const sample = (name: SampleName, seed = 1) => buildDrive({ startAt: LONG_AGO, legs: SAMPLE_LEGS[name], seed });

async function open(mode: RecordingMode) {
  const phone = createNodePhone();
  const { trips, recorder } = await launchApp(phone, mode);
  const player = createPlayer(phone);
  const play = (name: SampleName, { daysAgo = 0, seed = 1 } = {}) =>
    player.play(sample(name, seed).events, { daysAgo, isInstant: true });
  return { phone, player, recorder, play, list: () => trips.list({ limit: 20 }) };
}

it('has samples of the length that the panel promises', () => {
  expect(sample('commute').distanceM).toBeCloseTo(8000, -2);
  expect(sample('commute').endedAt - LONG_AGO).toBe(600_000);
  expect(sample('short').distanceM).toBeCloseTo(300, -1);
});

it('counts each of several drives played in a row, and leaves the clock at now', async () => {
  const { phone, play, list } = await open('auto');
  const now = phone.clock.now();
  for (const seed of [1, 1, 2, 3, 4]) await play('commute', { seed });
  const trips = await list();
  expect(trips).toHaveLength(5);
  for (const trip of trips) {
    expect(Math.abs(trip.distanceM - 8000)).toBeLessThan(150);
    expect(trip.score).toBe(100);
    expect(Math.round((now - trip.endedAt) / 60_000)).toBe(6);
  }
  expect(phone.clock.now()).toBe(now);
});

it('holds a drive that is played while the app is still starting', async () => {
  const phone = createNodePhone();
  killApp(phone, await launchApp(phone, 'auto'));
  const playing = createPlayer(phone).play(sample('commute').events, { daysAgo: 0, isInstant: true });
  await settle();
  const { trips } = await launchApp(phone);
  await playing;
  const [trip] = await trips.list({ limit: 1 });
  expect(trip?.distanceM).toBeCloseTo(8000, -3);
});

it('dates a drive days ago, between two played today', async () => {
  const { phone, play, list } = await open('auto');
  for (const daysAgo of [0, 10, 0]) await play('commute', { daysAgo });
  const ages = (await list()).map(({ endedAt }) => Math.floor((phone.clock.now() - endedAt) / 86_400_000));
  expect(ages).toEqual([0, 0, 10]);
});

it('gives one sample every kind of event, and another no score', async () => {
  const { play, list } = await open('auto');
  await play('eventful');
  await play('poorSignal', { daysAgo: 1 });
  const [eventful, poorSignal] = await list();
  expect(eventful).toMatchObject({ harshBrakes: 1, harshAccels: 1 });
  expect(eventful?.speedingS).toBeGreaterThan(30);
  expect(poorSignal?.score).toBeNull();
});

it('records nothing in manual mode until Start is pressed, then waits for Stop', async () => {
  const { player, recorder, play, list } = await open('manual');
  await play('commute');
  expect(player.playback.get()).toEqual({ state: 'played', gps: 'neverOn' });

  await recorder.command('start', 'manual');
  await play('commute');
  expect(player.playback.get()).toEqual({ state: 'played', gps: 'stillOn' });
  await recorder.command('stop', 'manual');
  const trips = await list();
  expect(trips).toHaveLength(1);
  expect(trips[0]?.durationS).toBeCloseTo(600, -2);
});

it('silences the phone for the span of a kill', async () => {
  const { player, list } = await open('auto');
  const { events, endedAt } = sample('commute');
  await player.play([{ type: 'kill', t: LONG_AGO, untilT: endedAt }, ...events], { daysAgo: 0, isInstant: true });
  expect(await list()).toEqual([]);
});
