import type { BlockList } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { endFriendship } from '../friends/friendships';
import { lockTarget } from './target';

export async function isEitherBlocked(db: Queryable, pair: [string, string]): Promise<boolean> {
  const rows = await db.query(
    'SELECT 1 FROM blocks WHERE (blocker_id = $1 AND blocked_id = $2) OR (blocker_id = $2 AND blocked_id = $1)',
    pair,
  );
  return rows.length > 0;
}

export async function block(tx: Queryable, blockerId: string, blockedId: string, now: number): Promise<void> {
  await lockTarget(tx, blockerId, blockedId);
  await tx.query('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    blockerId,
    blockedId,
    new Date(now),
  ]);
  await endFriendship(tx, [blockerId, blockedId]);
}

export async function unblock(db: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

export async function listBlocks(db: Queryable, blockerId: string): Promise<BlockList> {
  const rows = await db.query<{ blockedId: string; createdAt: Date }>(
    `SELECT blocked_id AS "blockedId", created_at AS "createdAt" FROM blocks
     WHERE blocker_id = $1 ORDER BY created_at DESC`,
    [blockerId],
  );
  return { blocks: rows.map(({ blockedId, createdAt }) => ({ blockedId, createdAt: createdAt.toISOString() })) };
}
