import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The folder that holds `initdb` and `pg_ctl`. */
export const POSTGRES_BIN = process.env.POSTGRES_BIN;

/** A PostgreSQL of the test's own, which it may restart. It listens on a socket in its folder alone. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'cluster-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'postgres'])) : undefined;
  if (uid) await chown(folder, uid, -1);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(POSTGRES_BIN ?? '', program), ['-D', 'data', ...args], { cwd: folder, uid });

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await run('pg_ctl', '-l', 'log', '-o', `-k ${folder} -c listen_addresses=`, 'start');
  return {
    url: `postgres://postgres@${encodeURIComponent(folder)}/postgres`,
    /** `immediate` is a crash: the next start recovers from the write-ahead log. */
    restart: (mode: 'fast' | 'immediate') => run('pg_ctl', '-l', 'log', '-m', mode, 'restart'),
    async remove() {
      await run('pg_ctl', '-m', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
