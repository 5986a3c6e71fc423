import type { SensedEvent } from '@/types/sensing';
import { createSerial } from '@/utils/serial';
import type { DriveSensingModule } from '../../../modules/drive-sensing/types';
import { readJournalEvents } from './readings';
import type { Sensing } from './types';

/** An hour of driving. Past it the oldest waiting fixes go, so that memory stays bounded. */
export const MAX_WAITING_FIXES = 3600;

/** Offers the journal and the waiting fixes to the listener, one batch at a time, until it has committed them. */
export function createEventFeed(module: DriveSensingModule) {
  const inTurn = createSerial();
  let commit: ((events: SensedEvent[]) => Promise<void>) | null = null;
  let waitingFixes: SensedEvent[] = [];

  async function offerBatch() {
    const entries = await module.readJournal();
    const fixes = waitingFixes;
    const lastEntry = entries.at(-1);
    if (!commit || (!lastEntry && fixes.length === 0)) return;

    await commit([...readJournalEvents(entries), ...fixes]);
    const committed = new Set(fixes);
    waitingFixes = waitingFixes.filter((fix) => !committed.has(fix));
    if (lastEntry) await module.acknowledgeJournal(lastEntry.id);
  }

  /** Never rejects: the recorder reports its own failures, and the next wake offers the batch again. */
  function deliver(fixes: SensedEvent[] = []): Promise<void> {
    waitingFixes = [...waitingFixes, ...fixes].slice(-MAX_WAITING_FIXES);
    return inTurn(offerBatch).catch(() => undefined);
  }

  const listen: Sensing['listen'] = (listener) => {
    commit = listener;
    void deliver();
    return () => {
      if (commit === listener) commit = null;
    };
  };

  return { deliver, listen, forgetFixes: () => void (waitingFixes = []) };
}
