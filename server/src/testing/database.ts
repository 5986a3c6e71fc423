import pg from 'pg';
import { openDatabase } from '../database/openDatabase';

export const POSTGRES_URL = process.env.DATABASE_URL;

async function administer(sql: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A database of its own on the PostgreSQL that DATABASE_URL names, or else PGlite in memory. */
export async function openScratchDatabase() {
  if (!POSTGRES_URL) {
    const db = await openDatabase({});
    return { db, url: undefined, drop: db.close };
  }
  const name = `scratch_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const db = await openDatabase({ databaseUrl: url });
  return { db, url, drop: () => db.close().then(() => administer(`DROP DATABASE ${name} WITH (FORCE)`)) };
}
