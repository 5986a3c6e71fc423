import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { nativeSide } from '../../../modules/drive-sensing';
import { getServices } from '../appServices';
import { isForeground, sensing } from '../device';
import { FIX_TASK } from './fixTask';

const WAKE_TASK = 'drive-wake';

async function wake(locations?: LocationObject[]): Promise<void> {
  // A start can fail, as it does before the first unlock. The journal then waits, and GPS is still turned off.
  await getServices().catch((error: unknown) => console.warn('The recorder could not start.', error));
  await sensing.wake(locations);
}

// A background launch mounts no screen, so all of this happens as the bundle loads.
TaskManager.defineTask<{ locations?: LocationObject[] } | null>(FIX_TASK, ({ data }) => wake(data?.locations));

if (nativeSide.platform === 'android') {
  // An open task is what keeps this runtime and its timers alive between ticks: see WakeTask.kt.
  TaskManager.defineTask<{ holdMs?: number }>(WAKE_TASK, async ({ data: { holdMs } }) => {
    await Promise.all([wake(), holdMs && new Promise((resolve) => setTimeout(resolve, holdMs))]);
  });
  void nativeSide.module.registerWakeTask(WAKE_TASK);
} else {
  nativeSide.module.addListener('onJournal', () => void wake());
}

isForeground.subscribe(() => {
  if (isForeground.get()) void wake();
});

void wake();
