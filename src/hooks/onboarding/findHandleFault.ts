import { handleSchema } from '@driving-tracker/contract';

export type HandleFault = 'badCharacters' | 'tooShort' | 'tooLong';

/** Names the contract's objection to a handle, so that it can be worded in the driver's language. */
export function findHandleFault(typed: string): HandleFault | null {
  const codes = handleSchema.safeParse(typed).error?.issues.map((issue) => issue.code);
  if (!codes) return null;
  if (codes.includes('invalid_format')) return 'badCharacters';
  return codes.includes('too_big') ? 'tooLong' : 'tooShort';
}
