import type { Clock } from '@/services/clock';

export interface PhoneClock extends Clock {
  /** Stops the clock at that instant. */
  set: (t: number) => void;
  /** Goes back to following the clock it was made from. */
  release: () => void;
}

export function createPhoneClock(source: Clock): PhoneClock {
  let heldAt: number | null = null;
  return {
    now: () => heldAt ?? source.now(),
    utcOffsetMin: source.utcOffsetMin,
    set: (t) => void (heldAt = t),
    release: () => void (heldAt = null),
  };
}
