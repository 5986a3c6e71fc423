import { createHmac, randomBytes } from 'node:crypto';
import type { Credentials, SignUp } from '@driving-tracker/contract';
import { hasErrorCode, type Database, type Queryable } from '../database/database';
import { Refusal } from '../http/refusal';
import { hashSecret } from '../http/secrets';

const RETRY_WINDOW_MS = 24 * 3_600_000;
const UNIQUE_VIOLATION = '23505';

/** Derived, so that a retry gets the same token although neither it nor the key is stored. */
const deriveToken = (salt: Buffer, signUpKey = '') => createHmac('sha256', salt).update(signUpKey).digest('base64url');

async function resume(tx: Queryable, handle: string, signUpKey: string, now: number): Promise<Credentials | undefined> {
  await tx.query('SELECT pg_advisory_xact_lock($1)', [hashSecret(signUpKey).readInt32BE()]);
  // The user may have typed another handle since the reply was lost.
  const [earlier] = await tx.query<{ id: string; salt: Buffer }>(
    `UPDATE users SET handle = CASE WHEN suspended_reason IS NULL THEN $2 ELSE handle END
     FROM sign_up_keys WHERE key_hash = $1 AND expires_at > $3 AND id = user_id RETURNING id, salt`,
    [hashSecret(signUpKey), handle, new Date(now)],
  );
  return earlier && { userId: earlier.id, token: deriveToken(earlier.salt, signUpKey) };
}

async function create(tx: Queryable, { handle, signUpKey }: SignUp, now: number): Promise<Credentials> {
  const userId = crypto.randomUUID();
  const salt = randomBytes(32);
  const token = deriveToken(salt, signUpKey);
  await tx.query('INSERT INTO users (id, handle, token_hash, created_at) VALUES ($1, $2, $3, $4)', [
    userId,
    handle,
    hashSecret(token),
    new Date(now),
  ]);
  if (!signUpKey) return { userId, token };
  await tx.query(
    `INSERT INTO sign_up_keys (key_hash, user_id, salt, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (key_hash) DO UPDATE SET user_id = $2, salt = $3, expires_at = $4`,
    [hashSecret(signUpKey), userId, salt, new Date(now + RETRY_WINDOW_MS)],
  );
  return { userId, token };
}

export async function signUp(db: Database, request: SignUp, now: number): Promise<Credentials> {
  const { handle, signUpKey } = request;
  try {
    return await db.transaction(async (tx) => {
      const resumed = signUpKey ? await resume(tx, handle, signUpKey, now) : undefined;
      return resumed ?? create(tx, request, now);
    });
  } catch (error) {
    throw hasErrorCode(error, UNIQUE_VIOLATION) ? new Refusal('handle_taken', `The handle ${handle} is taken`) : error;
  }
}
