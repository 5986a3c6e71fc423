import type { Writable } from 'node:stream';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { requireDriver } from './accounts/authentication';
import { accountRoutes, signUpRoutes } from './accounts/routes';
import type { Context, Feature } from './context';
import { friendRoutes } from './friends/routes';
import { healthRoutes } from './http/health';
import { MAX_JSON_BYTES, rateLimits } from './http/limits';
import { describeApi } from './http/openApi';
import { Refusal, sendError } from './http/refusal';
import { serializeReplies } from './http/replies';
import { describeRequest, RequestLog } from './http/requestLog';
import { addDataHeaders, addPageHeaders } from './http/securityHeaders';
import { invitePageRoutes, inviteRoutes } from './invites/routes';
import { leagueRoutes } from './leagues/routes';
import { moderationRoutes } from './moderation/routes';
import { photoDownloadRoutes, photoUploadRoutes } from './photos/routes';
import { safetyRoutes } from './safety/routes';
import { siteRoutes } from './sites/routes';
import { summaryRoutes } from './summaries/routes';

const REQUEST_TIMEOUT_MS = 120_000;

const FOR_DRIVERS = [
  accountRoutes,
  summaryRoutes,
  leagueRoutes,
  friendRoutes,
  inviteRoutes,
  safetyRoutes,
  photoUploadRoutes,
];
const FOR_BROWSERS = [moderationRoutes, invitePageRoutes, photoDownloadRoutes, siteRoutes];

const driverRoutes: Feature = async (app, context) => {
  requireDriver(app, context.db);
  for (const feature of FOR_DRIVERS) await app.register(feature, context);
};

const browserRoutes: Feature = async (app, context) => {
  app.addHook('onRequest', addPageHeaders);
  for (const feature of FOR_BROWSERS) await app.register(feature, context);
};

const FEATURES = [healthRoutes, signUpRoutes, driverRoutes, browserRoutes];

/** Many clients label every request as JSON, also one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    void parseJson(request, body, done);
  });
}

export async function buildApp(context: Context, logStream?: Writable): Promise<FastifyInstance> {
  const { logLevel, trustedProxies, corsOrigins } = context.config;
  const app = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: { req: describeRequest } },
    logController: new RequestLog(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializeReplies);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found', 'No such route')));
  app.decorateRequest('caller').decorateRequest('driver');
  app.addHook('onRequest', addDataHeaders);
  acceptEmptyJson(app);

  if (corsOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: corsOrigins, methods, exposedHeaders: 'retry-after' });
  }
  await app.register(rateLimit, rateLimits);
  await describeApi(app);
  for (const feature of FEATURES) await app.register(feature, context);
  return app;
}
