import type { CommandSource, RecordingMode } from '@/types/sensing';
import type { DiscardReason, RefusalReason, TripSource } from '@/types/trip';
import type { Observable, Unsubscribe } from '@/utils/observable';

/** What the mode and the permissions allow right now. */
export interface RecorderAllowance {
  mode: RecordingMode;
  canRecord: boolean;
  canStartByItself: boolean;
}

export interface LiveTrip {
  tripId: string;
  source: TripSource;
  startedAt: number;
  distanceM: number;
  /** False until the first usable fix, and while none has come for a while. */
  hasSignal: boolean;
}

export interface RecorderStatus {
  live: LiveTrip | null;
  /** The last commit failed, as on a full disk. Events are held and tried again. */
  isStorageFailing: boolean;
}

export type RecorderNews =
  | { type: 'started'; tripId: string }
  | { type: 'finished'; tripId: string }
  | { type: 'discarded'; reason: DiscardReason; stoppedByUser: boolean }
  | { type: 'startRefused'; source: TripSource; reason: RefusalReason }
  /** A stop came with no trip to end. */
  | { type: 'stopHeard' };

export type AttemptOutcome = 'kept' | 'keptAsPassenger' | DiscardReason | 'notConfirmed' | RefusalReason;

/** Holds no place and no speed. */
export interface RecorderHealth {
  lastActivityAt: number | null;
  lastFixAt: number | null;
  /** The last few possible drives, newest first. */
  attempts: { at: number; source: TripSource; outcome: AttemptOutcome }[];
}

/** The one runner: the phone, the preview, replay and the tests all record through it. */
export interface Recorder {
  status: Observable<RecorderStatus>;
  /** The one command path. System controls reach it as `command` events from sensing. */
  command: (command: 'start' | 'stop', source: CommandSource) => Promise<void>;
  health: () => Promise<RecorderHealth>;
  /** Told after the commit. Sensing's batch stays open until listeners settle, so they can finish in the background. */
  onNews: (listener: (news: RecorderNews) => void | Promise<void>) => Unsubscribe;
  /** Drops any trip in progress and forgets the parked place. */
  erase: () => Promise<void>;
  /** Stops listening, as a killed app would. */
  dispose: () => void;
}

export interface AllowanceSource extends Observable<RecorderAllowance> {
  /** Reads the permissions again. The runner calls it at each wake. */
  refresh: () => Promise<void>;
}
