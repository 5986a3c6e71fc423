import { beforeEach, describe, expect, it, vi } from 'vitest';
import { fakeNativeSide } from '../sensing/testing/fakeNativeSide';
import { os, resetOs } from '../sensing/testing/fakeOs';
import { createPhonePermissions } from './phonePermissions';

vi.mock('expo-location', () => import('../sensing/testing/fakeLocation'));
vi.mock('expo-notifications', () => import('../notifications/testing/fakeNotifications'));
vi.mock('react-native', () => import('../sensing/testing/fakeReactNative'));

const permissions = () => createPhonePermissions(fakeNativeSide());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => resetOs(platform, { location: 'undetermined' }));

  it.each([
    ['undetermined', 'undetermined', 'undetermined'],
    ['whileUsing', 'granted', 'undetermined'],
    ['always', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
  ] as const)('reads %s', async (location, whileUsing, always) => {
    os.location = location;
    expect(await permissions().read()).toMatchObject({
      platform,
      whileUsing: { status: whileUsing },
      always: { status: always },
      isPrecise: true,
      isBatteryLimited: platform === 'android',
    });
  });

  it('tells approximate location from precise, though both are granted', async () => {
    Object.assign(os, { location: 'always', isPrecise: false });
    expect(await permissions().read()).toMatchObject({ whileUsing: { status: 'granted' }, isPrecise: false });
  });

  it('tells location switched off from a refusal', async () => {
    Object.assign(os, { location: 'always', servicesOn: false });
    expect(await permissions().read()).toMatchObject({ locationServicesOn: false });
  });

  it('asks for Always only after While Using', async () => {
    for (const kind of ['always', 'whileUsing', 'always'] as const) await permissions().request(kind);
    expect(os.prompts).toEqual(['whileUsing', 'always']);
  });

  it('keeps While Using when the upgrade is refused', async () => {
    Object.assign(os, { location: 'whileUsing', agrees: false });
    await permissions().request('always');
    expect(await permissions().read()).toMatchObject({
      whileUsing: { status: 'granted' },
      always: { status: 'denied' },
    });
  });

  it.each(['motion', 'notifications'] as const)('is granted %s at its prompt', async (kind) => {
    expect((await permissions().read())[kind].status).toBe('undetermined');
    await permissions().request(kind);
    expect((await permissions().read())[kind].status).toBe('granted');
  });

  it('does not spend a prompt off screen', async () => {
    os.isOnScreen = false;
    await permissions().request('whileUsing');
    expect(os.location).toBe('undetermined');
  });
});

it.each([
  ['ios', 'locationServices', 'app'],
  ['android', 'app', 'app'],
  ['android', 'locationServices', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['android', 'battery', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
] as const)('on %s, the %s page is %s', async (platform, page, opened) => {
  resetOs(platform);
  await permissions().openSettings(page);
  expect(os.settingsPage).toBe(opened);
});
