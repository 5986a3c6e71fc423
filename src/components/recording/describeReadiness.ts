import type { Dictionary } from '@/i18n';
import type { Fault, Readiness, Stake } from '@/recording/readiness/types';
import type { Tone } from '@/theme';
import type { PhonePlatform } from '@/types/permissions';

export const STAKE_TONES = { recording: 'bad', mode: 'warning', comfort: 'neutral' } satisfies Record<Stake, Tone>;

/** What the fault costs and, where no prompt can mend it, what to change. */
export function explainFault(
  { requirement, stake, remedy }: Fault,
  platform: PhonePlatform,
  words: Dictionary,
): string {
  const text = words.recording.requirements[requirement];
  const effect = requirement === 'motion' && stake === 'comfort' ? words.recording.optionalMotion : text.effect;
  if (remedy.type === 'prompt') return effect;
  return `${effect}\n${'where' in text ? text.where : text[platform]}`;
}

export function verdictOf({ canRecord, fault }: Readiness) {
  if (!canRecord) return 'blocked';
  return fault?.stake === 'mode' ? 'limited' : 'ready';
}
