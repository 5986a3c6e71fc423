import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'suspended',
  'not_found',
  'handle_taken',
  'impossible_summary',
  'ends_in_future',
  'invite_expired',
  'own_invite',
  'not_an_image',
  'too_large',
  'rate_limited',
  'unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });
