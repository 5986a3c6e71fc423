import { createRig, type Rig } from '@/simulator/replay/rig';
import type { Fix } from '@/types/sensing';

export async function startedRig(startsAt: number): Promise<Rig> {
  const rig = await createRig('manual', startsAt);
  await rig.phone.command('start', 'manual');
  return rig;
}

/** Hands the recorder several fixes at once, at the time of the last. */
export async function deliverBatch({ phone }: Rig, fixes: Fix[]) {
  phone.clock.set(Math.max(...fixes.map(({ t }) => t)));
  await phone.deliver(...fixes.map((fix) => ({ type: 'fix' as const, ...fix })));
}
