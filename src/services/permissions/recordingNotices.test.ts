import { describe, expect, test, vi } from 'vitest';
import { createNodePhone } from '@/simulator/createNodePhone';
import type { SystemSettings } from '@/simulator/phone/systemSettings';
import type { RecordingMode } from '@/types/sensing';
import { killApp, launchApp, settle } from './testing/launchApp';

async function inPocket(mode: RecordingMode, system: Partial<SystemSettings> = {}) {
  const phone = createNodePhone({ system });
  const services = await launchApp(phone, mode);
  phone.isForeground.set(false);
  const wake = () => phone.deliver({ type: 'tick', t: phone.clock.now() });
  return { phone, services, wake };
}

describe('a lost permission', () => {
  test.each<[Partial<SystemSettings>, string]>([
    [{ location: 'whileUsing' }, 'Location is not set to “Always”'],
    [{ location: 'never' }, 'Location is not allowed'],
    [{ isPrecise: false }, 'Location is only approximate'],
    [{ locationServicesOn: false }, 'Location services are off'],
    [{ motion: 'denied' }, 'Motion access is off'],
  ])('%j is named within the wake that finds it', async (change, cause) => {
    const { phone, wake } = await inPocket('auto');
    phone.changeSettings(change);
    await wake();
    const notice = { title: 'Automatic recording has stopped', body: `${cause}. Open the app to fix it.` };
    expect(phone.notices.get()).toEqual([{ kind: 'permissionLost', ...notice }]);
  });

  test('is told once, across kills, and again only after it was mended', async () => {
    const { phone, services, wake } = await inPocket('auto', { platform: 'android' });
    const show = vi.spyOn(phone.device.notifier, 'show');
    killApp(phone, services);
    phone.changeSettings({ location: 'whileUsing' });
    killApp(phone, await launchApp(phone));
    await launchApp(phone);
    await wake();
    expect(show).toHaveBeenCalledTimes(1);

    phone.changeSettings({ location: 'always' });
    await wake();
    expect(phone.notices.get()).toEqual([]);
    phone.changeSettings({ motion: 'denied' });
    await wake();
    expect(show).toHaveBeenCalledTimes(2);
  });

  test('is left to the banner when the driver comes back from Settings', async () => {
    const { phone, wake } = await inPocket('auto');
    phone.changeSettings({ location: 'whileUsing' });
    phone.isForeground.set(true);
    await settle();
    phone.isForeground.set(false);
    await wake();
    expect(phone.notices.get()).toEqual([]);
  });

  test('says nothing in manual mode until a start is refused, and then in the chosen language', async () => {
    const { phone, services, wake } = await inPocket('manual');
    await services.settings.change({ language: 'ja' });
    phone.changeSettings({ location: 'never' });
    await wake();
    expect(phone.notices.get()).toEqual([]);
    await phone.command('start', 'control');
    expect(phone.notices.get()).toMatchObject([{ title: '記録を開始できませんでした' }]);
  });
});

describe('a start refused off screen', () => {
  async function refusedStart() {
    const app = await inPocket('carconnect', { location: 'whileUsing' });
    await app.phone.command('start', 'carconnect');
    expect(app.phone.notices.get()).toMatchObject([{ title: 'Tap to start' }]);
    expect(app.services.recorder.status.get().live).toBeNull();
    return app;
  }

  test('begins at the tap, even in a new process', async () => {
    const { phone, services } = await refusedStart();
    killApp(phone, services);
    await phone.advance(120_000);
    const { recorder } = await launchApp(phone);
    phone.tapNotice('tapToStart');
    await vi.waitFor(() => expect(recorder.status.get().live?.source).toBe('carconnect'));

    await recorder.command('stop', 'manual');
    phone.tapNotice('tapToStart');
    await settle();
    expect(recorder.status.get().live).toBeNull();
  });

  test('begins by itself when the control opens the app', async () => {
    const { phone, services } = await refusedStart();
    phone.isForeground.set(true);
    await vi.waitFor(() => expect(services.recorder.status.get().live).not.toBeNull());
    expect(phone.notices.get()).toEqual([]);
  });

  test('does not begin when the app is merely opened later', async () => {
    const { phone, services } = await refusedStart();
    await phone.advance(3_600_000);
    phone.isForeground.set(true);
    await settle();
    expect(services.recorder.status.get().live).toBeNull();
  });

  type App = Awaited<ReturnType<typeof refusedStart>>;

  test.each<[string, (app: App) => Promise<void>]>([
    ['the car disconnects', ({ phone }) => phone.command('stop', 'carconnect')],
    ['the account is deleted', ({ services }) => services.account.delete()],
  ])('is withdrawn when %s', async (_name, act) => {
    const app = await refusedStart();
    const { phone, services } = app;
    await phone.advance(5000);
    await act(app);
    await settle();
    expect(phone.notices.get()).toEqual([]);
    expect(await phone.device.keyValue.getItem('heldStart')).toBeNull();

    phone.tapNotice('tapToStart');
    await settle();
    expect(services.recorder.status.get().live).toBeNull();
  });

  test('is held again when the car drops out and comes back within one wake', async () => {
    const { phone } = await refusedStart();
    await phone.advance(5000);
    const t = phone.clock.now();
    await phone.deliver(
      { type: 'command', t: t - 2000, command: 'stop', source: 'carconnect' },
      { type: 'command', t, command: 'start', source: 'carconnect' },
    );
    expect(phone.notices.get()).toMatchObject([{ title: 'Tap to start' }]);
  });

  test('is not retried for ever by a phone that keeps refusing', async () => {
    const { phone, services } = await refusedStart();
    vi.spyOn(phone.device.sensing, 'request').mockResolvedValue('needsForeground');
    const command = vi.spyOn(services.recorder, 'command');
    phone.isForeground.set(true);
    await settle();
    expect(command).toHaveBeenCalledTimes(1);
  });
});
