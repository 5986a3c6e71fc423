import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test as base } from './driver';

interface DatedServer {
  origin: string;
  setTime: (now: number) => Promise<unknown>;
}

/** Tests of the calendar get a real server of their own. `travelTo` moves its clock and the phone's together. */
export const test = base.extend<{ travelTo: (instant: string) => Promise<void> }, { datedServer: DatedServer }>({
  datedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide, { project, workerIndex }) => {
      const server = fork('server/src/main.ts', {
        execArgv: ['--import', 'tsx', '--import', './e2e/support/movableClock.mjs'],
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
        env: {
          PREVIEW_DIR: 'dist',
          ...process.env,
          HOST: '127.0.0.1',
          PORT: '0',
          LOG_LEVEL: 'silent',
          DATABASE_URL: '',
          DATA_DIR: join(project.outputDir, `dated-data-${workerIndex}`),
        },
      });
      const exit = once(server, 'exit');
      const [greeting] = await Promise.race([once(server.stdout!, 'data'), exit]);
      const origin = /http:\S+/.exec(String(greeting))?.[0];
      if (!origin) throw new Error('The dated server did not start');
      await provide({ origin, setTime: (now) => (server.send(now), once(server, 'message')) });
      server.kill();
      await exit;
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ datedServer }, provide) => provide(datedServer.origin),
  timezoneId: 'UTC',
  travelTo: ({ datedServer, page }, provide) =>
    provide(async (instant) => {
      await datedServer.setTime(Date.parse(instant));
      await page.clock.setSystemTime(instant);
    }),
});
