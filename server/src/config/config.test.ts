import { expect, it } from 'vitest';
import { readConfig } from './config';

const production = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://localhost/driving',
  MODERATOR_TOKEN: 'm'.repeat(32),
  TRUST_PROXY: '127.0.0.1, ::1',
};

it('listens on loopback, trusts no proxy and has no moderator by default', () => {
  expect(readConfig({ MODERATOR_TOKEN: '' })).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    moderatorToken: undefined,
  });
});

it('accepts safe production settings', () => {
  expect(readConfig(production).trustedProxies).toEqual(['127.0.0.1', '::1']);
  expect(readConfig({ ...production, TRUST_PROXY: 'none' }).trustedProxies).toEqual([]);
});

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'localhost'],
  ['MODERATOR_TOKEN', ''],
  ['MODERATOR_TOKEN', 'short'],
  ['TRUST_PROXY', ''],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PORT', 'http'],
  ['PREVIEW_DIR', import.meta.dirname],
])('stops with the name of %s when it is %j', (name, value) => {
  expect(() => readConfig({ ...production, [name]: value })).toThrow(name);
});
