import { blockListSchema, blockRequestSchema, reportRequestSchema } from '@driving-tracker/contract';
import type { Feature } from '../context';
import { perMinute } from '../http/limits';
import { replies, repliesEmpty } from '../http/replies';
import { block, listBlocks, unblock } from './blocks';
import { fileReport } from './reports';

export const safetyRoutes: Feature = async (app, { db, now }) => {
  app.get('/blocks', { schema: { summary: 'Drivers you blocked', response: replies(blockListSchema) } }, ({ driver }) =>
    listBlocks(db, driver.id),
  );

  app.post(
    '/blocks',
    { schema: { summary: 'Block a driver', body: blockRequestSchema, response: repliesEmpty } },
    async ({ driver, body }, reply) => {
      await db.transaction((tx) => block(tx, driver.id, body.blockedId, now()));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:blockedId',
    { schema: { summary: 'Unblock a driver', params: blockRequestSchema, response: repliesEmpty } },
    async ({ driver, params }, reply) => {
      await unblock(db, driver.id, params.blockedId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/reports',
    {
      config: perMinute(10),
      schema: { summary: 'Report a driver', body: reportRequestSchema, response: repliesEmpty },
    },
    async ({ driver, body }, reply) => {
      await db.transaction((tx) => fileReport(tx, driver.id, body, now()));
      return reply.status(204).send();
    },
  );
};
