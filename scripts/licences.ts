import { writeFile } from 'node:fs/promises';
import { getProjectLicenses } from 'generate-license-file';

const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d{4})|\(c\) \d{4}).*$/gim;

const unwrap = (text: string) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

async function writeLicences() {
  // Most licences differ only in their copyright lines, so each wording is stored once.
  const texts: string[] = [];
  const packages = new Map<string, { name: string; copyright: string; text: number }>();

  for (const { content, notices, dependencies } of await getProjectLicenses('package.json', { omitVersions: true })) {
    const copyright = unwrap(content.match(COPYRIGHT_LINE)?.join('\n\n') ?? '');
    const wording = unwrap([content.replace(COPYRIGHT_LINE, ''), ...notices].join('\n\n'));
    if (!texts.includes(wording)) texts.push(wording);
    for (const name of dependencies) packages.set(name, { name, copyright, text: texts.indexOf(wording) });
  }

  const theirs = [...packages.values()].filter(({ name }) => !name.startsWith('@driving-tracker/'));
  theirs.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  await writeFile('assets/licences.generated.json', JSON.stringify({ packages: theirs, texts }));
  console.log(`Wrote the licences of ${theirs.length} packages to assets/licences.generated.json`);
}

void writeLicences();
