import { expect } from 'vitest';
import { buildDrive, cruise, stop, type DrivePlan, type Leg } from '@/simulator/drives';
import { createRig, type Rig } from '@/simulator/replay/rig';
import type { Activity, CommandSource, Confidence, RecordingMode, SensedEvent } from '@/types/sensing';

export const T0 = Date.UTC(2027, 0, 6, 8);
export const MINUTE = 60_000;
/** Ten minutes and about 8 km, then parked. */
export const TOWN = [cruise(48, 590), stop(15)];

export const at = (seconds: number) => T0 + seconds * 1000;

export const drive = (legs: Leg[] = TOWN, plan: Partial<DrivePlan> = {}) => buildDrive({ startAt: T0, legs, ...plan });

export function reading(seconds: number, activity: Activity, confidence: Confidence = 'high'): SensedEvent {
  return { type: 'activity', t: at(seconds), activity, confidence };
}

export function command(seconds: number, what: 'start' | 'stop', source: CommandSource = 'control'): SensedEvent {
  return { type: 'command', t: at(seconds), command: what, source };
}

export const inOrder = (...events: SensedEvent[]) => events.sort((a, b) => a.t - b.t);

export const without = (type: SensedEvent['type'], events: SensedEvent[]) => events.filter((e) => e.type !== type);

/** Plays the rest, lets every clock run out, and gives the kept trips, oldest first. */
export async function tripsAfter(rig: Rig, events: SensedEvent[] = []) {
  await rig.phone.play(events);
  await rig.phone.advance(30 * MINUTE);
  return (await rig.app().trips.list({ limit: 100 })).reverse();
}

export async function record(mode: RecordingMode, events: SensedEvent[]) {
  const rig = await createRig(mode, T0);
  return { ...rig, trips: await tripsAfter(rig, inOrder(...events)) };
}

export function expectWithin(share: number, got: number | undefined, wanted: number) {
  expect(Math.abs((got ?? 0) / wanted - 1), `${got} against ${wanted}`).toBeLessThanOrEqual(share);
}
