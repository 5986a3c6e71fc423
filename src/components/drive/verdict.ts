import type { Dictionary } from '@/i18n';
import { breakDownScore, costliestKind, SCORE_RULES, type ScoreFacts } from '@/recording/score';
import type { FinishedTrip } from '@/types/trip';

/** Which one sentence sums the drive up. */
export function verdictOn(
  trip: ScoreFacts & Pick<FinishedTrip, 'score' | 'isPassenger'>,
): keyof Dictionary['drive']['verdict'] {
  if (trip.score === null) return trip.isPassenger ? 'noSignalPassenger' : 'noSignal';
  const costliest = costliestKind(breakDownScore(trip));
  if (trip.score < SCORE_RULES.fullScore && costliest) return costliest;
  return costliest || trip.speedingS > 0 ? 'forgiven' : 'clean';
}
