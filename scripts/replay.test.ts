import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { at, drive, expectWithin } from '@/services/recorder/testing/driving';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name: string, content: string) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const replay = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', ...args], { encoding: 'utf8' });

const { events, fixes, distanceM } = drive();
const log = fileOf('drive.jsonl', events.map((event) => JSON.stringify(event)).join('\n'));

it('prints a line of JSON for a log and for a GPX track of the same drive', () => {
  const points = fixes.map(
    ({ t, lat, lon, speedMps }) =>
      `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t).toISOString()}</time><speed>${speedMps}</speed></trkpt>`,
  );
  const track = fileOf('drive.gpx', `<gpx version="1.0"><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  const { stdout, status } = replay('--mode', 'auto', '--json', log, track);
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const trips = [{ state: 'done', isPassenger: false, score: 100, events: [] }];
  expect([status, ...results]).toMatchObject([0, { gpsOn: [[at(60), at(915)]], trips }, { trips }]);
  results.forEach((result) => expectWithin(0.01, result.trips[0].distanceM, distanceM));
});

it('names a bad file, fails, and still prints the table of the next', () => {
  const { stdout, stderr, status } = replay(fileOf('notes.txt', 'milk, eggs'), log);
  expect(stderr).toContain('notes.txt: This is not a drive log');
  expect(stdout).toMatch(/2027-01-06 08:00:00 +10\.0 +7\.\d\d +0\.6\d +100/);
  expect(status).toBe(1);
});
