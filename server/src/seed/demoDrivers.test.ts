import { expect, it } from 'vitest';
import { useWorld } from '../testing/world';
import { seedDemoDrivers, type Call } from './demoDrivers';

const world = useWorld();

const call: Call = async (method, url, token, body) => {
  const reply = await world.app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
  expect(reply.statusCode, reply.body).toBeLessThan(300);
  return JSON.parse(reply.body || 'null');
};

it("fills a new driver's league and offers friends", async () => {
  const { invites } = await seedDemoDrivers(call, world.now, 540);
  const driver = await world.signUp();
  await driver.drive(8000);
  for (const { code } of invites) await driver.succeed('POST', `/invites/${code}/redeem`);

  expect((await driver.league()).standings).toHaveLength(25);
  const { friends } = await driver.friends();
  expect(friends.map(({ streak }) => streak).sort()).toEqual([6, 7, 8, 9]);
  expect(new Set(friends.map(({ status }) => status))).toEqual(new Set(['driving', 'parked', null]));
});
