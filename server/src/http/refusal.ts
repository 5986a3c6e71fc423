import type { ErrorCode } from '@driving-tracker/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../database/database';

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  own_invite: 400,
  unauthorized: 401,
  suspended: 403,
  not_found: 404,
  handle_taken: 409,
  invite_expired: 410,
  too_large: 413,
  not_an_image: 415,
  impossible_summary: 422,
  ends_in_future: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};
const OUTAGE_RETRY_AFTER_S = 5;

/** An error whose code and message are meant for the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const statusOf = (error: FastifyError | Refusal) =>
  error instanceof Refusal ? STATUS[error.code] : (error.statusCode ?? 500);

export const isFaultOfBody = (error: FastifyError | Refusal) => [400, 413, 415, 422].includes(statusOf(error));

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const status = statusOf(error);
  if (error instanceof DatabaseUnavailable)
    return new Refusal('unavailable', 'The database is unavailable. Try again.');
  if (status === 413) return new Refusal('too_large', `The body is over ${request.routeOptions.bodyLimit} bytes`);
  if (status < 500) return new Refusal('invalid_request', error.message);
  return new Refusal('internal', 'Something went wrong on the server');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = error instanceof Refusal ? error : toRefusal(error, request);
  // Only the stack: a database error's other fields can quote a driver's row.
  if (STATUS[code] >= 500) request.log.error({ stack: error.stack }, 'request failed');
  if (code === 'unavailable') reply.header('retry-after', OUTAGE_RETRY_AFTER_S);
  reply.status(STATUS[code]).send({ code, message });
}
