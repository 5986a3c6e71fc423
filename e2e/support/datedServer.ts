import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test as base } from './driver';

const DAY_MS = 86_400_000;
const FIRST_WEDNESDAY = Date.UTC(2027, 2, 3, 12);
/** Far enough apart that no test meets the drivers of another. */
const BETWEEN_TESTS_MS = 28 * DAY_MS;

interface DatedServer {
  origin: string;
  setTime: (now: number) => Promise<unknown>;
  takeWednesday: () => number;
}

interface Calendar {
  /** Noon UTC on the day at which the test begins. */
  wednesday: number;
  /** Moves the server's clock and the first phone's together, to that many days after the Wednesday. */
  skipDays: (days: number) => Promise<void>;
}

/** Gives each test a week of its own on a real server, so the day, hour and zone of the run make no difference. */
export const test = base.extend<Calendar, { datedServer: DatedServer }>({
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
      let taken = 0;
      await provide({
        origin,
        setTime: (now) => (server.send(now), once(server, 'message')),
        takeWednesday: () => FIRST_WEDNESDAY + taken++ * BETWEEN_TESTS_MS,
      });
      server.kill();
      await exit;
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ datedServer }, provide) => provide(datedServer.origin),
  timezoneId: 'UTC',
  async wednesday({ datedServer }, provide) {
    const wednesday = datedServer.takeWednesday();
    await datedServer.setTime(wednesday);
    await provide(wednesday);
  },
  async context({ context, wednesday }, provide) {
    await context.clock.setSystemTime(wednesday);
    await provide(context);
  },
  newPhone: ({ newPhone, wednesday }, provide) =>
    provide(async () => {
      const page = await newPhone();
      await page.clock.setSystemTime(wednesday);
      return page;
    }),
  skipDays: ({ datedServer, page, wednesday }, provide) =>
    provide(async (days) => {
      await datedServer.setTime(wednesday + days * DAY_MS);
      await page.clock.setSystemTime(wednesday + days * DAY_MS);
    }),
});
