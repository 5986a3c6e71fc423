import { rankChangeSchema, tripSummarySchema } from '@driving-tracker/contract';
import { CHECKS_OWN_TOKEN } from '../accounts/authentication';
import type { Feature } from '../context';
import { replies, repliesEmpty } from '../http/replies';
import { assertPlausible } from './plausibility';
import { addSummary, removeSummary } from './summaryStore';

export const summaryRoutes: Feature = async (app, { db, now }) => {
  app.post(
    '/trips/summary',
    {
      config: CHECKS_OWN_TOKEN,
      schema: { summary: 'Count a trip', body: tripSummarySchema, response: replies(rankChangeSchema) },
    },
    async ({ caller, body }) => {
      assertPlausible(body, now());
      return addSummary(db, caller, body, now());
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
