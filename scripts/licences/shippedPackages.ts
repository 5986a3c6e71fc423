import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PACKAGE_IN_PATH = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const npx = (...args: string[]) =>
  execFileSync('npx', args, { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' });

function bundledPackages(): string[] {
  const folder = mkdtempSync(join(tmpdir(), 'licences-'));
  try {
    npx('expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', folder);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources)
      .flatMap((source) => PACKAGE_IN_PATH.exec(source)?.[1] ?? []);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function linkedPackages(platform: string): string[] {
  const json = npx('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
  const { modules } = JSON.parse(json) as { modules: { packageName: string }[] };
  const ours = readdirSync('modules');
  return modules.map(({ packageName }) => packageName).filter((name) => !ours.includes(name));
}

/** The packages with code or assets in a bundle, or native code in a phone build. */
export function shippedPackages(): string[] {
  return [...new Set([...bundledPackages(), ...['apple', 'android'].flatMap(linkedPackages)])];
}
