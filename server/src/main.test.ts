import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Credentials } from '@driving-tracker/contract';
import { expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from './testing/serverProcess';

it('keeps the embedded database through a kill, refuses to share it, and stops cleanly', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'data-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  async function start() {
    const server = await startServerProcess({ DATA_DIR, TMPDIR: DATA_DIR });
    onTestFinished(async () => void (await server.stop()));
    return server;
  }

  const first = await start();
  const { token } = (await first.call<Credentials>('POST', '/accounts', '', { handle: 'keeper' })).body;
  await expect(start()).rejects.toThrow('is in use by process');
  await first.stop('SIGKILL');

  const second = await start();
  expect((await second.call('GET', '/me', token)).body).toMatchObject({ handle: 'keeper' });
  expect(await second.stop('SIGINT')).toBe(0);
});

it('stops with the reason on unsafe production settings', async () => {
  await expect(startServerProcess({ NODE_ENV: 'production' })).rejects.toThrow('DATABASE_URL is needed in production');
});
