import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkLogSize, readDriveLog } from '@/simulator/logs/readDriveLog';
import { replay } from '@/simulator/replay/replay';
import { describeReplay } from '@/simulator/replay/report';

const USAGE = `Usage: npm run replay -- [--mode auto|manual] [--json] FILE...

Plays drive logs (.jsonl) or GPX tracks through the app's recorder.
  --mode   auto (the default) also starts trips from motion readings; manual obeys only commands
  --json   one line of JSON for each file, in place of a table`;

function fail(subject: string, error: unknown) {
  console.error(`${subject}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function readLog(file: string) {
  // npm runs scripts from the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const stats = await stat(path).catch(() => null);
  if (!stats) throw new Error('There is no such file.');
  if (!stats.isFile()) throw new Error('This is not a file.');
  checkLogSize(stats.size);
  return readDriveLog(await readFile(path, 'utf8'));
}

async function main() {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      mode: { type: 'string', default: 'auto' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { mode, json, help } = values;
  if (help) return console.log(USAGE);
  if (mode !== 'auto' && mode !== 'manual') throw new Error(`--mode is auto or manual, not "${mode}".`);
  if (files.length === 0) throw new Error(`No file was named.\n\n${USAGE}`);

  for (const file of files) {
    try {
      const result = await replay(await readLog(file), mode);
      console.log(json ? JSON.stringify(result) : describeReplay(file, result));
    } catch (error) {
      fail(file, error);
    }
  }
}

main().catch((error: unknown) => fail('replay', error));
