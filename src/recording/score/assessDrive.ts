import type { DriveEvent, FinishedTrip, TrackPoint } from '@/types/trip';
import { breakDownScore } from './formula';
import { findHarshEvents } from './harshEvents';
import { NOISE_RULES, SCORE_RULES } from './rules';
import { findSpeeding } from './speeding';
import { measuredSteps, sumOf, type Step } from './steps';

export interface Assessment extends Pick<FinishedTrip, 'score' | 'harshBrakes' | 'harshAccels' | 'speedingS'> {
  /** In time order. */
  events: DriveEvent[];
}

/** Counts only the steps in which a harsh event could have been seen. */
function hasEnoughSignal(steps: readonly Step[], distanceM: number): boolean {
  const measuredM = sumOf(steps, ({ seconds, meanMps }) => (seconds <= NOISE_RULES.closeStepS ? seconds * meanMps : 0));
  return measuredM > distanceM * SCORE_RULES.minMeasuredShare;
}

/** Scores a finished trip from its points, which are in time order. Too little signal gives no score. */
export function assessDrive(points: readonly TrackPoint[], distanceM: number): Assessment {
  const steps = measuredSteps(points);
  if (!hasEnoughSignal(steps, distanceM))
    return { score: null, events: [], harshBrakes: 0, harshAccels: 0, speedingS: 0 };

  const brakes = findHarshEvents(steps, 'harshBrake');
  const accels = findHarshEvents(steps, 'harshAccel');
  const speeding = findSpeeding(steps);
  const counts = {
    harshBrakes: brakes.length,
    harshAccels: accels.length,
    speedingS: sumOf(speeding, (event) => event.durationS),
  };
  const events = [...brakes, ...accels, ...speeding].sort((a, b) => a.t - b.t);
  return { ...counts, events, score: breakDownScore({ ...counts, distanceM }).score };
}
