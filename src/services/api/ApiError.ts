import type { ErrorCode } from '@driving-tracker/contract';
import type { ZodType } from 'zod';

/** The server's own codes, and the ways a call can fail without its answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'keychain_locked';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server will never accept this request, however often it is sent. */
export const isRefusal = (error: unknown) => failedWith(error, 'invalid_request', 'impossible_summary', 'too_large');

/** How long the server has asked to be left alone, if it has. */
export const retryAfterOf = (error: unknown) => (error instanceof ApiError ? error.retryAfterMs : null);

/** Gives the value as the schema allows it, or refuses it before anything is sent. */
export function checked<T>(schema: ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError('invalid_request', result.error.issues[0]?.message);
}
