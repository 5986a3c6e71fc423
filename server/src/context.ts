import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from './config/config';
import type { Database } from './database/database';

export interface Context {
  db: Database;
  /** The only source of time: no statement reads the database's clock. */
  now: () => number;
  config: Config;
}

export type Feature = FastifyPluginAsyncZod<Context>;
