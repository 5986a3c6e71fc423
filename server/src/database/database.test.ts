import { expect, it } from 'vitest';
import { useWorld } from '../testing/world';

const world = useWorld();

it('rolls back a failed transaction, and carries on after a failed statement', async () => {
  const driver = await world.signUp();
  const failing = world.db.transaction(async (tx) => {
    await tx.query('DELETE FROM users');
    await tx.query('SELECT 1 / 0');
  });
  await expect(failing).rejects.toThrow('division by zero');
  await expect(world.db.query('SELECT 1 / 0')).rejects.toThrow('division by zero');
  expect((await driver.profile()).handle).toBe(driver.handle);
});
