import { openExpoDatabase } from '@/services/database/expoDatabase';
import type { SqlConnection } from '@/services/database/types';
import { DatabaseInUseError } from '@/services/device.types';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;

let isHeld = false;

function holdUntilTabCloses(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise<never>(() => resolve());
    navigator.locks
      .request('simulator.database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
      .catch(() => reject(new DatabaseInUseError('The database is open in another tab')));
  });
}

/** SQLite's web build lets one tab have the file, and cannot recover from trying in a second. So ask first. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (!isHeld) await holdUntilTabCloses();
  isHeld = true;
  return openExpoDatabase();
}
