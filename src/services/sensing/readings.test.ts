import { describe, expect, it } from 'vitest';
import { readFix, readJournalEvents } from './readings';
import { locationAt } from './testing/fakeLocation';

describe('a fix', () => {
  it.each([
    ['ios', { speed: -1, heading: -1, accuracy: -1 }, null, null],
    ['ios', { speed: 0, heading: 0, accuracy: 4 }, 0, 4],
    ['android', { speed: 0, heading: 0, accuracy: 0 }, null, null],
    ['android', { speed: 0, heading: 212, accuracy: 4 }, 0, 4],
    ['android', { speed: 12, heading: 0, accuracy: 4 }, 12, 4],
    ['android', { speed: null, heading: null, accuracy: null }, null, null],
  ] as const)('on %s with %o has speed %s and accuracy %s', (platform, coords, speedMps, accuracyM) => {
    expect(readFix(locationAt(0, coords), platform)).toMatchObject({ speedMps, accuracyM });
  });

  it('has a time in whole milliseconds', () => {
    expect(readFix({ ...locationAt(0), timestamp: 1000.6 }, 'ios').t).toBe(1001);
  });
});

describe('the journal', () => {
  const read = (...lines: string[]) => readJournalEvents(lines.map((json, id) => ({ id, json })));

  it('gives whole milliseconds, and null for an unknown accuracy', () => {
    expect(
      read(
        '{"type":"coarse","t":1.2,"lat":35,"lon":139,"accuracyM":0}',
        '{"type":"clockChange","t":2,"shiftMs":-9000.4}',
      ),
    ).toEqual([
      { type: 'coarse', t: 1, lat: 35, lon: 139, accuracyM: null },
      { type: 'clockChange', t: 2, shiftMs: -9000 },
    ]);
  });

  it('skips what is cut short or unknown, and keeps the rest', () => {
    expect(read('', '{"type":"ti', '{"type":"visit","t":1}', '{"type":"tick","t":3}')).toEqual([
      { type: 'tick', t: 3 },
    ]);
  });
});
