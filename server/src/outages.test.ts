import { setTimeout } from 'node:timers/promises';
import type { Credentials, FriendsBoard, League } from '@driving-tracker/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { POSTGRES_BIN, startCluster } from './testing/cluster';
import { startServerProcess, type ServerProcess } from './testing/serverProcess';
import { summaryOf } from './testing/world';

const PHONES = 50;
const TRIP_M = 1000;
const TRIPS_AFTER_OUTAGE = 3;

describe.runIf(POSTGRES_BIN)(`${PHONES} phones that are syncing`, () => {
  let cluster: Awaited<ReturnType<typeof startCluster>>;
  let server: ServerProcess;
  let handles = 0;
  let retries = 0;

  const startServer = async () => void (server = await startServerProcess({ DATABASE_URL: cluster.url }));
  beforeAll(async () => {
    cluster = await startCluster();
    await startServer();
    return () => server.stop().then(cluster.remove);
  });

  /** As the phone's queue does. No reply and 503 are the only failures that an outage may cause. */
  async function insist<Reply>(...request: Parameters<ServerProcess['call']>): Promise<Reply> {
    const reply = await server.call<Reply>(...request).catch(() => undefined);
    if (reply && reply.status !== 503) {
      expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
      return reply.body;
    }
    retries++;
    await setTimeout(200);
    return insist(...request);
  }

  it.each([
    ['the API is killed', () => server.stop('SIGKILL').then(startServer)],
    ['PostgreSQL restarts', () => cluster.restart('fast')],
    ['PostgreSQL crashes', () => cluster.restart('immediate')],
  ])('lose and double nothing when %s', async (_, strike) => {
    const endedAt = Date.now();
    let outage: Promise<unknown> | undefined;
    let isOver = false;
    retries = 0;

    async function sync() {
      const signUp = { handle: `driver${handles++}`, signUpKey: crypto.randomUUID() };
      const { token, userId } = await insist<Credentials>('POST', '/accounts', '', signUp);
      let kept = 0;
      for (let trip = 0, afterOutage = 0; afterOutage < TRIPS_AFTER_OUTAGE; trip++) {
        if (trip === 2) outage ??= strike().finally(() => (isOver = true));
        if (isOver) afterOutage++;
        const summary = summaryOf(TRIP_M, endedAt);
        await insist('POST', '/trips/summary', token, summary);
        if (trip % 3 === 1) await insist('DELETE', `/trips/summary/${summary.tripId}`, token);
        else kept++;
      }
      const { me } = await insist<FriendsBoard>('GET', '/friends', token);
      const { standings } = await insist<League>('GET', '/league', token);
      expect(me.distanceM).toBe(kept * TRIP_M);
      expect(standings.filter((row) => row.userId === userId)).toMatchObject([{ distanceM: kept * TRIP_M }]);
    }

    await Promise.all(Array.from({ length: PHONES }, sync));
    await outage;
    expect(retries).toBeGreaterThan(0);
  });
});
