export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, sql.js in Node. Callers take turns themselves. */
export interface SqlConnection {
  exec: (script: string) => Promise<void>;
  run: (sql: string, params: SqlValue[]) => Promise<void>;
  all: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
}

export type Queries = Pick<SqlConnection, 'run' | 'all'>;

/** The one writer: every query and transaction waits for the one before. */
export interface Database extends Queries {
  /** All or nothing. Inside `work`, use only the queries that it is given. */
  transaction: <T>(work: (queries: Queries) => Promise<T>) => Promise<T>;
  /** Deleted rows stay readable in the file and its log until this is called. Never rejects. */
  scrub: () => Promise<void>;
}
