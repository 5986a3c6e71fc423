import type { Dictionary } from '@/i18n';
import type { Fault, Readiness, Stake } from '@/recording/readiness/types';
import type { ReadinessState } from '@/services/permissions/openReadiness';
import type { Tone } from '@/theme';

export const STAKE_TONES = { recording: 'bad', mode: 'warning', comfort: 'neutral' } satisfies Record<Stake, Tone>;

/** What the fault costs and, where no prompt can mend it, what to change. */
export function explainFault(
  { requirement, stake, remedy }: Fault,
  { platform, checks }: ReadinessState,
  words: Dictionary,
): string {
  const { requirements, optionalMotion } = words.recording;
  const effect = requirement === 'motion' && stake === 'comfort' ? optionalMotion : requirements[requirement].effect;
  if (remedy.type === 'prompt') return effect;
  // Both are choices on one page of Settings, so asking for While Using first would cost a second visit.
  const wantsAlways = requirement === 'whileUsing' && checks.some((check) => check.requirement === 'always');
  const step = requirements[wantsAlways ? 'always' : requirement];
  return `${effect}\n${'where' in step ? step.where : step[platform]}`;
}

export function verdictOf({ canRecord, fault }: Readiness) {
  if (!canRecord) return 'blocked';
  return fault?.stake === 'mode' ? 'limited' : 'ready';
}
