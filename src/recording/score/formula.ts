import type { DriveEvent, DriveEventType, FinishedTrip } from '@/types/trip';
import { SCORE_RULES } from './rules';

export type ScoreFacts = Pick<FinishedTrip, 'distanceM' | 'harshBrakes' | 'harshAccels' | 'speedingS'>;

/** In whole points: `fullScore - costs + allowance + belowZero = score`. */
export interface ScoreBreakdown {
  costs: Record<DriveEventType, number>;
  /** What a drive longer than the base distance gets back. */
  allowance: number;
  /** What is forgiven because a score stops at 0. */
  belowZero: number;
  score: number;
}

const { fullScore, harshBrake, harshAccel, speeding, baseDistanceM } = SCORE_RULES;

const speedingCost = (seconds: number) => Math.floor(seconds / speeding.blockS) * speeding.points;

export function breakDownScore({ distanceM, harshBrakes, harshAccels, speedingS }: ScoreFacts): ScoreBreakdown {
  const costs = {
    harshBrake: harshBrakes * harshBrake.points,
    harshAccel: harshAccels * harshAccel.points,
    speeding: speedingCost(speedingS),
  };
  const deductions = costs.harshBrake + costs.harshAccel + costs.speeding;
  const scaled = Math.round(fullScore - (deductions * baseDistanceM) / Math.max(Math.round(distanceM), baseDistanceM));
  const score = Math.max(0, scaled);
  return { costs, allowance: scaled - (fullScore - deductions), belowZero: score - scaled, score };
}

/** The kind of event that cost most, or null when nothing cost a point. */
export function costliestKind({ costs }: ScoreBreakdown): DriveEventType | null {
  const kinds = Object.keys(costs) as DriveEventType[];
  const worst = kinds.reduce((most, kind) => (costs[kind] > costs[most] ? kind : most));
  return costs[worst] > 0 ? worst : null;
}

export type CostedEvent = DriveEvent & { points: number };

/** Speeding is summed over the drive, so a block is charged to the stretch that completes it. */
export function costEvents(events: readonly DriveEvent[]): CostedEvent[] {
  let speedingS = 0;
  return events.map((event) => {
    if (event.type !== 'speeding') return { ...event, points: SCORE_RULES[event.type].points };
    const charged = speedingCost(speedingS);
    speedingS += event.durationS;
    return { ...event, points: speedingCost(speedingS) - charged };
  });
}
