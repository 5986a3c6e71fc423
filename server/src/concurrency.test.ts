import { setTimeout } from 'node:timers/promises';
import type { Credentials, Invite, League } from '@driving-tracker/contract';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { Database } from './database/database';
import { settleDueLeagues } from './leagues/settlement';
import { openScratchDatabase, POSTGRES_URL } from './testing/database';
import { startServerProcess, type ServerProcess } from './testing/serverProcess';
import { DAY, summaryOf } from './testing/world';

// PGlite runs one statement at a time, so it cannot show a race.
describe.runIf(POSTGRES_URL)('two API processes on one PostgreSQL', () => {
  let db: Database;
  let servers: [ServerProcess, ServerProcess];

  const either = (index: number) => servers[index % 2 === 0 ? 0 : 1];
  const atOnce = <Result>(count: number, act: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, index) => act(index)));
  const signUp = (count: number) =>
    atOnce(
      count,
      async (i) => (await either(i).call<Credentials>('POST', '/accounts', '', { handle: `driver${i}` })).body,
    );
  const send = (index: number, driver?: Credentials, summary = summaryOf(1000 + index, Date.now())) =>
    either(index).call('POST', '/trips/summary', driver?.token, summary);
  const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

  beforeAll(async () => {
    const scratch = await openScratchDatabase();
    db = scratch.db;
    const startServer = () => startServerProcess({ DATABASE_URL: scratch.url });
    servers = await Promise.all([startServer(), startServer()]);
    return () => Promise.all(servers.map((server) => server.stop())).then(scratch.drop);
  });
  beforeEach(async () => void (await db.query('TRUNCATE users, leagues CASCADE')));

  it('seats 200 first trips in as few groups as hold them', async () => {
    const drivers = await signUp(200);
    await atOnce(200, (i) => send(i, drivers[i]));
    const groups = await db.query<{ size: number }>(
      'SELECT count(*)::int AS size FROM driver_weeks GROUP BY league_id ORDER BY 1',
    );
    expect(groups.map(({ size }) => size)).toEqual([20, 30, 30, 30, 30, 30, 30]);
  });

  it('counts 50 copies of one summary once, among 50 different ones', async () => {
    const [driver] = await signUp(1);
    const copy = summaryOf(8000, Date.now());
    const replies = await atOnce(100, (i) => send(i, driver, i < 50 ? copy : summaryOf(1000, Date.now())));
    expect(statusesOf(replies)).toEqual(Array(100).fill(200));
    const league = await either(0).call<League>('GET', '/league', driver?.token);
    expect(league.body.standings).toMatchObject([{ distanceM: 58_000 }]);
  });

  it('makes one friendship of 20 redeemers of one code', async () => {
    const [host, ...guests] = await signUp(21);
    const { code } = (await either(0).call<Invite>('POST', '/invites', host?.token)).body;
    const replies = await atOnce(20, (i) => either(i).call('POST', `/invites/${code}/redeem`, guests[i]?.token));
    expect(statusesOf(replies)).toEqual([200, ...Array(19).fill(410)]);
    expect(await db.query('SELECT 1 FROM friendships')).toHaveLength(1);
  });

  it('makes one account of 20 copies of a sign-up', async () => {
    const request = { handle: 'retry', signUpKey: crypto.randomUUID() };
    const replies = await atOnce(20, (i) => either(i).call('POST', '/accounts', '', request));
    expect(replies).toEqual(Array(20).fill({ status: 200, body: replies[0]?.body }));
  });

  it('moves nobody twice when two timers and both servers settle at once', async () => {
    const drivers = await signUp(90);
    await atOnce(90, (i) => send(i, drivers[i]));
    const ago = [new Date(Date.now() - DAY)];
    await db.query(`UPDATE driver_weeks SET week_id = '2020-W01', closes_at = $1`, ago);
    await db.query(`UPDATE leagues SET week_id = '2020-W01', closes_at = $1`, ago);

    const [leagues] = await Promise.all([
      atOnce(90, (i) => either(i).call<League>('GET', '/league', drivers[i]?.token)),
      atOnce(2, () => setTimeout(5).then(() => settleDueLeagues(db, Date.now()))),
    ]);
    expect(leagues.map(({ body }) => body.tier).sort()).toEqual([...Array(75).fill(1), ...Array(15).fill(2)]);
    expect(await db.query('SELECT 1 FROM week_results')).toHaveLength(90);
  });

  it('lets racing summaries add up to no more than a day can hold', async () => {
    const [driver] = await signUp(1);
    await send(0, driver);
    const end = Date.now();
    const replies = await atOnce(20, (i) => send(i, driver, summaryOf(1_000_000, end)));
    expect(statusesOf(replies)).toEqual([200, 200, ...Array(18).fill(422)]);
  });
});
