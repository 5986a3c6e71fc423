import type { TrackPoint } from '@/types/trip';
import { paceBetween, secondsBetween } from '../geo';
import { NOISE_RULES, SCORE_RULES } from './rules';

export type Reading = TrackPoint & { speedMps: number };

/** What the car did between two believable readings. */
export interface Step {
  from: Reading;
  to: Reading;
  seconds: number;
  changeMps: number;
  meanMps: number;
}

function stepBetween(from: Reading, to: Reading): Step {
  const seconds = secondsBetween(from, to);
  return { from, to, seconds, changeMps: to.speedMps - from.speedMps, meanMps: (from.speedMps + to.speedMps) / 2 };
}

const hasSpeed = (point: TrackPoint): point is Reading => point.speedMps !== null && point.speedMps >= 0;

/** A fast receiver is read about once a second, and one with uneven timestamps keeps what it can. */
function isTooSoon(last: TrackPoint, point: TrackPoint, next: TrackPoint | undefined): boolean {
  const { least, wanted, most } = NOISE_RULES.stepS;
  const seconds = secondsBetween(last, point);
  return seconds < least || (seconds < wanted && next !== undefined && secondsBetween(last, next) <= most);
}

/** The parts of a track that satellites measured, without inaccurate points, twins and duplicates. */
function measuredParts(points: readonly TrackPoint[]): TrackPoint[][] {
  let part: TrackPoint[] = [];
  const parts = [part];
  for (const [i, point] of points.entries()) {
    const last = part.at(-1);
    if (last && point.t <= last.t) continue;
    if (point.isEstimated) parts.push((part = []));
    else if (last && isTooSoon(last, point, points[i + 1])) continue;
    if ((point.accuracyM ?? 0) <= SCORE_RULES.worstAccuracyM) part.push(point);
  }
  return parts;
}

/** Android reports an unknown speed as 0, and any receiver may for a moment. */
function isFalseZero(point: TrackPoint, before: TrackPoint | undefined, after: TrackPoint | undefined): boolean {
  if (point.speedMps !== 0) return false;
  const legs = [before && paceBetween(before, point), after && paceBetween(point, after)];
  return legs.every((speed) => speed === undefined || speed > NOISE_RULES.falseZeroMps);
}

/**
 * On Android a standstill looks like no speed at all, so the positions tell it: the car rolls a little way and stays.
 * A receiver that freezes instead does so on the spot, or after a whole step at speed.
 */
function isUnreportedStop(point: TrackPoint, before: TrackPoint | undefined, after: TrackPoint | undefined): boolean {
  if (hasSpeed(point) || !before || !hasSpeed(before) || !after) return false;
  const { rolledShare, standingMps } = NOISE_RULES.unreportedStop;
  const rolledMps = paceBetween(before, point);
  const onwardMps = Math.max(paceBetween(point, after), after.speedMps ?? 0);
  return rolledMps > 0 && rolledMps < before.speedMps * rolledShare && onwardMps < standingMps;
}

function readingsIn(part: TrackPoint[]): Reading[] {
  return part
    .map((point, i) => (isUnreportedStop(point, part[i - 1], part[i + 1]) ? { ...point, speedMps: 0 } : point))
    .filter((point, i) => !isFalseZero(point, part[i - 1], part[i + 1]))
    .filter(hasSpeed);
}

/**
 * A receiver with no new speed repeats the last, and then leaps by all that it missed. A speed that stays exactly
 * the same for a few seconds before a leap was therefore measured only once.
 */
function withoutStaleSpeeds(readings: Reading[]): Reading[] {
  const holds = runsOf(readings, (a, b) => a.speedMps === b.speedMps);
  const speedOf = (i: number) => holds[i]?.[0].speedMps ?? NaN;
  const leapsAfter = (i: number) => Math.abs(speedOf(i + 1) - speedOf(i)) > NOISE_RULES.steadyMps;
  return holds.flatMap((hold, i) => {
    const [first] = hold;
    const next = holds[i + 1];
    if (!next || first.speedMps === 0 || !leapsAfter(i)) return hold;
    const isCruise = secondsBetween(first, next[0]) > NOISE_RULES.maxSpeedingStepS;
    const isChance = hold.length === 2 && next.length === 1 && !leapsAfter(i - 1) && !leapsAfter(i + 1);
    return isCruise || isChance ? hold : [first];
  });
}

/** No step crosses an estimated leg or a long silence, so nothing can be charged there. */
export function measuredSteps(points: readonly TrackPoint[]): Step[] {
  const steps: Step[] = [];
  for (const part of measuredParts(points)) {
    const readings = withoutStaleSpeeds(readingsIn(part));
    readings.forEach((to, i) => {
      const from = readings[i - 1];
      if (from && secondsBetween(from, to) <= NOISE_RULES.maxSpeedingStepS) steps.push(stepBetween(from, to));
    });
  }
  return steps;
}

/** Splits a list wherever two neighbours do not belong together. */
export function runsOf<T>(items: readonly T[], belongTogether: (a: T, b: T) => boolean): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && belongTogether(lastOf(run), item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export const lastOf = <T>(run: [T, ...T[]]): T => run.at(-1) ?? run[0];

export const sumOf = <T>(items: readonly T[], value: (item: T) => number) =>
  items.reduce((sum, item) => sum + value(item), 0);

export const peakOf = <T>(items: readonly T[], value: (item: T) => number) =>
  items.reduce((peak, item) => Math.max(peak, value(item)), -Infinity);

/** Strictly over, where 20.1 - 16.6 is 3.5 and not a hair more. */
export const isOver = (value: number, threshold: number) => value > threshold + 1e-9;
