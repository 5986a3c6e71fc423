import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { isStale } from './staleness';

it('rebuilds when the output is missing, or a source has changed or gone', () => {
  const root = mkdtempSync(join(tmpdir(), 'staleness-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const [output, folder, source] = [join(root, 'index.html'), join(root, 'src'), join(root, 'src/a.ts')];
  const date = (path: string, seconds: number) => utimesSync(path, seconds, seconds);
  mkdirSync(folder);
  writeFileSync(source, '');
  [folder, source].forEach((path) => date(path, 100));
  expect(isStale(output, [folder])).toBe(true);

  writeFileSync(output, '');
  date(output, 200);
  expect(isStale(output, [folder])).toBe(false);

  date(source, 300);
  expect(isStale(output, [folder])).toBe(true);

  rmSync(source);
  expect(isStale(output, [folder])).toBe(true);
});
