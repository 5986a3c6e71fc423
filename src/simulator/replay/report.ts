import type { DriveEventType } from '@/types/trip';
import type { Replay } from './replay';

const HEADINGS = ['Started (UTC)', 'Minutes', 'km', 'Estimated km', 'Score', 'Brakes', 'Launches', 'Speeding s', ''];

const REASONS: Record<string, string> = {
  tooShort: 'under 500 m or 2 minutes of driving',
  poorSignal: 'too few accurate fixes',
  approximateLocation: 'only approximate locations',
  notConfirmed: 'under 60 s of automotive readings',
};

const stamp = (t: number) => new Date(t).toISOString().slice(0, 19).replace('T', ' ');

function rowOf({ startedAt, durationS, distanceM, estimatedM, score, events, isPassenger }: Replay['trips'][number]) {
  const ofType = (type: DriveEventType) => events.filter((event) => event.type === type);
  return [
    stamp(startedAt),
    (durationS / 60).toFixed(1),
    (distanceM / 1000).toFixed(2),
    (estimatedM / 1000).toFixed(2),
    String(score ?? '-'),
    String(ofType('harshBrake').length),
    String(ofType('harshAccel').length),
    ofType('speeding')
      .reduce((sum, event) => sum + event.durationS, 0)
      .toFixed(0),
    isPassenger ? 'passenger' : '',
  ];
}

function table(rows: string[][]): string[] {
  const widths = HEADINGS.map((_, column) => Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  return rows.map((row) =>
    row.map((cell, i) => (i === 0 ? cell.padEnd(widths[i] ?? 0) : cell.padStart(widths[i] ?? 0))).join('  '),
  );
}

export function describeReplay(title: string, { trips, gpsOn, notKept }: Replay): string {
  const gpsMs = gpsOn.reduce((sum, [from, to]) => sum + ((to ?? from) - from), 0);
  const lines = [
    ...(trips.length > 0 ? table([HEADINGS, ...trips.map(rowOf)]) : ['No trip was kept.']),
    ...notKept.map(({ at, outcome }) => `${stamp(at)}  not kept: ${REASONS[outcome] ?? outcome}`),
    gpsOn.length > 0 ? `Satellites were on for ${(gpsMs / 60_000).toFixed(1)} minutes.` : 'Satellites stayed off.',
  ];
  return [title, ...lines.map((line) => `  ${line.trimEnd()}`)].join('\n');
}
