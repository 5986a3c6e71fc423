import type { Outcome } from '@driving-tracker/contract';
import type { Unsubscribe } from '@/utils/observable';

export type PushMessage =
  { type: 'leagueClosed'; outcome: Outcome; rank: number } | { type: 'friendJoined'; handle: string };

export interface PushService {
  /** Starts the messages. Safe to repeat. */
  register: () => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
}
