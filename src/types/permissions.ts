export type PhonePlatform = 'ios' | 'android';
export type Grant = 'undetermined' | 'granted' | 'denied';
export type PermissionKind = 'motion' | 'whileUsing' | 'always' | 'notifications';
export type SettingsPage = 'app' | 'locationServices' | 'battery';

export interface PermissionStatus {
  status: Grant;
  /** As the platform reports it, which can be stale or too hopeful. */
  canAskAgain: boolean;
}

/** What the phone says right now. */
export interface PermissionSnapshot extends Record<PermissionKind, PermissionStatus> {
  platform: PhonePlatform;
  hasMotionSensor: boolean;
  isPrecise: boolean;
  locationServicesOn: boolean;
  /** Android's battery optimisation applies to the app. Always false on iOS. */
  isBatteryLimited: boolean;
}
