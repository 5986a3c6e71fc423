import { toLogEvent } from './eventSchema';
import { readGpx } from './gpx';
import { DriveLogError, type LogEvent } from './types';

const MAX_LOG_MB = 50;
/** An event takes about 120. The limit also bounds how deep a line can nest. */
const MAX_LINE_LENGTH = 10_000;
const NOT_A_LOG = 'This is not a drive log. Expected GPX, or one JSON event on each line.';

/** Call it with a file's size before reading the file. */
export function checkLogSize(bytes: number) {
  if (bytes > MAX_LOG_MB * 2 ** 20) throw new DriveLogError(`This file is over the limit of ${MAX_LOG_MB} MB.`);
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function readEventLines(text: string): LogEvent[] {
  const events: LogEvent[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    if (line.trim() === '') continue;
    const where = `Line ${index + 1}`;
    if (line.length > MAX_LINE_LENGTH) {
      throw new DriveLogError(
        `${where} is over ${MAX_LINE_LENGTH} characters long. Expected one JSON event on each line.`,
      );
    }
    const value = parseLine(line.trim());
    if (typeof value !== 'object' || value === null || !('type' in value)) {
      const isLog = events.length > 0 || (line.includes('"type"') && line.trimStart().startsWith('{'));
      throw new DriveLogError(isLog ? `${where} is not a JSON event. Expected valid JSON with a "type".` : NOT_A_LOG);
    }
    if (!('t' in value)) throw new DriveLogError(`${where} has no time. Each event needs "t", in epoch milliseconds.`);
    events.push(toLogEvent(value, where));
  }
  return events.sort((a, b) => a.t - b.t);
}

/** Reads a drive log or a GPX track into at least one event, in time order. Throws a `DriveLogError`. */
export function readDriveLog(text: string): LogEvent[] {
  checkLogSize(text.length);
  const content = text.trim();
  if (content === '') throw new DriveLogError('This file is empty.');
  return content.startsWith('<') ? readGpx(content) : readEventLines(text);
}
