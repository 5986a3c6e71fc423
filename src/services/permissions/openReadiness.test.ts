import { expect, test, vi } from 'vitest';
import { createNodePhone } from '@/simulator/createNodePhone';
import { buildDrive, cruise } from '@/simulator/drives';
import { freshInstall } from '@/simulator/phone/systemSettings';
import { killApp, launchApp, settle } from './testing/launchApp';

const APP_SETTINGS = { type: 'settings', page: 'app' };

test('nothing is allowed or sensed until onboarding is over', async () => {
  const phone = createNodePhone();
  const { readiness, settings } = await launchApp(phone);
  expect(readiness.allowance.get()).toEqual({ mode: 'auto', canRecord: false, canStartByItself: false });
  expect(phone.requested.get().level).toBe('off');

  await settings.change({ isOnboarded: true });
  expect(readiness.allowance.get()).toEqual({ mode: 'auto', canRecord: true, canStartByItself: true });
  await vi.waitFor(() => expect(phone.requested.get().level).toBe('idle'));
});

test('iOS offers Always once: after a relaunch the step is Settings, though the phone says undetermined', async () => {
  const phone = createNodePhone({ system: { location: 'whileUsing' }, answerPrompts: () => 'deny' });
  const first = await launchApp(phone, 'auto');
  await first.readiness.ask('always');
  killApp(phone, first);

  const { readiness } = await launchApp(phone);
  expect((await phone.device.permissions.read()).always.status).toBe('undetermined');
  expect(readiness.get().fault).toMatchObject({ requirement: 'always', remedy: APP_SETTINGS });
});

test('Allow Once does not use up the offer of Always', async () => {
  const answers = ['once', 'allow', 'allow'] as const;
  const phone = createNodePhone({
    system: { location: 'notAsked' },
    answerPrompts: () => answers[phone.promptsShown.length - 1] ?? 'deny',
  });
  const first = await launchApp(phone, 'auto');
  await first.readiness.ask('whileUsing');
  await first.readiness.ask('always');
  killApp(phone, first);

  const { readiness } = await launchApp(phone);
  expect(readiness.get().prompts).toEqual(['whileUsing']);
  await readiness.ask('whileUsing');
  expect(readiness.get().prompts).toEqual(['always']);
  await readiness.ask('always');
  expect(readiness.get().canStartByItself).toBe(true);
});

test('on Android a refusal leads to Settings, and a grant that lapsed is asked for again', async () => {
  const phone = createNodePhone({ system: freshInstall('android'), answerPrompts: () => 'deny' });
  const first = await launchApp(phone, 'manual');
  await first.readiness.ask('whileUsing');
  expect(first.readiness.get().fault?.remedy).toEqual(APP_SETTINGS);

  phone.changeSettings({ location: 'once' });
  await settle();
  expect(first.readiness.get().canRecord).toBe(true);
  killApp(phone, first);
  expect((await launchApp(phone)).readiness.get().fault?.remedy).toEqual({ type: 'prompt', kind: 'whileUsing' });
});

test('a downgrade is seen at the next foreground, and the mode stays as chosen', async () => {
  const phone = createNodePhone();
  const { readiness } = await launchApp(phone, 'auto');
  phone.changeSettings({ location: 'whileUsing' });
  await settle();
  expect(readiness.allowance.get()).toEqual({ mode: 'auto', canRecord: true, canStartByItself: false });
  expect(readiness.get().fault?.remedy).toEqual(APP_SETTINGS);
});

test('location revoked mid-trip is seen at the next wake, and what was recorded is kept', async () => {
  const phone = createNodePhone();
  const { recorder, trips } = await launchApp(phone, 'manual');
  await recorder.command('start', 'manual');
  phone.isForeground.set(false);
  await phone.play(buildDrive({ startAt: phone.clock.now(), legs: [cruise(60, 240)] }).events);
  phone.system.set({ ...phone.system.get(), location: 'never' });
  await phone.advance(60_000);

  expect(recorder.status.get().live).toBeNull();
  expect((await trips.list({ limit: 5 })).map((trip) => Math.round(trip.distanceM / 1000))).toEqual([4]);
});

test('a failed read or a full disk leaves the allowance as it was', async () => {
  const phone = createNodePhone({ system: { location: 'whileUsing' }, answerPrompts: () => 'deny' });
  const { readiness } = await launchApp(phone, 'auto');
  const before = readiness.allowance.get();
  vi.spyOn(phone.device.keyValue, 'setItem').mockRejectedValue(new Error('disk full'));
  vi.spyOn(phone.device.permissions, 'read').mockRejectedValue(new Error('no answer'));
  await readiness.ask('always');
  expect(readiness.allowance.get()).toBe(before);
  expect(readiness.get().fault?.remedy).toEqual(APP_SETTINGS);
});
