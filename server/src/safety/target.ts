import { lockPair } from '../accounts/driver';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';

/** Locks the caller and the driver whom they are blocking or reporting. */
export async function lockTarget(tx: Queryable, callerId: string, targetId: string): Promise<void> {
  const target = await lockPair(tx, callerId, targetId);
  if (!target) throw new Refusal('not_found', 'This driver no longer exists');
  if (target.id === callerId) throw new Refusal('invalid_request', 'You cannot block or report yourself');
}
