import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from './context';
import { settleDueLeagues } from './leagues/settlement';

const INTERVAL_MS = 60_000;

/** Settles leagues and drops what has expired, now and every minute. Returns a function that stops it. */
export function startUpkeep({ db, now }: Context, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function runOnce() {
    await settleDueLeagues(db, now(), signal);
    await db.query('DELETE FROM invites WHERE expires_at <= $1', [new Date(now())]);
    await db.query('DELETE FROM sign_up_keys WHERE expires_at <= $1', [new Date(now())]);
  }

  async function repeat() {
    while (!signal.aborted) {
      await runOnce().catch((error: Error) => log.error({ stack: error.stack }, 'upkeep failed and will run again'));
      await setTimeout(INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = repeat();
  return () => {
    stopping.abort();
    return running;
  };
}
