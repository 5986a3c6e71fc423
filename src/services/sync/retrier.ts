import { createSerial } from '@/utils/serial';
import { retryAfterOf } from '../api/ApiError';
import type { Device } from '../device.types';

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

/** Repeats a task until it succeeds: after a backoff, on reconnecting and on coming to the foreground. */
export function createRetrier(
  { clock, isOnline, isForeground }: Pick<Device, 'clock' | 'isOnline' | 'isForeground'>,
  task: () => Promise<void>,
): Retrier {
  const inTurn = createSerial();
  let waitingTurn: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let pausedUntil = 0;
  let isStopped = false;

  function retryAfter(error: unknown) {
    const pauseMs = retryAfterOf(error) ?? 0;
    pausedUntil = pauseMs > 0 ? clock.now() + pauseMs : 0;
    if (isStopped || (!isOnline.get() && pauseMs === 0)) return;
    timer = setTimeout(
      () => {
        pausedUntil = 0;
        void run();
      },
      Math.max(pauseMs, backoffMs(failures++)),
    );
  }

  async function attempt() {
    waitingTurn = null;
    if (isStopped || clock.now() < pausedUntil) return;
    clearTimeout(timer);
    try {
      await task();
      failures = 0;
    } catch (error) {
      retryAfter(error);
    }
  }

  const run = () => (waitingTurn ??= inTurn(attempt));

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
