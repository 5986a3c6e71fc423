import type { Api } from './types';

type Method = (...args: unknown[]) => Promise<unknown>;

/** The same API, with every call passed through `around`. */
export function interceptApi(api: Api, around: (call: () => Promise<unknown>) => Promise<unknown>): Api {
  const methods = api as unknown as Record<string, Method>;
  const wrapped = Object.keys(methods).map((name) => [
    name,
    (...args: unknown[]) => around(() => methods[name]!(...args)),
  ]);
  return Object.fromEntries(wrapped) as Api;
}
