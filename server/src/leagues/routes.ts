import { leagueSchema } from '@driving-tracker/contract';
import { CHECKS_OWN_TOKEN } from '../accounts/authentication';
import type { Feature } from '../context';
import { replies } from '../http/replies';
import { readLeague } from './table';

export const leagueRoutes: Feature = async (app, { db, now }) => {
  app.get(
    '/league',
    { config: CHECKS_OWN_TOKEN, schema: { summary: 'Your league this week', response: replies(leagueSchema) } },
    ({ caller }) => readLeague(db, caller, now()),
  );
};
