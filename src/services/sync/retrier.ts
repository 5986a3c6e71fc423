import { z } from 'zod';
import { createSerial } from '@/utils/serial';
import { retryAfterOf } from '../api/ApiError';
import { MAX_RETRY_AFTER_MS } from '../api/transport';
import type { Device } from '../device.types';
import { openStoredValue } from '../storage/storedValue';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 15 * 60_000;

/** Doubles with each failure. The random half keeps phones from returning to a recovering server together. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

export interface Retrier {
  /** Runs the task now, unless the server has asked for a pause. Resolves when that try is over, and never rejects. */
  run: () => Promise<void>;
  stop: () => void;
}

/**
 * Repeats a task until it succeeds: after a backoff, on reconnecting and on coming to the foreground.
 * A pause is stored under `pauseKey`, since each background wake may be a new process.
 */
export async function openRetrier(
  { clock, keyValue, isOnline, isForeground }: Pick<Device, 'clock' | 'keyValue' | 'isOnline' | 'isForeground'>,
  pauseKey: string,
  task: () => Promise<void>,
): Promise<Retrier> {
  const storedPause = await openStoredValue(keyValue, pauseKey, z.number(), 0);
  const inTurn = createSerial();
  let waitingTurn: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let pausedUntil = 0;
  let isStopped = false;

  function runAfter(waitMs: number) {
    timer = setTimeout(() => {
      pausedUntil = 0;
      void run();
    }, waitMs);
  }

  async function retryAfter(error: unknown) {
    const pauseMs = retryAfterOf(error) ?? 0;
    if (isStopped || (!isOnline.get() && pauseMs === 0)) return;
    runAfter(Math.max(pauseMs, backoffMs(failures++)));
    if (pauseMs === 0) return;
    pausedUntil = clock.now() + pauseMs;
    // On a full disk it holds for this process only.
    await storedPause.update(() => pausedUntil).catch(() => undefined);
  }

  async function attempt() {
    waitingTurn = null;
    if (isStopped || clock.now() < pausedUntil) return;
    clearTimeout(timer);
    pausedUntil = 0;
    try {
      if (storedPause.get() !== 0) await storedPause.reset();
      await task();
      failures = 0;
    } catch (error) {
      await retryAfter(error);
    }
  }

  const run = () => (waitingTurn ??= inTurn(attempt));

  // More than the longest pause means that the clock has been set back.
  const pauseLeftMs = storedPause.get() - clock.now();
  if (pauseLeftMs > 0 && pauseLeftMs <= MAX_RETRY_AFTER_MS) {
    pausedUntil = storedPause.get();
    runAfter(pauseLeftMs);
  }

  const subscriptions = [isOnline, isForeground].map((condition) =>
    condition.subscribe(() => {
      if (!condition.get()) return;
      failures = 0;
      void run();
    }),
  );

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
