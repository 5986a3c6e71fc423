import { buildApp } from './app';
import { readConfig } from './config/config';
import { openDatabase } from './database/openDatabase';
import { startUpkeep } from './upkeep';

const SHUTDOWN_GRACE_MS = 10_000;

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  // The listeners stay: under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const db = await openDatabase(config);
  try {
    const context = { db, config, now: Date.now };
    const app = await buildApp(context);
    console.log(`The API is at ${await app.listen({ host: config.host, port: config.port })}`);
    const stopUpkeep = startUpkeep(context, app.log);

    await stopRequested;
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await Promise.all([app.close(), stopUpkeep()]);
  } finally {
    await db.close();
  }
}

await serve().catch((error: Error) => {
  console.error(`The server cannot run.\n${error.message}`);
  process.exit(1);
});
