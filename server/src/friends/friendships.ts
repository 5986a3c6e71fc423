import type { Queryable } from '../database/database';

type Pair = [string, string];

const ORDERED_PAIR = 'least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid)';

export async function areFriends(db: Queryable, pair: Pair): Promise<boolean> {
  const rows = await db.query(`SELECT 1 FROM friendships WHERE (user_a, user_b) = (${ORDERED_PAIR})`, pair);
  return rows.length > 0;
}

export async function befriend(db: Queryable, pair: Pair, now: number): Promise<void> {
  await db.query(`INSERT INTO friendships (user_a, user_b, created_at) VALUES (${ORDERED_PAIR}, $3)`, [
    ...pair,
    new Date(now),
  ]);
}

export async function endFriendship(db: Queryable, pair: Pair): Promise<void> {
  await db.query(`DELETE FROM friendships WHERE (user_a, user_b) = (${ORDERED_PAIR})`, pair);
}
