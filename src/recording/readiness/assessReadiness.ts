import type { PermissionKind, PermissionSnapshot } from '@/types/permissions';
import type { RecordingMode } from '@/types/sensing';
import { listChecks } from './checks';
import { PROMPT_ORDER, type SpentPrompts } from './prompts';
import type { Readiness, Stake } from './types';

/** What works now and the single next step. Onboarding, Home, Settings and the recorder all ask this function. */
export function assessReadiness(mode: RecordingMode, phone: PermissionSnapshot, spent: SpentPrompts): Readiness {
  const checks = listChecks(mode, phone, spent);
  const faults = checks.filter((check) => check.state === 'missing');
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
    fault: faults[0] ?? null,
    offersManual: canRecord && !holds('mode'),
    prompts: PROMPT_ORDER.filter(isWorthAsking),
  };
}
