export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, sql.js in Node. Callers take turns themselves. */
export interface SqlConnection {
  exec: (script: string) => Promise<void>;
  run: (sql: string, params: SqlValue[]) => Promise<void>;
  all: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
}
