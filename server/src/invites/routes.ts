import { inviteCodeSchema, invitePagePath, inviteSchema, redemptionSchema } from '@driving-tracker/contract';
import { z } from 'zod';
import type { Feature } from '../context';
import { perMinute } from '../http/limits';
import { OPEN_TO_ALL } from '../http/openApi';
import { replies } from '../http/replies';
import { createInvite, redeemInvite } from './invites';
import { invitePage } from './page';

const params = z.object({ code: inviteCodeSchema });

export const inviteRoutes: Feature = async (app, { db, now }) => {
  app.post(
    '/invites',
    { config: perMinute(30), schema: { summary: 'Make a single-use invite', response: replies(inviteSchema) } },
    ({ driver }) => db.transaction((tx) => createInvite(tx, driver.id, now())),
  );

  app.post(
    '/invites/:code/redeem',
    { config: perMinute(10), schema: { summary: 'Accept an invite', params, response: replies(redemptionSchema) } },
    (request) => db.transaction((tx) => redeemInvite(tx, request.driver.id, request.params.code, now())),
  );
};

export const invitePageRoutes: Feature = async (app, { config }) => {
  app.get(
    invitePagePath(':code'),
    { schema: { summary: 'The page that an invite link opens', ...OPEN_TO_ALL, params } },
    (request, reply) => {
      const language = request.headers['accept-language']?.startsWith('ja') ? 'ja' : 'en';
      const page = invitePage(request.params.code, language, config.previewDir !== undefined);
      return reply.type('text/html; charset=utf-8').send(page);
    },
  );
};
