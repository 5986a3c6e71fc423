import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { MODULE, readText } from './projects';

const LANGUAGES = [
  { language: 'swift', extension: '.swift', platformInterface: 'IosDriveSensing' },
  { language: 'kotlin', extension: '.kt', platformInterface: 'AndroidDriveSensing' },
];

export function readSources(extension: string) {
  return [MODULE, 'targets']
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)))
    .filter((path) => path.endsWith(extension) && !/[/\\]build[/\\]/.test(path))
    .map((path) => ({ path, text: readText(path) }));
}

const namesIn = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

function syntaxErrorLines(language: string, text: string): number[] {
  // A token that the parser had to invent, such as a closing brace, has no text.
  const nodes = parse(language, text)
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } });
  return nodes.map((node) => node.range().start.line + 1);
}

function declaredFunctions(platformInterface: string) {
  const bodies = readText(`${MODULE}/types.ts`)
    .split('export interface ')
    .filter((body) => body.startsWith('DriveSensingModule') || body.startsWith(platformInterface));
  // Every Expo module has `addListener`.
  return namesIn(bodies.join(''), /^ {2}(?!addListener)(\w+): \(/gm);
}

export function checkSources() {
  registerDynamicLanguage({ swift, kotlin });

  for (const { language, extension, platformInterface } of LANGUAGES) {
    const sources = readSources(extension);

    void test(`${language}: every file parses`, () => {
      for (const { path, text } of sources) {
        assert.deepEqual(syntaxErrorLines(language, text), [], path);
        assert.notDeepEqual(
          syntaxErrorLines(language, text.replace(/}\s*$/, '')),
          [],
          `${path} without its last brace`,
        );
      }
    });

    void test(`${language}: the module defines the functions that TypeScript calls`, () => {
      const text = sources.map((source) => source.text).join('\n');
      assert.deepEqual(namesIn(text, /Function(?:<.*>)?\("(\w+)"\)/g), declaredFunctions(platformInterface));
    });
  }

  void test('swift: the app and the widget agree on the Live Activity and on the command notification', () => {
    assert.equal(readText('targets/trip/TripAttributes.swift'), readText(`${MODULE}/ios/TripAttributes.swift`));
    for (const path of ['targets/trip/_shared/TripIntents.swift', `${MODULE}/ios/DriveSensingLaunch.swift`]) {
      assert.ok(readText(path).includes('Notification.Name("DriveSensingCommand")'), path);
    }
  });

  void test('kotlin: the service and TypeScript agree on the location task and on holding a wake open', () => {
    const kotlin = readSources('.kt')
      .map(({ text }) => text)
      .join('\n');
    const [fixTask] = namesIn(kotlin, /FIX_TASK = "(.+)"/g);
    assert.ok(readText('src/services/sensing/fixTask.ts').includes(`FIX_TASK = '${fixTask}'`));
    const [holdKey] = namesIn(kotlin, /putDouble\("(\w+)", HOLD_MS/g);
    assert.ok(readText('src/services/sensing/backgroundEntry.ts').includes(`data: { ${holdKey} }`));
  });

  void test('kotlin: every string is used, and exists in both languages', () => {
    const main = `${MODULE}/android/src/main`;
    const users = [readText(`${main}/AndroidManifest.xml`), ...readSources('.kt').map(({ text }) => text)].join('\n');
    const used = [...new Set(namesIn(users, /(?:R\.string\.|@string\/)(\w+)/g))];
    for (const folder of ['values', 'values-ja']) {
      assert.deepEqual(namesIn(readText(`${main}/res/${folder}/strings.xml`), /name="(\w+)"/g), used, folder);
    }
  });
}
