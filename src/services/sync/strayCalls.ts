import { z } from 'zod';
import { failedWith } from '../api/ApiError';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';

/** Longer than a network, a proxy and the server together are expected to hold a request. */
export const STRAY_LIFE_MS = 5 * 60_000;

const straySchema = z.object({ subject: z.string(), value: z.string(), sentAt: z.number() });
type Stray = z.infer<typeof straySchema>;

export type StrayCalls = Awaited<ReturnType<typeof openStrayCalls>>;

/**
 * A call that got no answer may still be carried out, after a later call that says otherwise.
 * That later call is therefore repeated until the stray one can no longer arrive.
 */
export async function openStrayCalls({ keyValue, clock, isOnline }: Pick<Device, 'keyValue' | 'clock' | 'isOnline'>) {
  const strays = await openStoredValue<Stray[]>(keyValue, 'sync.strayCalls', z.array(straySchema), []);
  let needsRepeat = false;

  const forget = (isOver: (stray: Stray) => boolean) =>
    strays.update((all) => (all.some(isOver) ? all.filter((stray) => !isOver(stray)) : all));

  return {
    /** Wraps one attempt at syncing, and rejects when a call in it has to be repeated. */
    async during(attempt: () => Promise<void>) {
      // Either way, since the clock may have been set back.
      await forget(({ sentAt }) => Math.abs(clock.now() - sentAt) >= STRAY_LIFE_MS);
      needsRepeat = false;
      await attempt();
      if (needsRepeat) throw new Error('An unanswered call may yet undo a later one.');
    },

    /** Makes a call that sets `subject` to `value`. Unless it `isFinal`, the caller must leave it owed. */
    async send<Reply>(subject: string, value: string, call: () => Promise<Reply>) {
      const sent = { subject, value, sentAt: clock.now() };
      const noteAnswer = () => forget((stray) => stray === sent);
      // Stored first, since a kill also leaves a call unanswered. A full disk must not stop the call.
      if (isOnline.get()) await strays.update((all) => [...all, sent]).catch(() => undefined);
      const reply = await call().catch(async (error: unknown) => {
        if (!failedWith(error, 'offline', 'timeout', 'unavailable')) await noteAnswer();
        throw error;
      });
      await noteAnswer();
      const isFinal = strays.get().every((stray) => stray.subject !== subject || stray.value === value);
      needsRepeat ||= !isFinal;
      return { reply, isFinal };
    },

    reset: strays.reset,
  };
}
