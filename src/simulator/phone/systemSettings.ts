import { z } from 'zod';
import type { Grant, PermissionSnapshot, PermissionStatus, PhonePlatform } from '@/types/permissions';

const grantSchema = z.enum(['undetermined', 'granted', 'denied']);

/** What the system knows about the app, which is more than it tells the app. */
export const systemSettingsSchema = z.object({
  platform: z.enum(['ios', 'android']),
  location: z.enum(['notAsked', 'never', 'once', 'whileUsing', 'always']),
  isPrecise: z.boolean(),
  locationServicesOn: z.boolean(),
  motion: grantSchema,
  notifications: grantSchema,
  hasMotionSensor: z.boolean(),
  isBatteryLimited: z.boolean(),
  /** Prompts answered with no. Android stops asking after two. iOS offers Always once, so any answer to it counts. */
  refusals: z.object({ motion: z.number(), whileUsing: z.number(), always: z.number(), notifications: z.number() }),
  /** The app has requested Always. iOS forgets this when the app's process ends. */
  wasAlwaysRequested: z.boolean(),
});

export type SystemSettings = z.infer<typeof systemSettingsSchema>;

export const ANDROID_REFUSAL_LIMIT = 2;

export function freshInstall(platform: PhonePlatform): SystemSettings {
  return {
    platform,
    location: 'notAsked',
    isPrecise: true,
    locationServicesOn: true,
    motion: 'undetermined',
    notifications: 'undetermined',
    hasMotionSensor: true,
    isBatteryLimited: false,
    refusals: { motion: 0, whileUsing: 0, always: 0, notifications: 0 },
    wasAlwaysRequested: false,
  };
}

export const ALL_GRANTED = { location: 'always', motion: 'granted', notifications: 'granted' } as const;

const hasLocationGrant = ({ location }: SystemSettings) => location !== 'notAsked' && location !== 'never';

export const canLocate = (system: SystemSettings) => system.locationServicesOn && hasLocationGrant(system);

export const canSenseMotion = (system: SystemSettings) => system.hasMotionSensor && system.motion === 'granted';

/** A one-time grant lapses with the process. iOS then reads as never asked, and Android as denied. */
export function afterProcessEnds(system: SystemSettings): SystemSettings {
  const isIos = system.platform === 'ios';
  const lapsed = isIos ? 'notAsked' : 'never';
  return {
    ...system,
    location: system.location === 'once' ? lapsed : system.location,
    wasAlwaysRequested: !isIos && system.wasAlwaysRequested,
  };
}

function locationGrants(system: SystemSettings): [foreground: Grant, background: Grant] {
  const isIos = system.platform === 'ios';
  if (isIos && (!system.locationServicesOn || system.location === 'never')) return ['denied', 'denied'];
  if (system.location === 'always') return ['granted', 'granted'];
  if (system.location === 'notAsked') return ['undetermined', 'undetermined'];
  return [hasLocationGrant(system) ? 'granted' : 'denied', system.wasAlwaysRequested ? 'denied' : 'undetermined'];
}

/** What the platform would tell the app. */
export function snapshotOf(system: SystemSettings): PermissionSnapshot {
  const { platform, hasMotionSensor, isPrecise, locationServicesOn, refusals } = system;
  const report = (status: Grant, refused: number): PermissionStatus => ({
    status,
    canAskAgain: status !== 'denied' || (platform === 'android' && refused < ANDROID_REFUSAL_LIMIT),
  });
  const [foreground, background] = locationGrants(system);
  return {
    platform,
    hasMotionSensor,
    isPrecise,
    locationServicesOn,
    isBatteryLimited: platform === 'android' && system.isBatteryLimited,
    motion: report(hasMotionSensor ? system.motion : 'undetermined', refusals.motion),
    whileUsing: report(foreground, refusals.whileUsing),
    always: report(background, refusals.always),
    notifications: report(system.notifications, refusals.notifications),
  };
}
