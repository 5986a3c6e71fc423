import { rankChangeSchema, tripSummarySchema } from '@driving-tracker/contract';
import type { Feature } from '../context';
import { replies, repliesEmpty } from '../http/replies';
import { assertPlausible } from './plausibility';
import { addSummary, removeSummary } from './summaryStore';

export const summaryRoutes: Feature = async (app, { db, now }) => {
  app.post(
    '/trips/summary',
    { schema: { summary: 'Count a trip', body: tripSummarySchema, response: replies(rankChangeSchema) } },
    async ({ driver, body }) => {
      assertPlausible(body, now());
      return db.transaction((tx) => addSummary(tx, driver.id, body, now()));
    },
  );

  app.delete(
    '/trips/summary/:tripId',
    {
      schema: { summary: 'Withdraw a trip', params: tripSummarySchema.pick({ tripId: true }), response: repliesEmpty },
    },
    async ({ driver, params }, reply) => {
      await db.transaction((tx) => removeSummary(tx, driver.id, params.tripId, now()));
      return reply.status(204).send();
    },
  );
};
