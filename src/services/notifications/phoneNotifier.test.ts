import { beforeEach, describe, expect, it, vi } from 'vitest';
import { os, resetOs } from '../sensing/testing/fakeOs';
import { phoneNotifier } from './phoneNotifier';
import { openWithPushExtras, tapNotice } from './testing/fakeNotifications';

vi.mock('expo-notifications', () => import('./testing/fakeNotifications'));
vi.mock('react-native', () => import('../sensing/testing/fakeReactNative'));

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => resetOs(platform, { prompts: ['notifications'] }));

  it('keeps one notice of each kind', async () => {
    await phoneNotifier.show('tapToStart', { title: 'Old', body: '' });
    await phoneNotifier.show('tapToStart', { title: 'New', body: '' });
    await phoneNotifier.show('permissionLost', { title: 'Lost', body: '' });
    await phoneNotifier.dismiss('permissionLost');
    expect([...os.notices.values()]).toEqual([{ title: 'New', body: '' }]);
  });

  it('shows nothing, and does not fail, when notifications are refused', async () => {
    os.agrees = false;
    await phoneNotifier.show('tapToStart', { title: 'Tap', body: '' });
    expect(os.notices.size).toBe(0);
  });

  it('reports each tap once, the one that launched the app included', () => {
    const heard: string[] = [];
    tapNotice('tapToStart');
    phoneNotifier.onTap((kind) => heard.push(kind))();
    const unsubscribe = phoneNotifier.onTap((kind) => heard.push(kind));
    tapNotice('somethingElse');
    tapNotice('permissionLost');
    unsubscribe();
    expect(heard).toEqual(['tapToStart', 'permissionLost']);
  });

  it('does not take a launch by another app for a tap', () => {
    const heard: string[] = [];
    const unsubscribe = phoneNotifier.onTap((kind) => heard.push(kind));
    openWithPushExtras('tapToStart');
    unsubscribe();
    expect(heard).toEqual([]);
  });
});
