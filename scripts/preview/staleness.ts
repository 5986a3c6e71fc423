import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = new Set(['node_modules', 'dist']);

/** A folder's own time counts too, which is how a deleted file shows. */
function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.has(name));
  return Math.max(stats.mtimeMs, ...names.map((name) => lastChange(join(path, name))));
}

export function isStale(output: string, sources: string[]): boolean {
  const builtAt = lastChange(output);
  return builtAt === 0 || sources.some((source) => lastChange(source) > builtAt);
}
