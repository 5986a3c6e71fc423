import type { SensedEvent } from '@/types/sensing';

export type LogEvent =
  | Exclude<SensedEvent, { type: 'tick' | 'clockChange' }>
  /** The app dies, and starts again at `untilT` from what it had stored. */
  | { type: 'kill'; t: number; untilT: number };

/** The file cannot be played. The message names the cause, in words for the person who chose it. */
export class DriveLogError extends Error {}
