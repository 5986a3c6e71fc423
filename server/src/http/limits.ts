import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import { Refusal } from './refusal';

export const MAX_JSON_BYTES = 16 * 1024;

const MINUTE_MS = 60_000;
const CALLS_PER_DRIVER = 1200;
/** Many phones share one carrier address, and a league table loads 30 photos. */
const CALLS_PER_ADDRESS = 12_000;

/** A route's own limit: for each driver where the route has one, else for each address. */
export const perMinute = (max: number) => ({ rateLimit: { max, timeWindow: MINUTE_MS } });

export const rateLimits: RateLimitPluginOptions = {
  timeWindow: MINUTE_MS,
  max: (request) => (request.caller ? CALLS_PER_DRIVER : CALLS_PER_ADDRESS),
  keyGenerator: (request) => request.caller?.tokenHash.toString('base64') ?? request.ip,
  errorResponseBuilder: (_request, { after }) =>
    new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
};
