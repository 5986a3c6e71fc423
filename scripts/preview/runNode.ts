import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs a Node script to its end. If it fails, or this process is asked to stop, this process exits after it. */
export async function runNode(name: string, args: string[], options: SpawnOptions): Promise<void> {
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  let wasStopped = false;
  const stop = () => {
    wasStopped = true;
    child.kill('SIGTERM');
  };
  STOP_SIGNALS.forEach((signal) => process.on(signal, stop));
  const [code] = (await once(child, 'exit')) as [number | null];
  STOP_SIGNALS.forEach((signal) => process.off(signal, stop));
  if (wasStopped) process.exit(code ?? 1);
  if (code === 0) return;
  console.error(`${name} failed. The reason is above.`);
  process.exit(1);
}
