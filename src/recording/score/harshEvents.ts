import type { DriveEvent } from '@/types/trip';
import { metresBetween, paceBetween, secondsBetween } from '../geo';
import { NOISE_RULES, SCORE_RULES } from './rules';
import { isOver, lastOf, peakOf, runsOf, sumOf, type Step } from './steps';

type HarshKind = 'harshBrake' | 'harshAccel';

/** A step as one kind of event sees it: `gain` and `rate` are positive in that kind's direction. */
interface Push extends Step {
  gain: number;
  rate: number;
}

/** Steps that push the same way without a pause, and the steps on each side, nearest first. */
interface Manoeuvre {
  pushes: Push[];
  before: Push[];
  after: Push[];
}

const { calmSteps, calmMps2, catchUpM, manoeuvreMps2, positionToleranceMps } = NOISE_RULES;

function manoeuvresIn(stretch: Step[], kind: HarshKind): Manoeuvre[] {
  const gainOf = ({ changeMps }: Step) => (kind === 'harshBrake' ? -changeMps : changeMps);
  // A step stamped as under a second is more often an uneven timestamp than a short step.
  const rateOf = (step: Step) => gainOf(step) / Math.max(1, step.seconds);
  const pushesIn = (start: number, end: number) =>
    stretch.slice(Math.max(0, start), end).map((step) => ({ ...step, gain: gainOf(step), rate: rateOf(step) }));

  const steep = stretch.map((step, index) => (rateOf(step) > manoeuvreMps2 ? index : -1)).filter((index) => index >= 0);
  return runsOf(steep, (a, b) => a + 1 === b).map((run) => {
    const [start, end] = [run[0], lastOf(run) + 1];
    const before = pushesIn(start - calmSteps, start).reverse();
    return { pushes: pushesIn(start, end), before, after: pushesIn(end, end + calmSteps) };
  });
}

/** A spike goes out and comes straight back, so one step beside it undoes most of it. */
function isSpike({ pushes, before, after }: Manoeuvre): boolean {
  const gain = sumOf(pushes, (push) => push.gain);
  return [before[0], after[0]].some((side) => side && -side.rate > gain / 2);
}

/** A receiver that has fallen behind leaps forward in place and in speed together. */
function isCatchingUp({ pushes }: Manoeuvre): boolean {
  return pushes.some(
    ({ from, to, changeMps, meanMps, seconds }) =>
      changeMps > 0 && metresBetween(from, to) - meanMps * seconds > catchUpM,
  );
}

/** Noise jumps once. A car carries on in the steps beside, to two seconds' worth of the threshold or more. */
function carriesOn({ pushes, before, after }: Manoeuvre, threshold: number): boolean {
  return pushes.some(({ rate, gain }, i) => {
    const beside = ((pushes[i - 1] ?? before[0])?.gain ?? 0) + ((pushes[i + 1] ?? after[0])?.gain ?? 0);
    // A step of two seconds has already carried on within itself.
    const beyondOneSecond = gain - rate + beside;
    return isOver(rate, threshold) && beyondOneSecond > threshold / 2 && gain + beside > 2 * threshold;
  });
}

function isCalmAndTrue(side: Push[]): boolean {
  if (side.length < calmSteps) return false;
  const roughness = Math.sqrt(sumOf(side, ({ rate }) => rate ** 2) / calmSteps);
  const error = sumOf(side, ({ from, to, meanMps }) => Math.abs(paceBetween(from, to) - meanMps)) / calmSteps;
  return roughness <= calmMps2 && error <= positionToleranceMps;
}

function isReal(manoeuvre: Manoeuvre, kind: HarshKind): boolean {
  const peak = peakOf(manoeuvre.pushes, (push) => push.rate);
  const threshold = SCORE_RULES[kind].overMps2;
  if (!isOver(peak, threshold) || peak > NOISE_RULES.impossibleMps2[kind]) return false;
  if (isSpike(manoeuvre) || isCatchingUp(manoeuvre)) return false;
  return carriesOn(manoeuvre, threshold) || (isCalmAndTrue(manoeuvre.before) && isCalmAndTrue(manoeuvre.after));
}

export function findHarshEvents(steps: readonly Step[], kind: HarshKind): DriveEvent[] {
  const short = steps.filter(({ seconds }) => seconds <= NOISE_RULES.maxStepS);
  const harsh = runsOf(short, (a, b) => a.to === b.from)
    .flatMap((stretch) => manoeuvresIn(stretch, kind))
    .filter((manoeuvre) => isReal(manoeuvre, kind))
    .flatMap((manoeuvre, id) =>
      manoeuvre.pushes.filter(({ rate }) => isOver(rate, SCORE_RULES[kind].overMps2)).map((push) => ({ ...push, id })),
    );
  const events = runsOf(harsh, (a, b) => a.id === b.id || secondsBetween(a.to, b.from) < NOISE_RULES.sameManoeuvreS);
  return events.map((pushes) => {
    const { t, lat, lon } = pushes[0].from;
    const durationS = Math.round(secondsBetween(pushes[0].from, lastOf(pushes).to));
    return { type: kind, t, lat, lon, durationS, magnitude: peakOf(pushes, (push) => push.rate) };
  });
}
