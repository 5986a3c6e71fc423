import { createStandInApi } from '@/services/api/standInApi';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { addTrip } from '@/services/trips/testing/addTrip';
import { createNodePhone } from '@/simulator/createNodePhone';
import type { FinishedTrip } from '@/types/trip';

/** A signed-up driver at noon on Wednesday 6 January 2027. */
export async function openDriverApp() {
  const phone = createNodePhone();
  const api = createStandInApi(phone.device.clock);
  const services = await launchApp(phone, 'manual', api);
  const drove = (daysAgo: number, trip: Partial<FinishedTrip> = {}) =>
    addTrip(services.database, { ...trip, endedAt: phone.clock.now() - daysAgo * 86_400_000 });
  return { phone, api, services, drove };
}
