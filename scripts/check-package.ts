// Packs the built server, installs it in an empty folder and asks it for each thing that it serves.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, test, type TestContext } from 'node:test';
import { PREVIEW } from './preview/sites';

const folder = mkdtempSync(join(tmpdir(), 'check-package-'));
const program = join(folder, 'node_modules/.bin/driving-tracker-server');
const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim();
const environment = (settings: object): NodeJS.ProcessEnv => ({
  NODE_ENV: 'development',
  PATH: process.env.PATH,
  PORT: '0',
  ...settings,
});

async function serve(context: TestContext, settings = {}): Promise<string> {
  const server = spawn(program, { cwd: folder, env: environment(settings), stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  context.after(() => {
    server.kill();
    return exited;
  });
  for await (const line of createInterface(server.stdout)) {
    const [origin] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (origin) return origin;
  }
  throw new Error('The server stopped before it listened');
}

async function checkSite(address: string) {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(address)).text()) ?? [];
  assert.ok(script, `${address} is not a page with a script`);
  assert.match((await fetch(new URL(script, address))).headers.get('content-type') ?? '', /javascript/);
}

before(() => {
  const tarball = npm('server', 'pack', '--silent', '--pack-destination', folder);
  npm(folder, 'install', '--prefix', folder, '--engine-strict', '--no-audit', `./${tarball}`);
});
after(() => rmSync(folder, { recursive: true }));

void test('serves the API and the console, and no preview', async (context) => {
  const origin = await serve(context);
  const headers = { 'content-type': 'application/json' };
  const signUp = await fetch(`${origin}/accounts`, { method: 'POST', headers, body: '{"handle":"packed"}' });
  const { token } = (await signUp.json()) as { token: string };
  const profile = await fetch(`${origin}/me`, { headers: { authorization: `Bearer ${token}` } });
  assert.match(await profile.text(), /"handle":"packed"/);
  await checkSite(`${origin}/console/`);
  assert.equal((await fetch(`${origin}/app/`)).status, 404);
});

void test('serves the preview when asked', async (context) => {
  await checkSite(`${await serve(context, { PREVIEW_DIR: PREVIEW.folder })}/app/`);
});

void test('stops on unsafe production settings, with the reasons', () => {
  const options = {
    cwd: folder,
    env: environment({ NODE_ENV: 'production' }),
    stdio: 'pipe',
    timeout: 60_000,
  } as const;
  assert.throws(() => execFileSync(program, options), {
    status: 1,
    message: /DATABASE_URL.*\nTRUST_PROXY.*\nMODERATOR_TOKEN/,
  });
});
