import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { SensedEvent, SensingLevel } from '@/types/sensing';
import { MAX_WAITING_FIXES } from './eventFeed';
import { createPhoneSensing, type PhoneSensing } from './phoneSensing';
import { locationAt } from './testing/fakeLocation';
import { fakeNativeSide, LEASE_MS } from './testing/fakeNativeSide';
import { appendToJournal, os, resetOs, START } from './testing/fakeOs';

vi.mock('expo-location', () => import('./testing/fakeLocation'));

let sensing: PhoneSensing;

const request = (level: SensingLevel) =>
  sensing.request({
    level,
    parkedAt: { lat: 35, lon: 139 },
    tripStartedAt: level === 'recording' ? START : null,
  });

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => {
    resetOs(platform);
    sensing = createPhoneSensing(fakeNativeSide());
  });

  it.each([
    [{ location: 'always', isOnScreen: true }, 'applied'],
    [{ location: 'always', isOnScreen: false }, 'applied'],
    [{ location: 'whileUsing', isOnScreen: true }, 'applied'],
    [{ location: 'whileUsing', isOnScreen: false }, 'needsForeground'],
    [{ location: 'denied' }, 'notPermitted'],
    [{ location: 'undetermined' }, 'notPermitted'],
    [{ servicesOn: false }, 'notPermitted'],
  ] as const)('recording with %o is %s', async (phone, result) => {
    Object.assign(os, phone);
    expect(await request('recording')).toBe(result);
    expect(os.fixTask !== null).toBe(result === 'applied');
    expect(os.lease !== null).toBe(result === 'applied');
  });

  it('asks for every fix, with no pausing', async () => {
    await request('recording');
    expect(os.fixTask).toMatchObject({ timeInterval: 1000, distanceInterval: 0, pausesUpdatesAutomatically: false });
  });

  it('batches fixes on Android alone, where each delivery is a job', async () => {
    await request('recording');
    expect(os.fixTask?.deferredUpdatesInterval).toBe(platform === 'android' ? 5000 : undefined);
  });

  it('keeps waking while location services are off, so that it sees them come back', async () => {
    await request('idle');
    await request('recording');
    os.servicesOn = false;
    expect(await request('off')).toBe('applied');
    expect(os).toMatchObject({ isArmed: true, lease: null, fixTask: null });

    os.servicesOn = true;
    await request('off');
    expect(os.isArmed).toBe(false);
  });

  it('does not begin waking because location services are off', async () => {
    await request('recording');
    os.servicesOn = false;
    await request('off');
    expect(os).toMatchObject({ isArmed: false, lease: null, fixTask: null });
  });

  it.each(['off', 'idle', 'confirming'] as const)('uses no satellites at %s', async (level) => {
    await request(level);
    expect(os.fixTaskStarts).toBe(0);
    await request('recording');
    expect(await request(level)).toBe('applied');
    expect(os.fixTask).toBeNull();
  });

  it('arms at the parked place', async () => {
    await request('idle');
    expect(os).toMatchObject({ isArmed: true, parkedAt: [35, 139] });
  });

  it('renews a While Using trip off screen without restarting location', async () => {
    os.location = 'whileUsing';
    await request('recording');
    os.isOnScreen = false;
    expect(await request('recording')).toBe('applied');
    expect(os.fixTaskStarts).toBe(1);
  });

  it('restarts a task that outlived its process', async () => {
    await request('recording');
    os.lease = null;
    await request('recording');
    expect(os.fixTaskStarts).toBe(2);
  });

  it('turns satellites off when the permission goes mid-trip', async () => {
    await request('recording');
    os.location = 'denied';
    expect(await request('recording')).toBe('notPermitted');
    expect(os).toMatchObject({ fixTask: null, lease: null });
  });

  it('turns satellites off at the first fix after the level lapses, with no recorder listening', async () => {
    await request('recording');
    os.now += LEASE_MS;
    await sensing.wake([locationAt(0)]);
    expect(os.fixTask).not.toBeNull();
    os.now += 1000;
    await sensing.wake([locationAt(15)]);
    expect(os.fixTask).toBeNull();
  });

  it('ends where the last of two overlapping requests asked', async () => {
    await Promise.all([request('recording'), request('idle')]);
    expect(os).toMatchObject({ fixTask: null, lease: null });
  });

  it('offers a batch again until it is committed, and then never again', async () => {
    const committed: SensedEvent['type'][] = [];
    let isDiskFull = true;
    appendToJournal({ type: 'tick' });
    sensing.listen(async (events) => {
      if (isDiskFull) throw new Error('The disk is full.');
      committed.push(...events.map(({ type }) => type));
    });
    await sensing.wake([locationAt(0)]);
    expect(os.journal).toHaveLength(1);

    isDiskFull = false;
    await Promise.all([sensing.wake(), sensing.wake()]);
    expect(committed).toEqual(['tick', 'fix']);
    expect(os.journal).toEqual([]);
  });

  it('keeps what arrives during a commit for the next batch', async () => {
    const batches: SensedEvent['type'][][] = [];
    appendToJournal({ type: 'tick' });
    sensing.listen(async (events) => {
      if (batches.push(events.map(({ type }) => type)) > 1) return;
      appendToJournal({ type: 'command', command: 'stop', source: 'control' });
      void sensing.wake([locationAt(0)]);
    });
    await sensing.wake();
    expect(batches).toEqual([['tick'], ['command', 'fix']]);
  });

  it('holds only the newest fixes while nothing listens', async () => {
    await sensing.wake(Array.from({ length: MAX_WAITING_FIXES + 5 }, (_, t) => ({ ...locationAt(0), timestamp: t })));
    const heard: SensedEvent[] = [];
    sensing.listen(async (events) => void heard.push(...events));
    await sensing.wake();
    expect(heard).toHaveLength(MAX_WAITING_FIXES);
    expect(heard[0]?.t).toBe(5);
  });

  it('forgets everything when erased', async () => {
    await request('idle');
    await request('recording');
    appendToJournal({ type: 'tick' });
    await sensing.wake([locationAt(0)]);
    await sensing.erase();
    const commit = vi.fn(async () => {});
    sensing.listen(commit);
    await sensing.wake();
    expect(commit).not.toHaveBeenCalled();
    expect(os).toMatchObject({ fixTask: null, isArmed: false, parkedAt: null });
  });
});

it('gives up the level when Android leaves the screen just as a While Using trip starts', async () => {
  resetOs('android', { location: 'whileUsing', isOnScreen: false, lease: { level: 'confirming', endsAt: Infinity } });
  sensing = createPhoneSensing(fakeNativeSide());
  expect(await request('recording')).toBe('needsForeground');
  expect(os.lease).toBeNull();
});
