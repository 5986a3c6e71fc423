import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** The route's pattern alone: a real path can hold an invite code or a photo's id, and an address is a place. */
export const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url });

/** One line for each refusal. Successes are left to `debug`, since a line costs a tenth of a busy call. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const level = error || reply.statusCode >= 400 ? 'info' : 'debug';
    request.log[level]({ req: request, status: reply.statusCode, ms: reply.elapsedTime });
  }
}
