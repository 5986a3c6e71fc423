import type { RankChange } from '@driving-tracker/contract';
import type { DriveEvent, FinishedTrip, RoutePoint } from '@/types/trip';
import type { Unsubscribe } from '@/utils/observable';

export interface TripQuery {
  /** Only trips that ended at or after this instant. */
  since?: number;
  /** Only trips older than this one: the last of the page before. */
  after?: Pick<FinishedTrip, 'id' | 'endedAt'>;
  limit: number;
}

/** Passenger trips are left out. */
export interface WeekTotals {
  trips: number;
  distanceM: number;
  score: number | null;
}

export type TripChange = { type: 'finished' | 'updated' | 'removed'; tripId: string } | { type: 'erased' };

/** Finished trips, as screens and sync see them. */
export interface TripStore {
  /** Newest first. */
  list: (query: TripQuery) => Promise<FinishedTrip[]>;
  get: (tripId: string) => Promise<FinishedTrip | null>;
  hasTripsBefore: (instant: number) => Promise<boolean>;
  /** At most 2,000 points. */
  route: (tripId: string) => Promise<RoutePoint[]>;
  /** In time order. */
  events: (tripId: string) => Promise<DriveEvent[]>;
  weekTotals: (weekId: string) => Promise<WeekTotals>;

  /** The newest trip whose recap is still to open by itself. Older unseen ones just stay new. */
  nextRecap: () => Promise<FinishedTrip | null>;
  markSeen: (tripId: string) => Promise<void>;
  /** Also makes the trip unsynced. */
  setPassenger: (tripId: string, isPassenger: boolean) => Promise<void>;
  /** Deletes the trip, its points and its events, and keeps its id until the server has been told. */
  remove: (tripId: string) => Promise<void>;

  /** What the server has yet to hear, oldest first: the sync queue can always be rebuilt from this. */
  unsynced: () => Promise<{ trips: FinishedTrip[]; removedIds: string[] }>;
  /** Does nothing if the passenger mark has changed since `sent` was read. */
  markSynced: (sent: Pick<FinishedTrip, 'id' | 'isPassenger'>, at: number, rank: RankChange | null) => Promise<void>;
  forgetRemoved: (tripId: string) => Promise<void>;
  /** Keeps every trip so far on the phone only, so that a new account never receives them. */
  detachFromAccount: () => Promise<void>;

  /** Empties every table. */
  erase: () => Promise<void>;
  subscribe: (listener: (change: TripChange) => void) => Unsubscribe;
}
