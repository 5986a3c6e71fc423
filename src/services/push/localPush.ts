import { createEmitter } from '@/utils/observable';
import type { Board, Boards } from '../sync/boards';
import type { PushMessage, PushService } from './types';

function watch<T>({ saved }: Board<T>, compare: (before: T, after: T) => void) {
  let last = saved.get();
  saved.subscribe(() => {
    const [before, after] = [last, saved.get()];
    last = after;
    if (before && after) compare(before.value, after.value);
  });
}

/** Needs no vendor: it raises a message when a fetched board differs from the saved one. */
export function createLocalPush(boards: Pick<Boards, 'league' | 'friends'>): PushService {
  const messages = createEmitter<PushMessage>();
  let isRegistered = false;
  return {
    onMessage: messages.subscribe,
    async register() {
      if (isRegistered) return;
      isRegistered = true;
      watch(boards.league, ({ lastWeek: known }, { lastWeek }) => {
        if (!lastWeek?.outcome || (known?.outcome && known.weekId === lastWeek.weekId)) return;
        messages.emit({ type: 'leagueClosed', outcome: lastWeek.outcome, rank: lastWeek.rank });
      });
      watch(boards.friends, (before, after) => {
        const known = new Set(before.friends.map(({ userId }) => userId));
        for (const { userId, handle } of after.friends) {
          if (!known.has(userId)) messages.emit({ type: 'friendJoined', handle });
        }
      });
    },
  };
}
