import type { DriveEvent } from '@/types/trip';
import { secondsBetween } from '../geo';
import { cruiseSpeeds } from './cruise';
import { NOISE_RULES, SCORE_RULES } from './rules';
import { isOver, peakOf, runsOf, sumOf, type Step } from './steps';

const { overMps, overCruiseShare } = SCORE_RULES.speeding;

const limitAt = (cruiseMps: number | null) => Math.min(overMps, (cruiseMps ?? Infinity) * (1 + overCruiseShare));

/** An event's `durationS` is its time over the limit, without the dips that it spans. */
export function findSpeeding(steps: readonly Step[]): DriveEvent[] {
  const cruise = cruiseSpeeds(steps);
  const over = steps.flatMap((step, i) => {
    const limit = limitAt(cruise[i] ?? null);
    // Both ends must be over, so that one wild reading adds no time.
    const slower = Math.min(step.from.speedMps, step.to.speedMps);
    return isOver(slower, limit) ? { ...step, share: slower / limit - 1 } : [];
  });
  return runsOf(over, (a, b) => secondsBetween(a.to, b.from) < NOISE_RULES.sameStretchS)
    .map((stretch): DriveEvent => {
      const { t, lat, lon } = stretch[0].from;
      const durationS = Math.round(sumOf(stretch, (step) => step.seconds));
      return { type: 'speeding', t, lat, lon, durationS, magnitude: peakOf(stretch, (step) => step.share) };
    })
    .filter(({ durationS }) => durationS >= NOISE_RULES.minSpeedingS);
}
