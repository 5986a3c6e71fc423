import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { MODERATOR_TOKEN, ORIGIN, PORT } from './e2e/support/server';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find(existsSync);

// Emptied before each run, so each run has a new database.
const outputDir = `test-results/${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? onPath },
  },
  webServer: {
    command: 'node --import tsx scripts/start.ts',
    url: `${ORIGIN}/health`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    env: { PORT, HOST: '127.0.0.1', DATABASE_URL: '', DATA_DIR: `${outputDir}/data`, MODERATOR_TOKEN },
  },
});
