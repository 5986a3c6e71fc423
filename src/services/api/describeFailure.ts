import type { Dictionary } from '@/i18n';
import { ApiError } from './ApiError';

/** One sentence for the driver. Anything that is not an `ApiError` came from the phone's storage. */
export function describeFailure(error: unknown, words: Dictionary): string {
  if (!(error instanceof ApiError)) return words.common.saveFailed;
  if (error.code === 'suspended') return words.account.suspendedBecause(error.message);
  return words.account.failures[error.code];
}
