import type { PermissionKind, PermissionSnapshot } from '@/types/permissions';
import type { RecordingMode } from '@/types/sensing';
import { APP_SETTINGS, listChecks } from './checks';
import { PROMPT_ORDER, type SpentPrompts } from './prompts';
import type { Fault, Readiness, Remedy, Stake } from './types';

function alternativeTo({ requirement, stake, remedy }: Fault, phone: PermissionSnapshot): Remedy | null {
  if (stake === 'mode' && remedy.type !== 'switchToManual') return { type: 'switchToManual' };
  // Android reports a lapsed grant and one withdrawn in Settings alike, and may not prompt for the second.
  const isDoubtful = requirement === 'whileUsing' && remedy.type === 'prompt' && phone.whileUsing.status === 'denied';
  return isDoubtful ? APP_SETTINGS : null;
}

/** What works now and the single next step. Onboarding, Home, Settings and the recorder all ask this function. */
export function assessReadiness(mode: RecordingMode, phone: PermissionSnapshot, spent: SpentPrompts): Readiness {
  const checks = listChecks(mode, phone, spent);
  const faults = checks.filter((check) => check.state === 'missing');
  const fault = faults[0] ?? null;
  const holds = (stake: Stake) => checks.every((check) => check.stake !== stake || check.state === 'met');

  const canRecord = holds('recording');
  const isAutoAvailable = phone.hasMotionSensor && phone.motion.status !== 'denied';
  const isWorthAsking = (kind: PermissionKind) =>
    faults.some(({ remedy }) => remedy.type === 'prompt' && remedy.kind === kind) &&
    (kind !== 'always' || isAutoAvailable);

  return {
    canRecord,
    canStartByItself: mode === 'auto' && canRecord && holds('mode'),
    isAutoAvailable,
    checks,
    fault,
    alternative: fault && alternativeTo(fault, phone),
    prompts: PROMPT_ORDER.filter(isWorthAsking),
  };
}
