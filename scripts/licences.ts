import { writeFile } from 'node:fs/promises';
import { getProjectLicenses } from 'generate-license-file';
import { COPYRIGHT_LINE, MISSING_TEXTS, WORKS } from './licences/credits';
import { shippedPackages } from './licences/shippedPackages';

const RULED_LINE = /^\s*[-=]{4,}\s*$/gm;

const unwrap = (text: string) =>
  text
    .replace(RULED_LINE, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

async function shippedLicences(): Promise<[string, string][]> {
  const published = new Map<string, string>();
  const options = { omitVersions: true, exclude: ['/^@driving-tracker\\//'] };
  for (const { content, notices, dependencies } of await getProjectLicenses('package.json', options)) {
    // Without a licence file, the content is only the licence's name.
    if (content.includes('\n')) dependencies.forEach((name) => published.set(name, [content, ...notices].join('\n\n')));
  }
  const names = shippedPackages().sort((a, b) => a.localeCompare(b, 'en'));
  const textOf = (name: string) => published.get(name) ?? MISSING_TEXTS.find(([pattern]) => pattern.test(name))?.[1];
  const unknown = names.filter((name) => !textOf(name));
  if (unknown.length > 0) throw new Error(`Add to scripts/licences/credits.ts the licence of: ${unknown.join(', ')}`);
  return names.map((name) => [name, textOf(name) ?? '']);
}

async function writeLicences() {
  // Most licences differ only in their copyright lines, so each wording is stored once.
  const texts: string[] = [];
  const packages = [...Object.entries(WORKS), ...(await shippedLicences())].map(([name, licence]) => {
    const wording = unwrap(licence.replace(COPYRIGHT_LINE, ''));
    if (!texts.includes(wording)) texts.push(wording);
    return { name, copyright: unwrap(licence.match(COPYRIGHT_LINE)?.join('\n\n') ?? ''), text: texts.indexOf(wording) };
  });
  await writeFile('assets/licences.generated.json', JSON.stringify({ packages, texts }));
  console.log(`Wrote ${packages.length} licences to assets/licences.generated.json`);
}

void writeLicences();
