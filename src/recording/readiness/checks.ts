import type { PermissionKind, PermissionSnapshot } from '@/types/permissions';
import type { RecordingMode } from '@/types/sensing';
import { canPrompt, type SpentPrompts } from './prompts';
import type { Check, Remedy, Requirement, Stake } from './types';

export const APP_SETTINGS: Remedy = { type: 'settings', page: 'app' };

const check = (requirement: Requirement, stake: Stake, isMet: boolean, remedy: Remedy): Check =>
  isMet ? { requirement, stake, state: 'met' } : { requirement, stake, state: 'missing', remedy };

const onlyOnce = (isReachable: boolean, result: Check): Check =>
  isReachable ? result : { requirement: result.requirement, stake: result.stake, state: 'waiting' };

/** Every requirement that bears on the mode. Of two with the same stake, the earlier is mended first. */
export function listChecks(mode: RecordingMode, phone: PermissionSnapshot, spent: SpentPrompts): Check[] {
  const has = (kind: PermissionKind) => phone[kind].status === 'granted';
  const permission = (kind: PermissionKind, stake: Stake) =>
    check(kind, stake, has(kind), canPrompt(kind, phone, spent) ? { type: 'prompt', kind } : APP_SETTINGS);

  const location = [
    check('locationServices', 'recording', phone.locationServicesOn, { type: 'settings', page: 'locationServices' }),
    // With location services off, iOS reports every app as denied, whatever the driver chose.
    onlyOnce(phone.locationServicesOn || phone.platform === 'android', permission('whileUsing', 'recording')),
    onlyOnce(has('whileUsing'), check('precise', 'recording', phone.isPrecise, APP_SETTINGS)),
  ];

  if (mode !== 'auto') {
    // Under While Using, "Tap to start" is the car's only way to begin a trip.
    const needsNotice = mode === 'carconnect' && !has('always');
    const motion = phone.hasMotionSensor ? [permission('motion', 'comfort')] : [];
    return [...location, permission('notifications', needsNotice ? 'mode' : 'comfort'), ...motion];
  }

  const battery = check('battery', 'comfort', !phone.isBatteryLimited, { type: 'settings', page: 'battery' });
  return [
    ...location,
    phone.hasMotionSensor
      ? permission('motion', 'mode')
      : check('motionSensor', 'mode', false, { type: 'switchToManual' }),
    onlyOnce(has('whileUsing'), permission('always', 'mode')),
    ...(phone.platform === 'android' ? [battery] : []),
    permission('notifications', 'comfort'),
  ];
}
