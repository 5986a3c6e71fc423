import pg from 'pg';

export interface Queryable {
  query: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;
}

export interface Database extends Queryable {
  /** `work` is run again after a deadlock, so it must change nothing but the database. */
  transaction: <Result>(work: (tx: Queryable) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** The database could not be reached, or went away mid-statement. Trying again later may work. */
export class DatabaseUnavailable extends Error {}

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
/** Connection, resource and shutdown errors. */
const OUTAGE_CODES = /^(08|53|57)/;

export const hasErrorCode = (error: unknown, code: string) => error instanceof pg.DatabaseError && error.code === code;

function rethrow(error: Error): never {
  if (error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable(`The database is unavailable: ${error.message}`);
}

const statementNames = new Map<string, string>();

/** Every statement is prepared once for each connection. */
function preparing(client: pg.Pool | pg.PoolClient): Queryable {
  return {
    async query<Row extends object>(text: string, values?: unknown[]) {
      const name = statementNames.get(text) ?? `s${statementNames.size}`;
      statementNames.set(text, name);
      const { rows } = await client.query({ name, text, values }).catch(rethrow);
      return rows as Row[];
    },
  };
}

export function databaseOn(pool: pg.Pool, afterClose?: () => Promise<void>): Database {
  // A dropped connection fails its own statement and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  async function transaction<Result>(work: (tx: Queryable) => Promise<Result>, retries: number): Promise<Result> {
    const client = await pool.connect().catch(rethrow);
    let isBroken = false;
    try {
      await client.query('BEGIN').catch(rethrow);
      const result = await work(preparing(client));
      await client.query('COMMIT').catch(rethrow);
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      if (retries === 0 || !hasErrorCode(error, DEADLOCK)) throw error;
    } finally {
      client.release(isBroken);
    }
    return transaction(work, retries - 1);
  }

  return {
    ...preparing(pool),
    transaction: (work) => transaction(work, DEADLOCK_RETRIES),
    async close() {
      await pool.end();
      await afterClose?.();
    },
  };
}
