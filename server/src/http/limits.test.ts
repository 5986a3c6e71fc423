import { expect, it, vi } from 'vitest';
import { useWorld } from '../testing/world';

const world = useWorld();

it.each(['a driver', 'an unknown token'])('refuses %s past the limit without asking the database', async (who) => {
  const [driver, other] = [await world.signUp(), await world.signUp()];
  const headers = { authorization: `Bearer ${who === 'a driver' ? driver.token : 'unknown'}` };
  const first = await world.app.inject({ url: '/me', headers });
  expect(first.headers['x-ratelimit-limit']).toBe('1200');
  for (let call = 1; call < 1200; call++) await world.app.inject({ url: '/me', headers });

  const query = vi.spyOn(world.db, 'query');
  const refused = await world.app.inject({ url: '/league', headers });
  expect([refused.statusCode, refused.json().code, query.mock.calls]).toEqual([429, 'rate_limited', []]);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  query.mockRestore();
  expect((await other.call('GET', '/league')).statusCode).toBe(200);
});
