import { timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';
import { bearerToken, hashSecret } from '../http/secrets';

/** With no credential configured, nobody is a moderator. */
export function requireModerator(request: FastifyRequest, credential: string | undefined): void {
  const offered = bearerToken(request);
  if (credential && offered && timingSafeEqual(hashSecret(offered), hashSecret(credential))) return;
  throw new Refusal('unauthorized', 'The moderator credential is missing or wrong');
}
