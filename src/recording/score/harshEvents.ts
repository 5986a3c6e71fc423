import type { DriveEvent } from '@/types/trip';
import { paceBetween, secondsBetween } from '../geo';
import { NOISE_RULES, SCORE_RULES } from './rules';
import { isOver, lastOf, peakOf, runsOf, sumOf, type Step } from './steps';

type HarshKind = 'harshBrake' | 'harshAccel';

/** A step as one kind of event sees it: `gain` and `rate` are positive in that kind's direction. */
interface Push extends Step {
  index: number;
  gain: number;
  rate: number;
}

/** Steps that push the same way without a pause, and the steps on each side, nearest first. */
interface Manoeuvre {
  pushes: Push[];
  before: Push[];
  after: Push[];
}

const { calmSteps, calmMps2, manoeuvreMps2, positionToleranceMps } = NOISE_RULES;

function manoeuvresIn(stretch: Step[], kind: HarshKind): Manoeuvre[] {
  const direction = kind === 'harshBrake' ? -1 : 1;
  const all = stretch.map((step, index) => {
    const gain = step.changeMps * direction;
    return { ...step, index, gain, rate: gain / step.seconds };
  });
  const steep = all.filter(({ rate }) => rate > manoeuvreMps2);
  return runsOf(steep, (a, b) => a.index + 1 === b.index).map((pushes) => {
    const [start, end] = [pushes[0].index, lastOf(pushes).index + 1];
    const before = all.slice(Math.max(0, start - calmSteps), start).reverse();
    return { pushes, before, after: all.slice(end, end + calmSteps) };
  });
}

/** A spike goes out and comes straight back, so one step beside it undoes most of it. */
function isSpike({ pushes, before, after }: Manoeuvre): boolean {
  const gain = sumOf(pushes, (push) => push.gain);
  return [before[0], after[0]].some((side) => side && -side.rate > gain / 2);
}

/** A receiver that is catching up jumps once. A car carries on, by the threshold again, in the steps beside. */
function carriesOn({ pushes, before, after }: Manoeuvre, threshold: number): boolean {
  return pushes.some((push, i) => {
    const beside = ((pushes[i - 1] ?? before[0])?.gain ?? 0) + ((pushes[i + 1] ?? after[0])?.gain ?? 0);
    return isOver(push.rate, threshold) && beside > threshold;
  });
}

function isCalmAndTrue(side: Push[]): boolean {
  if (side.length < calmSteps || side.some(({ rate }) => Math.abs(rate) > calmMps2)) return false;
  const error = sumOf(side, ({ from, to, meanMps }) => paceBetween(from, to) - meanMps) / side.length;
  return Math.abs(error) <= positionToleranceMps;
}

function isReal(manoeuvre: Manoeuvre, kind: HarshKind): boolean {
  const peak = peakOf(manoeuvre.pushes, (push) => push.rate);
  const threshold = SCORE_RULES[kind].overMps2;
  if (!isOver(peak, threshold) || peak > NOISE_RULES.impossibleMps2[kind] || isSpike(manoeuvre)) return false;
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
