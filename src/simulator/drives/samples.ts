import { brake, cruise, launch, stop, tunnel, type Leg } from './legs';

export const SAMPLE_LEGS = {
  /** 10 minutes and 8 km, with nothing to deduct. */
  commute: [cruise(40, 120), cruise(60, 200), stop(35), cruise(50.5, 233), stop(12)],
  /** 300 m. */
  short: [cruise(27, 40), stop(8)],
  /** A harsh acceleration, a harsh brake and a stretch of speeding. */
  eventful: [
    cruise(50, 150),
    stop(25),
    launch(4, 4),
    cruise(60, 90),
    brake(4.8, 3),
    cruise(100, 90),
    cruise(140, 80),
    cruise(50, 90),
    stop(14),
  ],
  /** Nearly all of it without satellites: a distance, and no score. */
  poorSignal: [cruise(40, 75), tunnel(55, 240), cruise(55, 4), tunnel(55, 240), stop(15)],
} satisfies Record<string, Leg[]>;

export type SampleName = keyof typeof SAMPLE_LEGS;
