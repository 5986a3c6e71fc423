import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { PACKED_CONSOLE_DIR } from './packageFiles';

const MIN_MODERATOR_TOKEN_LENGTH = 32;

const holdsSite = (directory: string) => existsSync(join(directory, 'index.html'));
const siteDirectory = z
  .string()
  .transform((directory) => resolve(directory))
  .refine(holdsSite, 'names a folder with no index.html');
const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATA_DIR: z.string().default('.data/database'),
  PREVIEW_DIR: siteDirectory.optional(),
  CONSOLE_DIR: siteDirectory.optional(),
  MODERATOR_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/, 'must be ASCII with no spaces')
    .optional(),
  TRUST_PROXY: commaList
    .transform((items) => items.filter((item) => item !== 'none'))
    .refine(
      (items) => items.every((item) => proxyAddress.safeParse(item).success && !item.endsWith('/0')),
      'must be "none" or the addresses of your proxies: trusting everyone lets a caller choose their own address',
    )
    .optional(),
  CORS_ORIGINS: commaList.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const safeEnvironmentSchema = environmentSchema.superRefine((env, context) => {
  if (env.NODE_ENV !== 'production') return;
  const refuse = (name: string, message: string) => context.addIssue({ code: 'custom', path: [name], message });
  if (!env.DATABASE_URL) refuse('DATABASE_URL', 'is needed in production: the embedded database serves one process');
  if (!env.TRUST_PROXY) refuse('TRUST_PROXY', 'is needed in production, or all callers share one rate limit');
  if ((env.MODERATOR_TOKEN ?? '').length < MIN_MODERATOR_TOKEN_LENGTH) {
    refuse('MODERATOR_TOKEN', `needs at least ${MIN_MODERATOR_TOKEN_LENGTH} characters in production`);
  }
});

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = safeEnvironmentSchema.safeParse(given);
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
  return {
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    dataDir: resolve(env.DATA_DIR),
    previewDir: env.PREVIEW_DIR,
    consoleDir: env.CONSOLE_DIR ?? [PACKED_CONSOLE_DIR].find(holdsSite),
    moderatorToken: env.MODERATOR_TOKEN,
    trustedProxies: env.TRUST_PROXY ?? [],
    corsOrigins: env.CORS_ORIGINS,
    logLevel: env.LOG_LEVEL,
  };
}
