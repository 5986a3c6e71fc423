import { describe, expect, it, vi } from 'vitest';
import { cruise, stop, tunnel } from '@/simulator/drives';
import { createRig } from '@/simulator/replay/rig';
import type { SensedEvent } from '@/types/sensing';
import { at, command, drive, expectWithin, inOrder, reading, T0, tripsAfter, without } from './testing/driving';

const { events, distanceM } = drive([cruise(50, 1200), stop(15)]);
const between = (fromS: number, toS: number) => events.filter(({ t }) => t >= at(fromS) && t < at(toS));

describe('after ten minutes dead', () => {
  /** `handOver` gives the app a batch that the system kept for it, whether or not satellites are on now. */
  async function relaunched() {
    const rig = await createRig('auto', T0);
    const listen = vi.spyOn(rig.phone.device.sensing, 'listen');
    await rig.play([...between(0, 300), { type: 'kill', t: at(300), untilT: at(900) }]);
    return { ...rig, handOver: listen.mock.calls[0]![0] };
  }

  const ticks = Array.from({ length: 40 }, (_, i): SensedEvent => ({ type: 'tick', t: at(300 + i * 15) }));

  it.each([
    ['in one batch', [between(300, 900)]],
    ['in several', [between(300, 400), between(400, 550), between(550, 900)]],
    ['behind the ticks of the same time', [ticks, between(300, 900)]],
  ])('fixes that were waiting %s carry the trip on', async (_, batches) => {
    const rig = await relaunched();
    for (const batch of batches) await rig.handOver(batch);
    const trips = await tripsAfter(rig, between(900, 1300));
    expect(trips).toHaveLength(1);
    expectWithin(0.01, trips[0]?.distanceM, distanceM);
  });

  it.each([
    ['nothing was waiting', [], 299],
    ['the waiting fixes stop early', between(300, 400), 399],
    ['only the latest fixes were waiting', between(890, 900), 299],
    ['only readings were waiting', [reading(500, 'automotive'), reading(750, 'automotive')], 299],
  ])('the trip ends at its last fix when %s', async (_, waiting, lastS) => {
    const rig = await relaunched();
    expect(rig.app().recorder.status.get().live).toBeNull();
    await rig.handOver(waiting);
    expect(rig.gpsOn[0]).toEqual([at(60), at(300)]);
    expect(await tripsAfter(rig)).toMatchObject([{ endedAt: at(lastS) }]);
  });

  it('the trip carries on if most of that time was a change of the clock', async () => {
    const rig = await relaunched();
    await rig.handOver([{ type: 'clockChange', t: at(900), shiftMs: 600_000 }]);
    const rest = between(300, 1300).map((event) => ({ ...event, t: event.t + 600_000 }));
    expect(await tripsAfter(rig, rest)).toMatchObject([{ durationS: 1212 }]);
  });

  it('Start begins a new trip', async () => {
    const rig = await relaunched();
    await rig.app().recorder.command('start', 'manual');
    expect(await tripsAfter(rig, between(900, 1300))).toMatchObject([{ endedAt: at(299) }, { startedAt: at(900) }]);
  });
});

describe('a trip started by hand that stands for eight minutes', () => {
  const queue = drive([stop(10), cruise(50, 300), stop(480), cruise(50, 300), stop(15)]);
  async function record(...readings: SensedEvent[]) {
    const log = inOrder(...readings, command(0, 'start'), ...without('activity', queue.events));
    return tripsAfter(await createRig('manual', at(-86_400)), log);
  }

  it.each([
    ['stationary', -86_400],
    ['walking', -30],
    ['walking', 5],
  ] as const)('outlasts a reading of %s at %i s, from before it set off', async (activity, seconds) => {
    expectWithin(0.01, (await record(reading(seconds, activity)))[0]?.distanceM, queue.distanceM);
  });

  it('ends when the sensor says so again', async () => {
    const trips = await record(reading(-30, 'stationary'), reading(330, 'stationary'));
    expectWithin(0.02, trips[0]?.distanceM, queue.distanceM / 2);
  });
});

it("a drop of the car's connection ends the trip at once, and its return starts the next", async () => {
  const link = [command(400, 'stop', 'carconnect'), command(405, 'start', 'carconnect')];
  const trips = await tripsAfter(await createRig('carconnect', T0), inOrder(command(0, 'start'), ...link, ...events));
  expect(trips).toMatchObject([{ endedAt: at(400) }, { startedAt: at(405) }]);
  expectWithin(0.01, trips[0]!.distanceM + trips[1]!.distanceM, distanceM);
});

describe('parking with no signal straight from a fast road', () => {
  const garage = drive([cruise(70, 300), tunnel(0, 30)]).events;

  it.each([
    ['5 minutes after stopping, once the driver walks off', [reading(360, 'walking')], 630],
    ['after 20 minutes if the phone stays in the car, as it would in a tunnel', [], 1500],
  ])('turns satellites off %s', async (_, later, offS) => {
    const rig = await createRig('auto', T0);
    expect(await tripsAfter(rig, [...garage, ...later])).toMatchObject([{ endedAt: at(300) }]);
    expect(rig.gpsOn).toEqual([[at(60), at(offS)]]);
  });
});

it('tells of a stop with no trip to end, once and in its turn', async () => {
  const rig = await createRig('carconnect', at(10));
  rig.allowance.set({ mode: 'carconnect', canRecord: false, canStartByItself: false });
  await rig.phone.deliver(command(1, 'stop'), command(2, 'start'), command(3, 'stop'));
  await rig.phone.deliver(command(3, 'stop'));
  expect(rig.news.map(({ type }) => type)).toEqual(['stopHeard', 'startRefused', 'stopHeard']);
});
