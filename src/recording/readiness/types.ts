import type { PermissionKind, SettingsPage } from '@/types/permissions';

export type Requirement = PermissionKind | 'locationServices' | 'precise' | 'motionSensor' | 'battery';

/** What is lost without it: every trip, the chosen mode's way of starting one, or only some comfort. */
export type Stake = 'recording' | 'mode' | 'comfort';

export type Remedy =
  { type: 'prompt'; kind: PermissionKind } | { type: 'settings'; page: SettingsPage } | { type: 'switchToManual' };

export interface Fault {
  requirement: Requirement;
  stake: Stake;
  state: 'missing';
  remedy: Remedy;
}

/** `waiting`: it cannot be judged or mended until another requirement is met. */
export type Check = Fault | { requirement: Requirement; stake: Stake; state: 'met' | 'waiting' };

export interface Readiness {
  /** A trip can start from the button. */
  canRecord: boolean;
  canStartByItself: boolean;
  /** False once motion is refused, or on a phone that cannot sense it. */
  isAutoAvailable: boolean;
  /** Everything that bears on this mode, the gravest first. */
  checks: Check[];
  /** The single next step. */
  fault: Fault | null;
  /** Another way out, for a driver who will not take that step. */
  alternative: Remedy | null;
  /** What onboarding may ask for now, in order. */
  prompts: PermissionKind[];
}
