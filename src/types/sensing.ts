export type RecordingMode = 'auto' | 'manual' | 'carconnect';
export type CommandSource = 'manual' | 'control' | 'carconnect';
export type Activity = 'automotive' | 'walking' | 'running' | 'cycling' | 'stationary' | 'unknown';
export type Confidence = 'low' | 'medium' | 'high';

export interface Position {
  lat: number;
  lon: number;
}

/** A satellite position. Here and throughout, `t` is epoch milliseconds and null means unknown. */
export interface Fix extends Position {
  t: number;
  speedMps: number | null;
  accuracyM: number | null;
}

export type SensedEvent =
  | ({ type: 'fix' } & Fix)
  | ({ type: 'coarse'; t: number; accuracyM: number | null } & Position)
  | { type: 'activity'; t: number; activity: Activity; confidence: Confidence }
  | { type: 'command'; t: number; command: 'start' | 'stop'; source: CommandSource }
  | { type: 'tick'; t: number }
  /** The phone's clock was moved by `shiftMs`, and now reads `t`. */
  | { type: 'clockChange'; t: number; shiftMs: number };

/**
 * `idle` waits for a wake, `confirming` stays awake on motion readings, and only `recording` uses satellites.
 */
export type SensingLevel = 'off' | 'idle' | 'confirming' | 'recording';
