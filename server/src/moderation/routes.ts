import {
  driverFilterSchema,
  driverListSchema,
  reportFilterSchema,
  reportQueueSchema,
  suspensionSchema,
  verdictSchema,
} from '@driving-tracker/contract/moderation';
import { z } from 'zod';
import type { Feature } from '../context';
import { replies, repliesEmpty } from '../http/replies';
import { decide, setSuspension } from './actions';
import { requireModerator } from './credential';
import { listDrivers, listReports, reportedPhoto } from './queue';

const aReport = z.object({ reportId: z.uuid() });
const aDriver = z.object({ userId: z.uuid() });

export const moderationRoutes: Feature = async (app, { db, now, config }) => {
  // After the rate limit's hook, so that wrong guesses count towards it.
  app.addHook('preParsing', async (request) => requireModerator(request, config.moderatorToken));

  app.get(
    '/moderation/reports',
    { schema: { summary: 'The report queue', querystring: reportFilterSchema, response: replies(reportQueueSchema) } },
    async ({ query }) => ({ reports: await listReports(db, query.state, query.offset) }),
  );

  app.get(
    '/moderation/reports/:reportId/photo',
    { schema: { summary: 'A photo as it was reported', params: aReport } },
    async ({ params }, reply) => {
      const jpeg = await reportedPhoto(db, params.reportId);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.post(
    '/moderation/reports/:reportId/verdict',
    { schema: { summary: 'Action or dismiss a report', params: aReport, body: verdictSchema, response: repliesEmpty } },
    async ({ params, body }, reply) => {
      await db.transaction((tx) => decide(tx, params.reportId, body, now()));
      return reply.status(204).send();
    },
  );

  app.get(
    '/moderation/drivers',
    { schema: { summary: 'Find drivers', querystring: driverFilterSchema, response: replies(driverListSchema) } },
    async ({ query }) => ({ drivers: await listDrivers(db, query.handle, query.offset) }),
  );

  app.post(
    '/moderation/drivers/:userId/suspension',
    { schema: { summary: 'Suspend a driver', params: aDriver, body: suspensionSchema, response: repliesEmpty } },
    async ({ params, body }, reply) => {
      await db.transaction((tx) => setSuspension(tx, params.userId, body.reason, now()));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/moderation/drivers/:userId/suspension',
    { schema: { summary: 'Reinstate a driver', params: aDriver, response: repliesEmpty } },
    async ({ params }, reply) => {
      await db.transaction((tx) => setSuspension(tx, params.userId, null, now()));
      return reply.status(204).send();
    },
  );
};
