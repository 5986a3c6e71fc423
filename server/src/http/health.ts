import { z } from 'zod';
import type { Feature } from '../context';
import { OPEN_TO_ALL } from './openApi';
import { replies } from './replies';

const response = replies(z.object({ status: z.literal('ok') }));

export const healthRoutes: Feature = async (app, { db }) => {
  app.get(
    '/health',
    { logLevel: 'warn', schema: { summary: 'Whether the database answers', ...OPEN_TO_ALL, response } },
    async () => {
      await db.query('SELECT 1');
      return { status: 'ok' as const };
    },
  );
};
