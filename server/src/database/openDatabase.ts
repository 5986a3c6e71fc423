import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../config/packageFiles';
import { databaseOn, type Database } from './database';
import { startEmbedded } from './embedded';

const CONNECT_TIMEOUT_MS = 10_000;

async function migrate(pool: pg.Pool): Promise<void> {
  const dbClient = await pool.connect();
  await runner({
    dbClient,
    dir: MIGRATIONS_DIR,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several servers may start at once.
    advisoryLockMode: 'wait',
    log: () => undefined,
  }).finally(() => dbClient.release());
}

/** Opens the PostgreSQL that `databaseUrl` names, or else the embedded one, and brings its tables up to date. */
export async function openDatabase(place: { databaseUrl?: string; dataDir?: string }): Promise<Database> {
  const embedded = place.databaseUrl ? undefined : await startEmbedded(place.dataDir);
  const pool = new pg.Pool(
    embedded?.pool ?? {
      connectionString: place.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    },
  );
  const db = databaseOn(pool, embedded?.stop);
  try {
    await migrate(pool);
  } catch (error) {
    await db.close();
    throw new Error(`Could not open the database: ${String(error)}`, { cause: error });
  }
  return db;
}
