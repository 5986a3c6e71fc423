import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from './types';

export function connectTo(database: SqlJsDatabase): SqlConnection {
  return {
    exec: async (script) => void database.exec(script),
    run: async (sql, params) => void database.run(sql, params),
    async all<Row>(sql: string, params: SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        params,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
}

/** The same SQLite in Node, for replay and tests. Keep the connection to keep the data across a restart. */
export async function openMemoryDatabase(): Promise<SqlConnection> {
  return connectTo(new (await initSqlJs()).Database());
}
