import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';

export interface Driver {
  id: string;
  utcOffsetMin: number;
}

export const unknownToken = () => new Refusal('unauthorized', 'This call needs the token of an existing account');

/** Makes changes to these drivers take turns, across servers too. Leaves out any that no longer exist. */
export function lockDrivers(tx: Queryable, ids: [string] | [string, string]): Promise<Driver[]> {
  return tx.query<Driver>(
    `UPDATE users SET revision = revision + 1
     WHERE id IN (SELECT id FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE)
     RETURNING id, utc_offset_min AS "utcOffsetMin"`,
    [ids[0], ids.at(-1)],
  );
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
