import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';
import { bearerToken, hashSecret } from '../http/secrets';

export interface Driver {
  id: string;
  utcOffsetMin: number;
  suspendedReason: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Set only on routes that need a driver's token. */
    driver: Driver;
  }
  interface FastifyContextConfig {
    allowSuspended?: boolean;
  }
}

const SELECT_DRIVER = `SELECT id, utc_offset_min AS "utcOffsetMin", suspended_reason AS "suspendedReason" FROM users`;

export const unknownToken = () => new Refusal('unauthorized', 'This call needs the token of an existing account');

export async function authenticate(db: Queryable, request: FastifyRequest): Promise<void> {
  const token = bearerToken(request);
  const [driver] = token ? await db.query<Driver>(`${SELECT_DRIVER} WHERE token_hash = $1`, [hashSecret(token)]) : [];
  if (!driver) throw unknownToken();
  if (driver.suspendedReason !== null && !request.routeOptions.config.allowSuspended) {
    throw new Refusal('suspended', driver.suspendedReason);
  }
  request.driver = driver;
}

/** Makes changes to these drivers take turns, across servers too. Leaves out any that no longer exist. */
export function lockDrivers(tx: Queryable, ids: [string] | [string, string]): Promise<Driver[]> {
  return tx.query<Driver>(`${SELECT_DRIVER} WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE`, [ids[0], ids.at(-1)]);
}

export async function lockCaller(tx: Queryable, id: string): Promise<Driver> {
  const [driver] = await lockDrivers(tx, [id]);
  if (!driver) throw unknownToken();
  return driver;
}

/** Locks the caller and another driver, and gives the other one if they exist. */
export async function lockPair(tx: Queryable, callerId: string, otherId: string): Promise<Driver | undefined> {
  const drivers = await lockDrivers(tx, [callerId, otherId]);
  if (!drivers.some(({ id }) => id === callerId)) throw unknownToken();
  return drivers.find(({ id }) => id === otherId.toLowerCase());
}
