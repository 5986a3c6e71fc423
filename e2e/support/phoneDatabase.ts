import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

/** expo-sqlite's web build keeps each database in a file with a random name, after a header that holds its path. */
const HEADER_BYTES = 4096;

/** Leaves the app, which holds the file for as long as it runs. */
async function findFile(page: Page) {
  await page.goto('/health');
  return page.evaluateHandle(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of (pool as unknown as { values: () => AsyncIterable<FileSystemFileHandle> }).values()) {
      if ((await (await file.getFile()).slice(0, headerBytes).text()).includes('drives.db\0')) return file;
    }
    throw new Error("The app's database was not found");
  }, HEADER_BYTES);
}

/** The tables of the phone's database that hold anything, with their rows. */
export async function readPhoneDatabase(page: Page) {
  const bytes = await (
    await findFile(page)
  ).evaluate(
    async (file, headerBytes) => [...new Uint8Array(await (await file.getFile()).slice(headerBytes).arrayBuffer())],
    HEADER_BYTES,
  );
  const database = new (await initSqlJs()).Database(bytes);
  const rowsOf = (sql: string) => database.exec(sql)[0]?.values ?? [];
  const names = rowsOf("SELECT name FROM sqlite_schema WHERE type = 'table'").map(String);
  const tables = names.map((name) => [name, rowsOf(`SELECT * FROM ${name}`)] as const);
  return Object.fromEntries(tables.filter(([, rows]) => rows.length > 0));
}

/** Lays a SQLite file over the phone's database. */
export async function replacePhoneDatabase(page: Page, path: string) {
  const target = await findFile(page);
  await page.evaluate(() => void (document.body.innerHTML = '<input type="file">'));
  await page.locator('input').setInputFiles(path);
  await target.evaluate(async (file, headerBytes) => {
    const header = await (await file.getFile()).slice(0, headerBytes).arrayBuffer();
    const chosen = Array.from(document.querySelector('input')?.files ?? []);
    await new Blob([header, ...chosen]).stream().pipeTo(await file.createWritable());
  }, HEADER_BYTES);
}
