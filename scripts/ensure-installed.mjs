// Runs before anything is installed, so it may import only Node itself.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);
const changedAt = (path) => statSync(new URL(path, root), { throwIfNoEntry: false })?.mtimeMs;

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This project needs Node 20.19 or later, and this is ${process.versions.node}.`);
  process.exit(1);
}

// npm writes this file last, so an install that was cut short is done again.
const installedAt = changedAt('node_modules/.package-lock.json');
if (installedAt === undefined || installedAt < changedAt('package-lock.json')) {
  console.log('Installing dependencies. This takes a few minutes the first time.');
  const command = installedAt === undefined ? 'ci' : 'install --no-save';
  const { status } = spawnSync(`npm ${command} --include=dev`, {
    cwd: fileURLToPath(root),
    stdio: 'inherit',
    shell: true,
  });
  process.exit(status ?? 1);
}
