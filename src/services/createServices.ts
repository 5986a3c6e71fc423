import { openSocial } from './account/openSocial';
import type { Api } from './api/types';
import { openLocalBilling } from './billing/localBilling';
import type { Device } from './device.types';
import { openReadiness } from './permissions/openReadiness';
import { postRecordingNotices } from './permissions/recordingNotices';
import { createQueryClient } from './queryClient';
import { openRecording } from './recorder/openRecording';
import { openSettings } from './settings/settings';

/** Wires the app together, with or without a screen. Tests pass `standInApi` in place of the real server. */
export async function createServices(device: Device, standInApi?: Api) {
  const settings = await openSettings(device.keyValue);
  const billing = await openLocalBilling(device);
  const readiness = await openReadiness({ device, settings });
  const { database, trips, recorder, startListening } = await openRecording({ device, allowance: readiness.allowance });
  const queryClient = createQueryClient(trips);

  // Billing and the prompts already shown are left alone: they belong to the phone, not the account.
  async function erasePhone() {
    await settings.reset();
    await recorder.erase();
    await device.sensing.erase();
    await trips.erase();
    queryClient.clear();
  }

  const social = await openSocial({ device, settings, trips, recorder, billing, queryClient, erasePhone, standInApi });
  await postRecordingNotices({ device, settings, readiness, recorder });
  // Last, so that a trip which ended while the app was dead is heard by everything above.
  await startListening();

  return { device, settings, billing, readiness, database, trips, recorder, queryClient, ...social };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
