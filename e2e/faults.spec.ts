import fc from 'fast-check';
import { STRAY_LIFE_MS } from '../src/services/sync/strayCalls';
import { buildDrive, cruise, stop } from '../src/simulator/drives';
import { expect, uniqueHandle } from './support';
import { test as dated } from './support/datedServer';
import { LINKS, openFrailPhone, type FrailPhone } from './support/frailPhone';

const DAY_MS = 86_400_000;

/** Phones start a day behind the server, so that their drives do not end in its future. */
const test = dated.extend<{ install: () => Promise<FrailPhone>; isFree: (handle: string) => Promise<boolean> }>({
  async install({ baseURL, wednesday }, provide) {
    const apps: FrailPhone[] = [];
    await provide(async () => {
      apps.push(await openFrailPhone(baseURL!, wednesday - DAY_MS));
      return apps.at(-1)!;
    });
    for (const app of apps) await app.kill();
  },
  isFree: ({ request }, provide) =>
    provide(async (handle) => (await request.post('/accounts', { data: { handle } })).ok()),
});

async function signUp(app: FrailPhone, handle = uniqueHandle()) {
  await app.services.account.signUp(handle);
  await app.services.settings.change({ isOnboarded: true, mode: 'manual' });
  await app.services.sync.flush();
  return app;
}

const tripsOn = (app: FrailPhone) => app.services.trips.list({ limit: 100 });
const pressStop = (app: FrailPhone) => app.services.recorder.command('stop', 'manual');

/** Leaves the trip recording. Each has a length of its own, so a total tells which were counted. */
async function drive(app: FrailPhone) {
  const legs = [cruise(50, 130 + 7 * (await tripsOn(app)).length), stop(15)];
  await app.services.recorder.command('start', 'manual');
  const { events, endedAt } = buildDrive({ startAt: app.phone.clock.now(), legs, seed: app.phone.clock.now() });
  app.phone.clock.set(endedAt);
  await app.phone.deliver(...events.filter(({ type }) => type === 'fix'));
}

async function uninstall({ phone: { device } }: FrailPhone) {
  for (const key of await device.keyValue.getAllKeys()) await device.keyValue.removeItem(key);
}

async function reconnect(app: FrailPhone) {
  app.link = 'sound';
  app.phone.isOnline.set(true);
  await app.services.sync.flush();
}

async function expectAgreement(app: FrailPhone) {
  await reconnect(app);
  const { api, sync, settings } = app.services;
  const driven = (await tripsOn(app)).filter((trip) => !trip.isPassenger);
  const distanceM = driven.reduce((sum, trip) => sum + Math.round(trip.distanceM), 0);
  expect((await api.friends()).me).toMatchObject({ distanceM, streak: Math.min(driven.length, 1) });
  expect((await api.profile()).statusSharing).toBe(settings.get().statusSharing === true);
  expect(sync.queue.get()).toEqual([]);
}

test('killed at each step from Stop to the reply, the app keeps the trip and the server counts it once', async ({
  install,
}) => {
  const app = await signUp(await install());
  let steps = 0;
  for (let isDone = false; !isDone; steps++) {
    await drive(app);
    isDone = await app.survives(steps, () => pressStop(app));
    // A Stop that died before it was saved leaves the trip recording.
    await pressStop(app);
    expect(await tripsOn(app)).toHaveLength(steps + 1);
    await expectAgreement(app);
  }
  expect(steps).toBeGreaterThan(15);
});

test('killed at each step of deleting the account, the app ends with all of it or none', async ({
  install,
  isFree,
}) => {
  const outcomes = new Set<boolean>();
  for (let steps = 0, isDone = false; !isDone; steps++) {
    const handle = uniqueHandle();
    const app = await signUp(await install(), handle);
    await drive(app).then(() => pressStop(app));
    await app.services.sync.flush();
    isDone = await app.survives(steps, app.services.account.delete);
    const isDeleted = app.services.account.identity.get() === null;
    outcomes.add(isDeleted);
    expect(await tripsOn(app)).toHaveLength(isDeleted ? 0 : 1);
    await expect.poll(() => isFree(handle)).toBe(isDeleted);
  }
  expect([...outcomes]).toEqual([false, true]);
});

