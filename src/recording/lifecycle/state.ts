import type { Activity, CommandSource, SensedEvent } from '@/types/sensing';
import type { DiscardReason, RefusalReason, TrackPoint, TripSource } from '@/types/trip';
import type { Place } from '../geo';
import type { Track } from '../track/track';

export const CONFIRM_MS = 60_000;
export const STOP_WINDOW_MS = 5 * 60_000;
export const STALL_MS = 20 * 60_000;
/** Nobody walks or cycles at 58 km/h, whatever the motion sensor says. */
export const ONLY_A_VEHICLE_MPS = 16;

export type RecorderEvent =
  | SensedEvent
  /** A button in the app. Unlike a `command`, it is never a repeat. */
  | { type: 'press'; t: number; command: 'start' | 'stop'; source: CommandSource }
  | { type: 'launch'; t: number }
  /** The clock was found to have gone back, with no `clockChange` to say so. */
  | { type: 'clockSlip'; t: number; shiftMs: number }
  | { type: 'fixClock'; fixClock: FixClock }
  | { type: 'allowance'; canRecord: boolean; canStartByItself: boolean }
  | { type: 'refusal'; reason: RefusalReason };

export type EventOf<Type extends RecorderEvent['type']> = Extract<RecorderEvent, { type: Type }>;

/** How far the receiver's timestamps run ahead of the phone's clock, and a lag that has yet to prove steady. */
export interface FixClock {
  aheadMs: number;
  suspected: { aheadMs: number; since: number } | null;
}

export interface OpenTrip {
  id: string;
  source: TripSource;
  /** When satellites were asked for. An automatic trip started before that. */
  openedAt: number;
  startedAt: number;
  track: Track;
  leadIn: Place[];
  leadInM: number;
  /** The last car-like movement, and where the car then rolled to. */
  movedAt: number | null;
  arrival: Place | null;
  /** The last place that shows the trip is going anywhere, a crawl in a jam included. */
  progress: Place | null;
  /** The last place reached slowly with no motion readings to tell a crawl from a walk. */
  slowProgress: Place | null;
  /** The latest run of movement is the car's, by the sensor or by its pace. */
  isCarsRun: boolean;
  /** The last reading on foot or bicycle. */
  outOfCarAt: number | null;
  /** The last fix of the walk to the car, after a start by command. */
  boardedAt: number | null;
  /** The last movement that overrules the motion sensor. */
  overruledAt: number;
  /** The car set off with the sensor saying otherwise, and it has not said automotive since. */
  doubtsMotion: boolean;
  /**
   * The app was dead for longer than the stop window, so the trip ends unless what was waiting fills the span.
   * `launchedAt` is on the phone's clock, a change of which may also be waiting.
   */
  outage: { heardUntil: number; launchedAt: number } | null;
  fixCounts: { usable: number; poor: number; approximate: number };
}

/** Times run on the recorder's own clock, which never jumps: the phone's clock less `clockShiftMs`. */
export interface RecorderState {
  now: number;
  clockShiftMs: number;
  lastClockChangeAt: number | null;
  /** The last shift that was worked out, whose announcement may still come. */
  inferredShiftMs: number | null;
  /** A tick far ahead was set aside, in case the next fix shows that the clock jumped. */
  doubtsClock: boolean;
  fixClock: FixClock;
  canRecord: boolean;
  isArmed: boolean;
  lastActivityAt: number | null;
  lastFixAt: number | null;
  lastCommand: { t: number; command: 'start' | 'stop' } | null;
  /** The last confident reading, and when that activity began. */
  motion: { activity: Activity; t: number; since: number } | null;
  /** When the sensor last stopped saying automotive. */
  stillSince: number | null;
  /** The start of the 60 s clock. */
  drivingSince: number | null;
  /** What automatic mode must see before it starts another trip. */
  awaits: 'realStop' | 'freshEvidence' | null;
  trail: Place[];
  trip: OpenTrip | null;
}

/** All that settling a closed trip needs besides its points. */
export interface Ending {
  source: TripSource;
  startedAt: number;
  /** Null when the car never moved. */
  arrivedAt: number | null;
  boardedAt: number | null;
  leadIn: Place[];
  clockShiftMs: number;
  stoppedByUser: boolean;
  /** What to blame if too little was recorded. */
  shortfall: DiscardReason;
}

/** Only an ending and a point are on the recorder's clock; other times are the phone's. */
export type Effect =
  | { type: 'open'; tripId: string; source: TripSource; startedAt: number }
  | { type: 'point'; tripId: string; point: TrackPoint }
  | { type: 'close'; tripId: string; ending: Ending }
  | { type: 'drop'; tripId: string }
  | { type: 'miss'; at: number; source: TripSource; outcome: RefusalReason | 'notConfirmed' }
  | { type: 'stopHeard' }
  | { type: 'locate' };

/** One step's private copy of the state, which the rules change in place. */
export interface Turn {
  state: RecorderState;
  effects: Effect[];
  newId: () => string;
}

export const FRESH_STATE: RecorderState = {
  now: 0,
  clockShiftMs: 0,
  lastClockChangeAt: null,
  inferredShiftMs: null,
  doubtsClock: false,
  fixClock: { aheadMs: 0, suspected: null },
  canRecord: false,
  isArmed: false,
  lastActivityAt: null,
  lastFixAt: null,
  lastCommand: null,
  motion: null,
  stillSince: null,
  drivingSince: null,
  awaits: null,
  trail: [],
  trip: null,
};
