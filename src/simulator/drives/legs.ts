/** A stretch of a made-up drive. The car heads for `targetMps`, changing speed by `rateMps2` each second. */
export interface Leg {
  seconds: number;
  targetMps: number;
  rateMps2: number;
  hasSignal: boolean;
}

const GENTLE_MPS2 = 1.2;

/** Changes speed gently, then holds it. */
export function cruise(kmh: number, seconds: number): Leg {
  return { seconds, targetMps: kmh / 3.6, rateMps2: GENTLE_MPS2, hasSignal: true };
}

/** Slows gently, then stands. */
export const stop = (seconds: number): Leg => cruise(0, seconds);

export const brake = (rateMps2: number, seconds: number): Leg => ({ ...stop(seconds), rateMps2 });

export const launch = (rateMps2: number, seconds: number): Leg => ({ ...cruise(Infinity, seconds), rateMps2 });

/** Cruises with no fixes. */
export const tunnel = (kmh: number, seconds: number): Leg => ({ ...cruise(kmh, seconds), hasSignal: false });
