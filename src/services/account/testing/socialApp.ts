import { randomUUID } from 'node:crypto';
import type { Friend } from '@driving-tracker/contract';
import { onTestFinished } from 'vitest';
import { createNodePhone } from '@/simulator/createNodePhone';
import type { FinishedTrip } from '@/types/trip';
import { createStandInApi } from '../../api/standInApi';
import { createServices } from '../../createServices';
import { addTrip } from '../../trips/testing/addTrip';

export const aDriver = (handle: string, given: Partial<Friend> = {}): Friend => ({
  userId: randomUUID(),
  handle,
  carArtId: 'coupe',
  carPhotoUrl: null,
  distanceM: 5000,
  score: 90,
  streak: 2,
  status: null,
  ...given,
});

/** A phone with the app installed, and the stand-in as its server. */
export async function openFreshApp() {
  const phone = createNodePhone();
  const server = createStandInApi(phone.device.clock);
  const app = {
    phone,
    server,
    services: await createServices(phone.device, server),
    /** Kills the app, does something while it is dead, and starts it again. */
    async restart(meanwhile?: () => Promise<unknown>) {
      kill();
      await meanwhile?.();
      app.services = await createServices(phone.device, server);
      await app.services.sync.flush();
    },
    addTrip: (given: Partial<FinishedTrip> = {}) =>
      addTrip(app.services.database, { endedAt: phone.clock.now(), ...given }),
  };
  function kill() {
    app.services.disconnect();
    app.services.recorder.dispose();
    phone.kill();
  }
  onTestFinished(kill);
  return app;
}

export async function openSignedUpApp() {
  const app = await openFreshApp();
  await app.services.account.signUp('Mika');
  await app.services.settings.change({ isOnboarded: true, mode: 'manual' });
  await app.services.sync.flush();
  return app;
}
