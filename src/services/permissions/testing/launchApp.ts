import { onTestFinished } from 'vitest';
import { createStandInApi } from '@/services/api/standInApi';
import { createServices, type Services } from '@/services/createServices';
import type { SimulatedPhone } from '@/simulator/createSimulatedPhone';
import type { RecordingMode } from '@/types/sensing';

/** Lets what was started without being awaited run its course. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

export function killApp(phone: SimulatedPhone, services: Services) {
  services.recorder.dispose();
  services.disconnect();
  phone.kill();
}

/** Starts the whole app on the phone. Given a mode, it also finishes onboarding. */
export async function launchApp(phone: SimulatedPhone, mode?: RecordingMode, api = createStandInApi(phone.clock)) {
  const services = await createServices(phone.device, api);
  onTestFinished(() => killApp(phone, services));
  if (mode) {
    await services.account.signUp('driver');
    await services.settings.change({ mode, isOnboarded: true });
  }
  await settle();
  return services;
}
