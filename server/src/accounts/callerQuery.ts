import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';
import { unknownToken, type Driver } from './driver';

export interface Caller {
  tokenHash: Buffer;
  allowSuspended: boolean;
}

/**
 * Makes a query that checks the token and reads for its owner in one round trip, which is most of a call's cost.
 * `sql` gives one row. It sees the owner's row as `caller`, and its values start at `$2`.
 */
export function callerQuery<Row extends object>(sql: string) {
  const statement = `
    SELECT caller.id, caller.utc_offset_min AS "utcOffsetMin", caller.suspended_reason AS "suspendedReason", found.*
    FROM users caller, LATERAL (${sql}) AS found WHERE caller.token_hash = $1`;

  return async (db: Queryable, caller: Caller, values: unknown[] = []): Promise<Driver & Row> => {
    type Found = Driver & Row & { suspendedReason: string | null };
    const [row] = await db.query<Found>(statement, [caller.tokenHash, ...values]);
    if (!row) throw unknownToken();
    if (row.suspendedReason !== null && !caller.allowSuspended) throw new Refusal('suspended', row.suspendedReason);
    return row;
  };
}

/** An SQL expression for the week that the caller's clock shows at a moment. */
export const callersWeekAt = (momentSql: string) =>
  `to_char((${momentSql}) AT TIME ZONE 'UTC' + caller.utc_offset_min * interval '1 minute', 'IYYY-"W"IW')`;
