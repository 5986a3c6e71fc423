import { expect, it } from 'vitest';
import type { SensedEvent, SensingLevel } from '@/types/sensing';
import { createNodePhone } from './createNodePhone';

const FIX = { type: 'fix', t: 0, lat: 1, lon: 2, speedMps: 3, accuracyM: 5 } as const;

function listening(options?: Parameters<typeof createNodePhone>[0]) {
  const phone = createNodePhone(options);
  const heard: SensedEvent[] = [];
  phone.device.sensing.listen(async (events) => void heard.push(...events));
  const ask = (level: SensingLevel) => phone.device.sensing.request({ level, parkedAt: null, tripStartedAt: null });
  return { phone, heard, ask };
}

it('delivers fixes only while recording', async () => {
  const { phone, heard, ask } = listening();
  for (const level of ['off', 'idle', 'confirming'] as const) await ask(level).then(() => phone.deliver(FIX));
  expect(heard).toEqual([]);
  await ask('recording').then(() => phone.deliver(FIX));
  expect(heard).toEqual([FIX]);
});

it('ticks only above idle', async () => {
  const { phone, heard, ask } = listening();
  await ask('idle').then(() => phone.advance(60_000));
  expect(heard).toEqual([]);
  await ask('confirming').then(() => phone.advance(60_000));
  expect(heard.map(({ type }) => type)).toEqual(['tick', 'tick', 'tick', 'tick']);
});

it('lets While Using carry on off screen, but not begin there', async () => {
  const { phone, ask } = listening({ system: { location: 'whileUsing' } });
  phone.isForeground.set(false);
  expect(await ask('recording')).toBe('needsForeground');
  phone.isForeground.set(true);
  await ask('recording');
  phone.isForeground.set(false);
  expect(await ask('recording')).toBe('applied');
  phone.changeSettings({ location: 'never' });
  expect(await ask('recording')).toBe('notPermitted');
});

it('offers a refused batch again, and senses nothing while the app is dead', async () => {
  const phone = createNodePhone();
  phone.device.sensing.listen(() => Promise.reject(new Error('disk full')));
  await phone.command('start', 'control');
  phone.kill();
  await phone.command('stop', 'control');
  const batch = await new Promise((resolve) => phone.device.sensing.listen(async (events) => resolve(events)));
  expect(batch).toMatchObject([{ command: 'start' }]);
});

it('fails every call while offline', async () => {
  const phone = createNodePhone({ fetch: async () => new Response('up') });
  expect((await phone.device.fetch('/health')).ok).toBe(true);
  phone.isOnline.set(false);
  await expect(phone.device.fetch('/health')).rejects.toThrow(TypeError);
});

it('shows a notice only with permission, and one of each kind', async () => {
  const phone = createNodePhone({ system: { notifications: 'denied' } });
  const show = (title: string) => phone.device.notifier.show('tapToStart', { title, body: '' });
  await show('first');
  expect(phone.notices.get()).toEqual([]);
  phone.changeSettings({ notifications: 'granted' });
  await show('second').then(() => show('third'));
  expect(phone.notices.get()).toMatchObject([{ title: 'third' }]);
});
