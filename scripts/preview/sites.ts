import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runNode } from './runNode';
import { isStale } from './staleness';

const fromRoot = (path: string) => resolve(__dirname, '../..', path);

/** A folder of static files that the server hands out. */
export interface Site {
  name: string;
  folder: string;
  sources: string[];
  build: () => Promise<void>;
}

async function exportWebApp() {
  const staging = fromRoot('dist-staging');
  // Metro keeps its cache in the temporary folder, where another user's would be in the way.
  const TMPDIR = fromRoot('node_modules/.cache/tmp');
  mkdirSync(TMPDIR, { recursive: true });
  const env = { ...process.env, TMPDIR, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '/app' };
  const args = [fromRoot('node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', staging];
  await runNode('The web export', args, { cwd: fromRoot('.'), env, stdio: ['ignore', 'ignore', 'inherit'] });
  // Only a whole export replaces the last one.
  rmSync(PREVIEW.folder, { recursive: true, force: true });
  renameSync(staging, PREVIEW.folder);
}

const SHARED_SOURCES = ['contract', 'package-lock.json'];

export const PREVIEW: Site = {
  name: 'the browser preview',
  folder: fromRoot('dist'),
  sources: [
    'app',
    'src',
    'assets',
    'index.ts',
    'app.config.ts',
    'metro.config.js',
    'metro.transformer.js',
    ...SHARED_SOURCES,
  ].map(fromRoot),
  build: exportWebApp,
};

export const CONSOLE: Site = {
  name: 'the moderator console',
  folder: fromRoot('admin/dist'),
  sources: ['admin', 'src/theme', ...SHARED_SOURCES].map(fromRoot),
  build: () =>
    runNode('The console build', [fromRoot('node_modules/vite/bin/vite.js'), 'build', '--logLevel', 'warn'], {
      cwd: fromRoot('admin'),
    }),
};

export async function buildIfStale({ name, folder, sources, build }: Site) {
  if (!isStale(join(folder, 'index.html'), sources)) return;
  console.log(`Building ${name}…`);
  await build();
}
