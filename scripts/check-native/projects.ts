import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const MODULE = 'modules/drive-sensing';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

export const readText = (path: string) => readFileSync(path, 'utf8');

/** Runs prebuild on a copy, so that the working tree and any ios/ or android/ in it are left alone. */
export function generateProjects() {
  const root = mkdtempSync(join(tmpdir(), 'check-native-'));
  const remove = () => rmSync(root, { recursive: true });
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1', APPLE_TEAM_ID: 'ABCDE12345', ANDROID_MAPS_KEY: 'maps-key' };
  const run = (cwd: string, ...args: string[]) => execFileSync('npx', args, { cwd, env, encoding: 'utf8' });

  try {
    for (const input of PREBUILD_INPUTS) cpSync(input, join(root, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    run(root, 'expo', 'prebuild', '--no-install');
  } catch (error) {
    remove();
    throw error;
  }

  return {
    remove,
    read: (path: string) => readText(join(root, path)),
    linked: <Module>(platform: 'apple' | 'android') => {
      const json = run('.', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
      return (JSON.parse(json) as { modules: (Module & { packageName: string })[] }).modules;
    },
  };
}

export type Projects = ReturnType<typeof generateProjects>;
