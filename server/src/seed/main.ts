import { errorBodySchema } from '@driving-tracker/contract';
import { readConfig } from '../config/config';
import { seedDemoDrivers, type Call } from './demoDrivers';

/** The embedded database has one owner, so seeding goes through the running server. */
function callTo(origin: string): Call {
  return async <Reply>(method: string, path: string, token?: string, body?: object) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(origin + path, { method, headers, body: JSON.stringify(body) }).catch(() => {
      throw new Error(`No server answers at ${origin}. Run npm start first, or set PORT to its port.`);
    });
    if (!reply.ok) throw new Error(errorBodySchema.parse(await reply.json()).message);
    return (reply.status === 204 ? undefined : await reply.json()) as Reply;
  };
}

try {
  if (process.env.NODE_ENV === 'production') throw new Error('Demo drivers do not belong in production.');
  const call = callTo(`http://127.0.0.1:${readConfig(process.env).port}`);
  const { drivers, invites } = await seedDemoDrivers(call, Date.now(), -new Date().getTimezoneOffset());
  console.log(`Added ${drivers} demo drivers to this week's tier-1 league. Your first drive joins them.`);
  console.log('To make some of them friends, choose "Enter code" on the Friends tab:');
  for (const { handle, code } of invites) console.log(`  ${code}  ${handle}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
