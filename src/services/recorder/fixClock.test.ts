import { describe, expect, it } from 'vitest';
import { cruise, stop } from '@/simulator/drives';
import { createRig, type Rig } from '@/simulator/replay/rig';
import type { SensedEvent } from '@/types/sensing';
import { at, drive, expectWithin, inOrder, MINUTE, reading, T0, tripsAfter } from './testing/driving';

const made = drive([cruise(50, 400), stop(60), cruise(50, 400), stop(15)]);
const events = inOrder(...made.events, reading(415, 'stationary'), reading(465, 'automotive'));

/** Each event arrives on time by the phone's clock, and fixes are stamped `aheadMs` later. */
async function play({ phone }: Rig, part: SensedEvent[], aheadMs: number) {
  for (const event of part) {
    await phone.advanceTo(event.t);
    await phone.deliver(event.type === 'fix' ? { ...event, t: event.t + aheadMs } : event);
  }
}

async function expectWholeDrive(rig: Rig, startedAt: number) {
  const trips = await tripsAfter(rig);
  expect(trips).toMatchObject([{ startedAt, score: 100 }]);
  expectWithin(0.02, trips[0]?.distanceM, made.distanceM);
  expectWithin(0.005, trips[0]?.durationS, 872);
}

describe.each([-1440, -7, -2, 2, 7, 1440])('fixes stamped %i minutes ahead of the phone', (minutes) => {
  const aheadMs = minutes * MINUTE;

  it("give one whole trip, on the phone's clock", async () => {
    const rig = await createRig('auto', T0);
    await play(rig, events, aheadMs);
    await expectWholeDrive(rig, T0);
    expect(rig.gpsOn).toEqual([[at(60), at(1185)]]);
  });

  it.each([
    ['becomes wrong', 0, aheadMs],
    ['is put right', aheadMs, 0],
  ])("survive a phone's clock that %s mid-drive", async (_, beforeMs, afterMs) => {
    const shiftMs = beforeMs - afterMs;
    const rig = await createRig('auto', T0);
    await play(rig, events.slice(0, 300), beforeMs);
    await rig.phone.changeClock(rig.phone.clock.now() + shiftMs);
    const rest = events.slice(300).map((event) => ({ ...event, t: event.t + shiftMs }));
    await play(rig, rest, afterMs);
    await expectWholeDrive(rig, T0 + shiftMs);
  });
});

it.each([0, 1, 2])('a fix from next week, at place %i of its batch, changes nothing', async (place) => {
  const rig = await createRig('auto', T0);
  await play(rig, events.slice(0, 300), 0);
  const batch = events.slice(300, 303).map((fix, i) => (i === place ? { ...fix, t: at(7 * 86_400) } : fix));
  await rig.phone.advanceTo(events[302]!.t);
  await rig.phone.deliver(...batch);
  await play(rig, events.slice(303), 0);
  await expectWholeDrive(rig, T0);
});
