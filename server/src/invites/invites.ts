import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH, type Invite, type Redemption } from '@driving-tracker/contract';
import { lockCaller, lockPair } from '../accounts/driver';
import type { Queryable } from '../database/database';
import { areFriends, befriend } from '../friends/friendships';
import { Refusal } from '../http/refusal';
import { isEitherBlocked } from '../safety/blocks';

const LIFETIME_MS = 7 * 24 * 3_600_000;
/** Without 0, 1, I and O, which are misread. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** One answer for every failure, so that it gives away neither a block nor which codes exist. */
const expired = () => new Refusal('invite_expired', 'This invite has expired or has been used. Ask for a new one.');

export async function createInvite(tx: Queryable, creatorId: string, now: number): Promise<Invite> {
  await lockCaller(tx, creatorId);
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const expiresAt = new Date(now + LIFETIME_MS).toISOString();
  const created = await tx.query(
    'INSERT INTO invites (code, creator_id, expires_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING code',
    [code, creatorId, expiresAt],
  );
  return created.length > 0 ? { code, expiresAt } : createInvite(tx, creatorId, now);
}

export async function redeemInvite(tx: Queryable, userId: string, code: string, now: number): Promise<Redemption> {
  const [creator] = await tx.query<{ userId: string; handle: string }>(
    `SELECT u.id AS "userId", u.handle FROM invites JOIN users u ON u.id = creator_id
     WHERE code = $1 AND expires_at > $2 AND u.suspended_reason IS NULL`,
    [code, new Date(now)],
  );
  if (!creator) throw expired();
  if (creator.userId === userId) throw new Refusal('own_invite', 'This is your own invite. Send it to a friend.');

  const pair: [string, string] = [userId, creator.userId];
  if (!(await lockPair(tx, ...pair)) || (await isEitherBlocked(tx, pair))) throw expired();
  if (await areFriends(tx, pair)) return { ...creator, alreadyFriends: true };

  const used = await tx.query('UPDATE invites SET used_by = $2 WHERE code = $1 AND used_by IS NULL RETURNING code', [
    code,
    userId,
  ]);
  if (used.length === 0) throw expired();
  await befriend(tx, pair, now);
  return { ...creator, alreadyFriends: false };
}
