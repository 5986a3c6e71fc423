import { SCORE_RULES } from './rules';
import type { Step } from './steps';

const { windowS, fromMps, neededS, percentile } = SCORE_RULES.cruise;
const BIN_MPS = 0.1;
/** Cruising faster than the fixed limit changes nothing, so the bins stop there. */
const TOP_BIN = Math.ceil((SCORE_RULES.speeding.overMps - fromMps) / BIN_MPS);

/** Time spent at each cruising speed. Its size is fixed, which keeps a long drive linear. */
function createTally() {
  const binsMs = new Array<number>(TOP_BIN + 1).fill(0);
  let totalMs = 0;
  return {
    count({ from, to, meanMps }: Step, sign: 1 | -1) {
      if (meanMps < fromMps) return;
      const bin = Math.min(TOP_BIN, Math.ceil((meanMps - fromMps) / BIN_MPS));
      const ms = sign * (to.t - from.t);
      binsMs[bin] = (binsMs[bin] ?? 0) + ms;
      totalMs += ms;
    },
    /** The speed that was held or bettered for `heldS(totalS)`, once there is enough cruising to tell. */
    speedHeld(heldS: (totalS: number) => number): number | null {
      if (totalMs < neededS * 1000) return null;
      let leftMs = heldS(totalMs / 1000) * 1000;
      let bin = TOP_BIN + 1;
      while (leftMs > 0 && bin > 0) leftMs -= binsMs[--bin] ?? 0;
      return fromMps + bin * BIN_MPS;
    },
  };
}

/** For each step, the speed held over the window of steps that come before it in the list. */
function rollingSpeeds(steps: readonly Step[], heldS: (totalS: number) => number): (number | null)[] {
  const tally = createTally();
  let oldest = 0;
  return steps.map((step) => {
    for (let old = steps[oldest]; old && Math.abs(step.to.t - old.to.t) > windowS * 1000; old = steps[++oldest]) {
      tally.count(old, -1);
    }
    const speed = tally.speedHeld(heldS);
    tally.count(step, 1);
    return speed;
  });
}

/**
 * The cruise speed at each step, or null while there is none.
 * A higher pace that the car goes on to hold is a faster road and not a surge, so it counts from its start.
 */
export function cruiseSpeeds(steps: readonly Step[]): (number | null)[] {
  const behind = rollingSpeeds(steps, (totalS) => totalS * (1 - percentile));
  const ahead = rollingSpeeds([...steps].reverse(), () => neededS).reverse();
  return behind.map((speed, i) => (speed === null ? null : Math.max(speed, ahead[i] ?? 0)));
}
