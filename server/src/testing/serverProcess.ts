import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath, URL } from 'node:url';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the real entry point on a free loopback port. Rejects with what it printed if it does not come up. */
export async function startServerProcess(settings: Record<string, string | undefined>, main = MAIN) {
  const env = { ...process.env, DATABASE_URL: '', PORT: '0', HOST: '127.0.0.1', LOG_LEVEL: 'error', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', main], { env });
  const exited = once(child, 'exit');
  const errors = text(child.stderr);
  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void errors.then((printed) => reject(new Error(printed)));
  });

  return {
    origin,
    async call<Reply>(method: string, path: string, token = '', body?: object) {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const reply = await fetch(origin + path, { method, headers, body: JSON.stringify(body) });
      return { status: reply.status, body: (reply.status === 204 ? undefined : await reply.json()) as Reply };
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode as number | null;
    },
  };
}
