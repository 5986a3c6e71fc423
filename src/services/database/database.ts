import { createSerial } from '@/utils/serial';
import { MIGRATIONS } from './migrations';
import type { Database, SqlConnection } from './types';

async function atomically<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.run('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.run('COMMIT', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has often rolled back already, and then refuses to do so again.
    await connection.run('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection) {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('These drives were saved by a newer version. Update the app.');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await atomically(connection, () => connection.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  // With secure_delete, a deleted route is overwritten and not just unlinked.
  await connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(connection);
  const inTurn = createSerial();
  return {
    run: (sql, params) => inTurn(() => connection.run(sql, params)),
    all: (sql, params) => inTurn(() => connection.all(sql, params)),
    transaction: (work) => inTurn(() => atomically(connection, () => work(connection))),
    // On a full disk this can fail, and the next one catches up.
    scrub: () => inTurn(() => connection.exec('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined),
  };
}
