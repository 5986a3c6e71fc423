import type { League, Profile } from '@driving-tracker/contract';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config/config';
import { MIGRATIONS_DIR } from '../config/packageFiles';
import { DAY, summaryOf } from '../testing/world';
import { databaseOn } from './database';
import { startEmbedded } from './embedded';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const ID = '7b0f3f0e-1c1d-4a3e-9d55-0b1f6c2a7e11';

const FIRST_SCHEMA_ROWS = `
  INSERT INTO users (id, handle, token_hash, created_at) VALUES ('${ID}', 'keeper', sha256('token'), '2026-12-01');
  INSERT INTO trip_summaries
    SELECT '${ID}', gen_random_uuid(), to_char(day, 'IYYY-"W"IW'), 5000, 600, 90, day, day, day
    FROM generate_series(timestamp '2026-12-17', '2027-01-05', '1 day') AS day;
  INSERT INTO leagues VALUES ('${ID}', '2027-W01', 3, 1, '2027-01-11Z');
  INSERT INTO driver_weeks VALUES ('${ID}', '2027-W01', 10000, 10000, 900000, '2027-01-05Z', '2027-01-11Z', '${ID}', false)`;

it('carries a driver of the first schema, with their streak and seat, through every later migration', async () => {
  const embedded = await startEmbedded();
  const pool = new pg.Pool(embedded.pool);
  const db = databaseOn(pool, embedded.stop);
  onTestFinished(db.close);
  const dbClient = await pool.connect();
  const migrations = { dbClient, dir: MIGRATIONS_DIR, migrationsTable: 'migrations', log: () => undefined };
  await runner({ ...migrations, direction: 'up', count: 1 });
  await dbClient.query(FIRST_SCHEMA_ROWS);
  await runner({ ...migrations, direction: 'up' });
  dbClient.release();

  const app = await buildApp({ db, config: readConfig({ LOG_LEVEL: 'error' }), now: () => NOW + DAY });
  const headers = { authorization: 'Bearer token' };
  await app.inject({ method: 'POST', url: '/trips/summary', headers, body: summaryOf(8000, NOW) });
  expect((await app.inject({ url: '/me', headers })).json<Profile>().streak).toMatchObject({ current: 21, best: 21 });
  expect((await app.inject({ url: '/league', headers })).json<League>()).toMatchObject({
    tier: 3,
    standings: [{ handle: 'keeper', distanceM: 18_000 }],
  });
});
