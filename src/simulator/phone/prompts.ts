import type { PermissionKind } from '@/types/permissions';
import { ANDROID_REFUSAL_LIMIT, snapshotOf, type SystemSettings } from './systemSettings';

/** `allow` is the fullest grant on offer. Only the While Using prompt offers `once` and `approximate`. */
export type PromptAnswer = 'allow' | 'once' | 'approximate' | 'deny';

export function answersTo(kind: PermissionKind): PromptAnswer[] {
  return kind === 'whileUsing' ? ['allow', 'once', 'approximate', 'deny'] : ['allow', 'deny'];
}

/** Whether a request shows anything. When it does not, the request returns with the state unchanged. */
export function willPrompt(system: SystemSettings, kind: PermissionKind): boolean {
  const { status } = snapshotOf(system)[kind];
  if (kind === 'motion' && !system.hasMotionSensor) return false;
  if (system.platform === 'ios') {
    if (kind !== 'always') return status === 'undetermined';
    return status === 'undetermined' && system.location === 'whileUsing' && system.refusals.always === 0;
  }
  if (system.refusals[kind] >= ANDROID_REFUSAL_LIMIT) return false;
  if (kind === 'always') return system.location === 'whileUsing' || system.location === 'once';
  // Android lets an app with approximate location ask for precise.
  return status !== 'granted' || (kind === 'whileUsing' && !system.isPrecise);
}

export function afterAnswer(system: SystemSettings, kind: PermissionKind, answer: PromptAnswer): SystemSettings {
  const isRefused = answer === 'deny';
  const isSpent = isRefused || (system.platform === 'ios' && kind === 'always');
  const next = { ...system, refusals: { ...system.refusals, [kind]: system.refusals[kind] + Number(isSpent) } };
  if (kind === 'motion' || kind === 'notifications') return { ...next, [kind]: isRefused ? 'denied' : 'granted' };
  if (kind === 'always') return isRefused ? next : { ...next, location: 'always' };
  if (snapshotOf(system).whileUsing.status === 'granted') {
    return { ...next, isPrecise: answer === 'allow' || answer === 'once' };
  }
  if (isRefused) return { ...next, location: 'never' };
  return { ...next, location: answer === 'once' ? 'once' : 'whileUsing', isPrecise: answer !== 'approximate' };
}
