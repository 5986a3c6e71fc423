import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkLogSize, readDriveLog } from './readDriveLog';
import { DriveLogError } from './types';

const t = Date.UTC(2027, 0, 6, 8);
const fix = { type: 'fix', t, lat: 48.2, lon: 7.1, speedMps: 12.5, accuracyM: null };
const line = JSON.stringify(fix);
const TIME = '<time>2027-01-06T08:00:00Z</time>';
const point = (inside: string, lat = 48.2) => `<trkpt lat="${lat}" lon="7.1">${inside}</trkpt>`;
const gpx = (points: string) => `<?xml version="1.0"?><gpx version="1.1"><trk><trkseg>${points}</trkseg></trk></gpx>`;

it('reads events in time order, past a byte-order mark, blank lines and Windows line ends', () => {
  const later = JSON.stringify({ ...fix, t: t + 1, speedMps: -1, accuracyM: undefined });
  expect(readDriveLog(`\uFEFF${later}\r\n\r\n${line}\r\n`)).toEqual([fix, { ...fix, t: t + 1, speedMps: null }]);
});

it.each([
  `${TIME}<speed>12.5</speed>`,
  `${TIME}<extensions><g:TrackPointExtension><g:speed>12.5</g:speed></g:TrackPointExtension></extensions>`,
  '<time>2027-01-06T17:00:00.000+09:00</time><extensions><speed unit="mps"> 12.5 </speed></extensions>',
  '<time>2027-01-06T08:00:00</time><speed>12.5</speed>',
])('reads the GPX point %s', (inside) => {
  expect(readDriveLog(gpx(point(inside)))).toMatchObject([{ command: 'start' }, fix, { command: 'stop' }]);
});

it('presses Start again after a long break in a GPX track', () => {
  const events = readDriveLog(gpx(point(TIME) + point(TIME.replace('T08', 'T17'), 48.3)));
  const kinds = events.map((event) => (event.type === 'command' ? event.command : event.type));
  expect(kinds).toEqual(['start', 'fix', 'stop', 'start', 'fix', 'stop']);
});

it.each([
  [' \n', 'empty'],
  ['time,lat,lon\n1,2,3', 'not a drive log'],
  ['<kml></kml>', 'not GPX'],
  ['<gpx><trk>', 'ends before its tags are closed'],
  ['<gpx>\n<trk></gpx>', 'XML is broken at line 2'],
  [gpx(point('<time>1901-12-13T20:45:52Z</time>')), 'from 1990 to 2100'],
  ['<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>', 'no track points'],
  [gpx(point('')), 'no times'],
  [gpx(point('<time>06/01/2027</time>')), 'Track point 1 has the time "06/01/2027"'],
  [gpx(point(TIME, 91)), 'Track point 1 has a bad "lat"'],
  [`${line}\n${line.slice(0, 20)}`, 'Line 2 is not a JSON event'],
  [JSON.stringify({ ...fix, t: undefined }), 'Line 1 has no time'],
  [JSON.stringify({ ...fix, t: t / 1000 }), 'epoch milliseconds'],
])('refuses %j and names the cause', (text, cause) => {
  expect(() => readDriveLog(text)).toThrow(cause);
});

it.each([
  [
    'a line of nested lists',
    `{"type":"fix","x":${'['.repeat(6000)}${']'.repeat(6000)}}`,
    'Line 1 is over 10000 characters',
  ],
  ['NaN in the first event', '{"type":"fix","speedMps":NaN}', 'Line 1 is not a JSON event'],
  ['the same after a byte order mark', '\uFEFF{"type":"fix","speedMps":NaN}', 'Line 1 is not a JSON event'],
  ['the same when indented', '  {"type":"fix","speedMps":NaN}', 'Line 1 is not a JSON event'],
  ['tags nested over 100 deep', `<gpx>${'<a>'.repeat(100_000)}`, 'Maximum nested tags'],
  ['an endless time', gpx(point(`<time>${'1:11'.repeat(100_000)}</time>`)), 'Track point 1 has the time'],
])('refuses %s in few words', (_, text, cause) => {
  expect(() => readDriveLog(text)).toThrow(cause);
  expect(() => readDriveLog(text)).toThrow(/^.{1,200}$/);
});

it('refuses more than 50 MB', () => {
  expect(() => checkLogSize(50 * 2 ** 20)).not.toThrow();
  expect(() => checkLogSize(50 * 2 ** 20 + 1)).toThrow('50 MB');
});

it('answers any damaged file with sound events or a named cause', () => {
  const original = fc.constantFrom(`${line}\n${line}`, gpx(point(`${TIME}<speed>3</speed>`).repeat(2)));
  const debris = fc.oneof(
    fc.string(),
    fc.constantFrom('<__proto__/>', '<!DOCTYPE a [<!ENTITY b "c">]>', '1e999', 'null'),
  );
  fc.assert(
    fc.property(original, fc.nat(260), fc.nat(12), debris, (text, from, length, insert) => {
      let events;
      try {
        events = readDriveLog(text.slice(0, from) + insert + text.slice(from + length));
      } catch (error) {
        return error instanceof DriveLogError;
      }
      return (
        events.length > 0 && events.every((e) => Number.isInteger(e.t) && (!('lat' in e) || Math.abs(e.lat) <= 90))
      );
    }),
    { seed: 11, numRuns: 3000 },
  );
});
