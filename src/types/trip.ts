import type { CommandSource, Fix, Position } from './sensing';

type TripState = 'recording' | 'finishing' | 'done' | 'discarded';
export type TripSource = 'auto' | CommandSource;

interface Trip {
  id: string;
  startedAt: number;
  endedAt: number | null;
  state: TripState;
  source: TripSource;
  distanceM: number;
  durationS: number;
  score: number | null;
  isPassenger: boolean;
  syncedAt: number | null;
}

export interface FinishedTrip extends Trip {
  state: 'done';
  endedAt: number;
  /** The phone's offset when the trip ended. It fixes the trip's local date and week for good. */
  utcOffsetMin: number;
  weekId: string;
  /** The part of the distance that was joined up from non-satellite positions. */
  estimatedM: number;
  harshBrakes: number;
  harshAccels: number;
  speedingS: number;
  /** Its recap has not been opened. */
  isNew: boolean;
  rankBefore: number | null;
  rankAfter: number | null;
}

export interface TrackPoint extends Fix {
  /** The leg that ends at this point was not measured by satellite: drawn dashed and never scored. */
  isEstimated: boolean;
}

/** What a map may know of a point: no speed. */
export interface RoutePoint extends Position {
  t: number;
  isEstimated: boolean;
}

export type DriveEventType = 'harshBrake' | 'harshAccel' | 'speeding';

export interface DriveEvent extends Position {
  type: DriveEventType;
  t: number;
  durationS: number;
  /** Peak m/s² for a harsh event; peak share over the limit for speeding. Never shown. */
  magnitude: number;
}

export type DiscardReason = 'tooShort' | 'poorSignal' | 'approximateLocation';

export type RefusalReason = 'notPermitted' | 'needsForeground';
