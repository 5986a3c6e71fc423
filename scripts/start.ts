import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { runNode } from './preview/runNode';
import { buildIfStale, CONSOLE, PREVIEW, type Site } from './preview/sites';

const POLL_MS = 250;
const { PORT = '4000', HOST = '127.0.0.1' } = process.env;
// A browser gives the preview its storage only on a secure origin, which loopback is.
const origin = `http://${['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST}:${PORT}`;

/** Otherwise another program's answer on this port would pass for ours. */
async function checkPortIsFree() {
  const probe = createServer().listen(Number(PORT), HOST);
  await once(probe, 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on port ${PORT} (${error.message}). Choose another, as in: PORT=4001 npm start`);
  });
  await once(probe.close(), 'close');
}

async function folderOf(site: Site, chosen: string | undefined): Promise<string> {
  if (chosen === undefined) await buildIfStale(site);
  return chosen ?? site.folder;
}

async function announceWhenReady(moderatorToken: string) {
  while (!(await fetch(`${origin}/health`).catch(() => null))?.ok) await sleep(POLL_MS, undefined, { ref: false });
  console.log(`
Driving Tracker Leaderboard is running. Ctrl-C stops it.

  The app, on a simulated phone   ${origin}/app/
  Moderator console               ${origin}/console/
  Moderator token                 ${moderatorToken}
  API                             ${origin}
`);
}

async function start() {
  await checkPortIsFree();
  const { MODERATOR_TOKEN } = process.env;
  const env = {
    LOG_LEVEL: 'warn',
    ...process.env,
    PORT,
    HOST,
    PREVIEW_DIR: await folderOf(PREVIEW, process.env.PREVIEW_DIR),
    CONSOLE_DIR: await folderOf(CONSOLE, process.env.CONSOLE_DIR),
    MODERATOR_TOKEN: MODERATOR_TOKEN ?? randomBytes(24).toString('base64url'),
  };
  void announceWhenReady(MODERATOR_TOKEN === undefined ? env.MODERATOR_TOKEN : 'as set in MODERATOR_TOKEN');
  await runNode('The server', ['--import', 'tsx', 'server/src/main.ts'], { env });
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
