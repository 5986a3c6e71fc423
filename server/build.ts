import { cp, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from './package.json';
import { PACKED_CONSOLE_DIR } from './src/config/packageFiles';

const here = (path: string) => join(import.meta.dirname, path);
const builtConsole = here('../admin/dist');

if (!existsSync(builtConsole)) throw new Error('Build the console first: npm run build -w admin');

await rm(here('dist'), { recursive: true, force: true });
// The contract is not published, so it goes into the bundle. Everything else is installed.
await build({
  entryPoints: [here('src/main.ts')],
  outdir: here('dist/bin'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
await cp(builtConsole, PACKED_CONSOLE_DIR, { recursive: true });