test('killed at each step of signing up, the driver still gets the handle', async ({ install }) => {
  for (let steps = 0, isDone = false; !isDone; steps++) {
    const [app, handle] = [await install(), uniqueHandle()];
    isDone = await app.survives(steps, () => app.services.account.signUp(handle));
    await signUp(app, handle);
    expect(await app.services.api.profile()).toMatchObject({ ...app.services.account.identity.get(), handle });
  }
});

test('another handle after a lost sign-up reply leaves no second account', async ({ install, isFree }) => {
  const [app, first] = [await install(), uniqueHandle()];
  app.link = 'losesReplies';
  await expect(app.services.account.signUp(first)).rejects.toThrow('offline');
  expect(await isFree(first)).toBe(false);
  app.link = 'sound';
  await signUp(app);
  expect(await isFree(first)).toBe(true);
});

test('after a reinstall the driver has their account again', async ({ install }) => {
  const handle = uniqueHandle();
  const app = await signUp(await install(), handle);
  const identity = app.services.account.identity.get();
  await app.restart(() => uninstall(app));
  await signUp(app, handle.toUpperCase());
  expect(app.services.account.identity.get()).toEqual(identity);
});

test('an invite and a block whose replies were lost can be repeated', async ({ install }) => {
  const [host, guest] = [await signUp(await install()), await signUp(await install())];
  const { api } = guest.services;
  async function twice(call: () => Promise<unknown>) {
    guest.link = 'losesReplies';
    await expect(call()).rejects.toThrow('offline');
    guest.link = 'sound';
    await call();
  }
  const { code } = await host.services.api.createInvite();
  await twice(() => api.redeemInvite(code));
  const { friends } = await api.friends();
  expect(friends).toHaveLength(1);
  await twice(() => api.block(friends[0].userId));
  expect((await api.blocks()).blocks).toHaveLength(1);
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('drive', 'toggle', 'toggle', 'toggle', 'remove', 'share', 'corrupt'),
  pick: fc.nat(),
  link: fc.constantFrom(...LINKS),
  isOnline: fc.constantFrom(true, true, false),
  lifeSteps: fc.oneof(fc.constant(Infinity), fc.nat(25)),
});

test('after any mix of changes, outages, lost or late calls, kills and corruption, phone and server agree', async ({
  install,
}) => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }), async (steps) => {
    const app = await signUp(await install());
    const { keyValue } = app.phone.device;
    const marksOn = async () => Object.fromEntries((await tripsOn(app)).map((trip) => [trip.id, trip.isPassenger]));

    for (const { action, pick, link, isOnline, lifeSteps } of steps) {
      app.link = link;
      app.phone.isOnline.set(isOnline);
      const { trips, settings } = app.services;
      const before = await marksOn();
      const id = Object.keys(before)[pick % Object.keys(before).length];

      if (action === 'drive' || id === undefined) {
        // Drives move the clock on, and no request is held past a stray call's life.
        await app.releaseDelayed();
        await drive(app);
        await app.survives(lifeSteps, () => pressStop(app));
        await pressStop(app);
        const [newest] = await tripsOn(app);
        expect(before).not.toHaveProperty(newest.id);
        expect(await marksOn()).toEqual({ ...before, [newest.id]: false });
      } else if (action === 'corrupt') {
        // Unreadable settings lead to onboarding, which has a test of its own.
        const keys = (await keyValue.getAllKeys()).filter((key) => key !== 'settings');
        const key = keys[pick % keys.length];
        await app.restart(async () => {
          // This record is the only guard against a delayed call.
          if (key === 'sync.strayCalls') await app.releaseDelayed();
          await keyValue.setItem(key, '[{"tripId":');
        });
      } else if (action === 'share') {
        await app.survives(lifeSteps, () => settings.change({ statusSharing: !settings.get().statusSharing }));
      } else {
        const change = () => (action === 'toggle' ? trips.setPassenger(id, !before[id]) : trips.remove(id));
        const after = { ...before, [id]: action === 'toggle' ? !before[id] : undefined };
        const allowed = (await app.survives(lifeSteps, change)) ? [after] : [before, after];
        expect(allowed).toContainEqual(await marksOn());
      }
    }
    await reconnect(app);
    await app.releaseDelayed();
    await app.phone.advance(STRAY_LIFE_MS);
    await expectAgreement(app);
    await app.kill();
  });
  await fc.assert(property, { seed: 27, numRuns: 30, endOnFailure: true });
});
