import type { Position, SensedEvent, SensingLevel } from '@/types/sensing';
import type { Unsubscribe } from '@/utils/observable';

export interface SensingRequest {
  level: SensingLevel;
  /** Where the car was left, so that leaving it can wake the app. */
  parkedAt: Position | null;
  /** For the lock screen and the ongoing notification. Null unless recording. */
  tripStartedAt: number | null;
}

/** `needsForeground`: the system will not let location begin until the app is on screen. */
export type SensingResult = 'applied' | 'needsForeground' | 'notPermitted';

export interface Sensing {
  /** Safe to repeat. A level above idle lapses unless it is requested again at each tick. */
  request: (request: SensingRequest) => Promise<SensingResult>;
  /** Asks for one non-satellite position, which arrives as a `coarse` event. */
  sampleCoarsePosition: () => Promise<void>;
  /**
   * Batches can come late, twice or out of order. One is acknowledged when `commit` resolves,
   * and is offered again when it rejects. Ticks come at least every 30 s above idle.
   */
  listen: (commit: (events: SensedEvent[]) => Promise<void>) => Unsubscribe;
  /** Forgets the journal, the parked place and the chosen car. */
  erase: () => Promise<void>;
}
