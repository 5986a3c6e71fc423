import { leagueSchema } from '@driving-tracker/contract';
import type { Feature } from '../context';
import { replies } from '../http/replies';
import { readLeague } from './table';

export const leagueRoutes: Feature = async (app, { db, now }) => {
  app.get('/league', { schema: { summary: 'Your league this week', response: replies(leagueSchema) } }, ({ driver }) =>
    readLeague(db, driver, now()),
  );
};
