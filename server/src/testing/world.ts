import {
  stampWithOffset,
  weekAt,
  type Credentials,
  type FriendsBoard,
  type Invite,
  type League,
  type Profile,
  type TripSummary,
} from '@driving-tracker/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';
import sharp from 'sharp';
import { afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config/config';
import type { Database } from '../database/database';
import { openScratchDatabase } from './database';

export const MODERATOR_TOKEN = 'a-moderator-credential-only-for-tests';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export type TestDriver = Awaited<ReturnType<World['signUp']>>;

export function summaryOf(distanceM: number, end: number, utcOffsetMin = 0): TripSummary {
  return {
    tripId: crypto.randomUUID(),
    weekId: weekAt(end, utcOffsetMin),
    distanceM,
    durationS: Math.max(120, Math.round(distanceM / 20)),
    score: 90,
    endedAt: stampWithOffset(end, utcOffsetMin),
  };
}

export const blankImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

class World {
  app!: FastifyInstance;
  db!: Database;
  now = 0;
  private drivers = 0;

  setTime(stamp: string) {
    this.now = Date.parse(stamp);
  }

  async signUp(handle = `driver_${++this.drivers}`, utcOffsetMin = 0) {
    const created = await this.app.inject({ method: 'POST', url: '/accounts', body: { handle } });
    const { userId, token } = created.json<Credentials>();
    const call = (method: Method, url: string, body?: InjectOptions['body']) => {
      const type = Buffer.isBuffer(body) ? 'image/jpeg' : 'application/json';
      return this.app.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${token}`, 'content-type': type },
      });
    };
    const succeed = async <Reply>(...request: Parameters<typeof call>) => {
      const reply = await call(...request);
      expect(reply.statusCode, reply.body).toBeLessThan(300);
      return (reply.body ? reply.json() : undefined) as Reply;
    };
    return {
      userId,
      token,
      handle,
      call,
      succeed,
      profile: () => succeed<Profile>('GET', '/me'),
      league: () => succeed<League>('GET', '/league'),
      friends: () => succeed<FriendsBoard>('GET', '/friends'),
      invite: async () => (await succeed<Invite>('POST', '/invites')).code,
      /** Sends a trip that ends now, unless `changes` say otherwise. */
      drive: async (distanceM: number, changes: Partial<TripSummary> = {}) => {
        const summary = { ...summaryOf(distanceM, this.now, utcOffsetMin), ...changes };
        await succeed('POST', '/trips/summary', summary);
        return summary;
      },
    };
  }

  async signUpFriends() {
    const [first, second] = [await this.signUp(), await this.signUp()];
    await second.succeed('POST', `/invites/${await first.invite()}/redeem`);
    return [first, second] as const;
  }

  /** Every row of every table, as text. */
  async dump(): Promise<string> {
    const tables = await this.db.query<{ name: string }>(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY 1`,
    );
    const rows = tables.map(({ name }) => `SELECT '${name}' || t::text AS line FROM ${name} t`).join(' UNION ALL ');
    return (await this.db.query<{ line: string }>(`${rows} ORDER BY 1`)).map(({ line }) => line).join('\n');
  }
}

/** Gives each test an empty database, a new app, and a clock that stands at noon UTC on Wednesday of 2027-W01. */
export function useWorld(): World {
  const world = new World();
  beforeAll(async () => {
    const { db, drop } = await openScratchDatabase();
    world.db = db;
    return drop;
  });
  beforeEach(async () => {
    world.setTime('2027-01-06T12:00:00Z');
    await world.db.query('TRUNCATE users, leagues CASCADE');
    const config = readConfig({ MODERATOR_TOKEN, LOG_LEVEL: 'error' });
    world.app = await buildApp({ db: world.db, config, now: () => world.now });
  });
  afterEach(() => world.app.close());
  return world;
}
