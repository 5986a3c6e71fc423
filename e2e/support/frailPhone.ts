import { createServices } from '../../src/services/createServices';
import { createNodePhone } from '../../src/simulator/createNodePhone';

export const LINKS = ['sound', 'losesReplies', 'losesRequests', 'delaysRequests', 'proxyFails'] as const;

const forever = () => new Promise<never>(() => {});

/** One run of the app's process. Every read, write and request is a step, and it dies when they run out. */
function createLife() {
  let die = () => {};
  const life = {
    stepsLeft: Infinity,
    death: new Promise<void>((resolve) => (die = resolve)),
    mortal<T extends object>(methods: T): T {
      const wrapped = Object.entries(methods).map(([name, method]) => [
        name,
        (...args: unknown[]) => (life.stepsLeft-- > 0 ? method(...args) : (die(), forever())),
      ]);
      return Object.fromEntries(wrapped);
    },
  };
  return life;
}

export type FrailPhone = Awaited<ReturnType<typeof openFrailPhone>>;

/** The app's services with no screen, on a real server, over a link that fails and in a process that can be killed. */
export async function openFrailPhone(apiUrl: string, now: number) {
  let inFlight: Promise<unknown> = Promise.resolve();
  const delayed: Parameters<typeof fetch>[] = [];
  async function connect(...request: Parameters<typeof fetch>) {
    const { link } = app;
    if (link === 'proxyFails') return new Response('<h1>Bad Gateway</h1>', { status: 502 });
    if (link === 'delaysRequests') delayed.push(request);
    if (link === 'losesRequests' || link === 'delaysRequests') throw new TypeError('Network request failed');
    const reply = fetch(...request);
    inFlight = Promise.allSettled([inFlight, reply]);
    if (link === 'sound') return reply;
    await reply;
    throw new TypeError('Network request failed');
  }

  const phone = createNodePhone({ now, apiUrl, fetch: connect });
  const { device } = phone;
  const connection = await device.openDatabase();
  let life = createLife();

  function launch() {
    const { mortal } = (life = createLife());
    const stores = { keyValue: mortal(device.keyValue), secrets: mortal(device.secrets) };
    const openDatabase = async () => mortal(connection);
    return createServices({ ...device, ...stores, openDatabase, ...mortal({ fetch: device.fetch }) });
  }

  async function kill() {
    life.stepsLeft = 0;
    app.services.disconnect();
    app.services.recorder.dispose();
    phone.kill();
    // As SQLite does on opening a file that was left in a transaction. It refuses if there is none.
    await connection.run('ROLLBACK', []).catch(() => undefined);
    await inFlight;
  }

  const app = {
    phone,
    link: 'sound' as (typeof LINKS)[number],
    services: await launch(),
    kill,
    /** The oldest arrives last, where it does most harm. */
    async releaseDelayed() {
      for (const request of delayed.splice(0).reverse()) await fetch(...request);
    },
    async restart(meanwhile?: () => Promise<unknown>) {
      await kill();
      await meanwhile?.();
      app.services = await launch();
    },
    /** Kills and restarts the app that many steps into the work and the sync after it. Tells if they were done first. */
    async survives(steps: number, work: () => Promise<unknown>) {
      life.stepsLeft = steps;
      const done = work().then(app.services.sync.flush);
      await Promise.race([done, life.death]);
      const isAlive = life.stepsLeft >= 0;
      if (isAlive) life.stepsLeft = Infinity;
      else await app.restart();
      return isAlive;
    },
  };
  return app;
}
