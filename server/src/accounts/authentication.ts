import type { FastifyError, FastifyInstance } from 'fastify';
import type { Queryable } from '../database/database';
import { isFaultOfBody } from '../http/refusal';
import { bearerToken, hashSecret } from '../http/secrets';
import { callerQuery, type Caller } from './callerQuery';
import { unknownToken, type Driver } from './driver';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes that need a driver's token. */
    caller: Caller;
    /** The token's owner. Set on those routes too, unless they check the token themselves. */
    driver: Driver;
  }
  interface FastifyContextConfig {
    allowSuspended?: boolean;
    checksOwnToken?: boolean;
  }
}

/** The config of a route that starts with a `callerQuery`. */
export const CHECKS_OWN_TOKEN = { checksOwnToken: true };

const findDriver = callerQuery('SELECT');

/** Makes every route of this scope need a driver's token. */
export function requireDriver(app: FastifyInstance, db: Queryable): void {
  app.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    if (!token) throw unknownToken();
    const { allowSuspended = false, checksOwnToken } = request.routeOptions.config;
    request.caller = { tokenHash: hashSecret(token), allowSuspended };
    if (!checksOwnToken) request.driver = await findDriver(db, request.caller);
  });

  // A bad token is answered as such, also when the body was refused before the route could check it.
  app.setErrorHandler(async (error: FastifyError, request) => {
    if (request.routeOptions.config.checksOwnToken && isFaultOfBody(error)) await findDriver(db, request.caller);
    throw error;
  });
}
