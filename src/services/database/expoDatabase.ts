import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './types';

/** On a phone, pass a directory that backups skip. */
export async function openExpoDatabase(directory?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync('drives.db', {}, directory);
  // One append for each fix, where a rollback journal would write and flush twice.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA journal_size_limit = 0');
  return {
    exec: (script) => database.execAsync(script),
    run: async (sql, params) => void (await database.runAsync(sql, params)),
    all: (sql, params) => database.getAllAsync(sql, params),
  };
}
