import type { PresenceStatus } from '@driving-tracker/contract';
import type { Api } from '../api/types';
import type { Recorder } from '../recorder/types';
import type { SettingsStore } from '../settings/settings';
import { openLastTold, type ToldRecords } from '../sync/lastTold';

interface Parts extends ToldRecords {
  settings: SettingsStore;
  recorder: Pick<Recorder, 'status'>;
  api: Api;
}

/** Statuses are never queued: whenever the server can be reached, it hears the current one. */
export async function openPresence({ settings, recorder, api, ...records }: Parts) {
  const status = await openLastTold<PresenceStatus>(records, 'sync.presence', api.sendPresence);
  return {
    async tell() {
      if (settings.get().statusSharing) await status.tell(recorder.status.get().live ? 'driving' : 'parked');
    },
    /** Makes the status due again, even if it is the one last sent. */
    reset: () => status.reset(),
  };
}
