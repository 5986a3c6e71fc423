import type { PermissionKind, PermissionSnapshot } from '@/types/permissions';

/** The order in which onboarding asks. Always comes after While Using, or iOS grants it only provisionally. */
export const PROMPT_ORDER = ['motion', 'whileUsing', 'always', 'notifications'] as const satisfies PermissionKind[];

/** Prompts that have had their turn. Neither platform remembers this for us reliably. */
export type SpentPrompts = readonly PermissionKind[];

/** Whether asking would put a prompt on screen, and one that the driver has not just refused. */
export function canPrompt(kind: PermissionKind, phone: PermissionSnapshot, spent: SpentPrompts): boolean {
  const { status, canAskAgain } = phone[kind];
  if (status === 'granted') return false;
  if (kind === 'always' && phone.whileUsing.status !== 'granted') return false;
  if (phone.platform === 'android') return canAskAgain && !spent.includes(kind);
  // iOS offers the upgrade once, yet reports it as undetermined again after every relaunch.
  return status === 'undetermined' && !(kind === 'always' && spent.includes(kind));
}

function isStillSpent(kind: PermissionKind, phone: PermissionSnapshot, wasSpent: boolean): boolean {
  const isGranted = phone[kind].status === 'granted';
  // Android prompts again for a grant that has lapsed, been revoked or been reset.
  if (phone.platform === 'android') return wasSpent && !isGranted;
  if (kind !== 'always') return false;
  // Under Allow Once the upgrade shows nothing, so it is still to come once that grant has lapsed.
  if (phone.whileUsing.status === 'undetermined') return false;
  return wasSpent || isGranted;
}

/** Brings the record up to date with what the phone says now. Returns `spent` itself when nothing changed. */
export function reviseSpentPrompts(spent: SpentPrompts, phone: PermissionSnapshot): SpentPrompts {
  const revised = PROMPT_ORDER.filter((kind) => isStillSpent(kind, phone, spent.includes(kind)));
  const isSame = revised.length === spent.length && revised.every((kind) => spent.includes(kind));
  return isSame ? spent : revised;
}
