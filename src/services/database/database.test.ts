import { expect, it } from 'vitest';
import { prepareDatabase } from './database';
import { openMemoryDatabase } from './memoryDatabase';

it('rolls a failed transaction back without taking a write that came meanwhile with it', async () => {
  const connection = await openMemoryDatabase();
  const database = await prepareDatabase(connection);
  const failing = database.transaction(async ({ run }) => {
    await run("INSERT INTO removed_trips VALUES ('lost')", []);
    await run('INSERT INTO nowhere VALUES (1)', []);
  });
  const meanwhile = database.run("INSERT INTO removed_trips VALUES ('kept')", []);
  await expect(failing).rejects.toThrow('no such table');
  await meanwhile;
  const reopened = await prepareDatabase(connection);
  expect(await reopened.all('SELECT id FROM removed_trips', [])).toEqual([{ id: 'kept' }]);
});

it('refuses a database from a newer version', async () => {
  const connection = await openMemoryDatabase();
  await connection.exec('PRAGMA user_version = 999');
  await expect(prepareDatabase(connection)).rejects.toThrow('newer version');
});
