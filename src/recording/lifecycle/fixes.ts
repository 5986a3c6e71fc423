import type { Fix } from '@/types/sensing';
import { metresBetween, placeOf, type Place } from '../geo';
import { joinLeadIn, leadInDistanceM } from '../track/leadIn';
import { isUsable } from '../track/screening';
import { extendTrack, STANDING_MPS } from '../track/track';
import { isOutOfCar } from './motion';
import { ONLY_A_VEHICLE_MPS, type OpenTrip, type RecorderState, type Turn } from './state';

const APPROXIMATE_M = 500;
/** Movement with no longer pause than this is one run. */
const SAME_RUN_MS = 25_000;
const BRISK_RIDE_MPS = 9;
/** Progress with no motion readings holds a trip open for less long, so it is looked for in shorter steps. */
const CRAWL_M = { automotive: 150, unsensed: 75 };

const isSameRun = ({ movedAt }: OpenTrip, { t }: Fix) => movedAt !== null && t - movedAt <= SAME_RUN_MS;

function recoverStart(state: RecorderState, trip: OpenTrip, firstFix: Fix) {
  trip.leadIn = joinLeadIn(state.trail, firstFix, trip.startedAt);
  trip.leadInM = leadInDistanceM(trip.leadIn, firstFix);
  trip.startedAt = Math.min(trip.startedAt, trip.leadIn[0]?.t ?? Infinity);
}

/** A reading from before the car set off says nothing of where it will stop, and the sensor may be astray. */
function setOffByHand(state: RecorderState, trip: OpenTrip) {
  if (!state.motion || state.motion.activity === 'automotive') return;
  trip.doubtsMotion = true;
  state.motion = null;
  state.stillSince = null;
}

/** False when the movement is put down to the walk or the bike ride that the sensor reports. */
function takeMovement(state: RecorderState, trip: OpenTrip, fix: Fix, paceMps: number): boolean {
  if (trip.source !== 'auto' && trip.movedAt === null) setOffByHand(state, trip);
  const speedMps = Math.min(paceMps, fix.speedMps ?? Infinity);
  const overrules = !isOutOfCar(state) || speedMps >= ONLY_A_VEHICLE_MPS;
  const looksDriven = !state.motion || state.motion.activity === 'automotive' || speedMps >= BRISK_RIDE_MPS;
  trip.isCarsRun = (overrules && looksDriven) || (trip.isCarsRun && isSameRun(trip, fix));
  if (overrules) trip.overruledAt = fix.t;
  // Phones often say "cycling" for the last slow streets, so a run that began in the car stays the car's.
  else if (!trip.isCarsRun) return false;
  trip.movedAt = fix.t;
  trip.arrival = trip.progress = placeOf(fix);
  return true;
}

/** Too slow to be told from a walk: the last metres before the car stands, or a crawl in a jam. */
function takeSlowFix(state: RecorderState, trip: OpenTrip, fix: Fix, previous: Fix | null) {
  const wasRolling = previous?.t === trip.arrival?.t && (previous?.speedMps ?? 0) >= STANDING_MPS;
  if (wasRolling && isSameRun(trip, fix) && !isOutOfCar(state)) trip.arrival = placeOf(fix);
  const awaitsCar = trip.startedAt === trip.openedAt && trip.movedAt === null;
  if (awaitsCar && isOutOfCar(state)) trip.boardedAt = fix.t;

  const hasCrawledFrom = (place: Place | null, metres: number) =>
    place !== null && (fix.speedMps ?? 0) >= STANDING_MPS && metresBetween(place, fix) > metres;
  const isInCar = state.motion?.activity === 'automotive';
  if (isInCar && hasCrawledFrom(trip.progress, CRAWL_M.automotive)) trip.progress = placeOf(fix);
  if (!state.motion && hasCrawledFrom(trip.slowProgress ?? trip.progress, CRAWL_M.unsensed)) {
    trip.slowProgress = placeOf(fix);
  }
}

export function takeFix({ state, effects }: Turn, { t, lat, lon, speedMps, accuracyM }: Fix) {
  const { trip } = state;
  if (!trip || t < trip.openedAt) return;
  const fix = { t, lat, lon, speedMps, accuracyM };
  const kind = isUsable(fix) ? 'usable' : (accuracyM ?? 0) >= APPROXIMATE_M ? 'approximate' : 'poor';
  trip.fixCounts = { ...trip.fixCounts, [kind]: trip.fixCounts[kind] + 1 };
  state.lastFixAt = Math.max(state.lastFixAt ?? t, t);
  if (kind !== 'usable') return;

  // Stored even when it is late or doubted: the finished trip is measured again from all its fixes, in order.
  effects.push({ type: 'point', tripId: trip.id, point: { ...fix, isEstimated: false } });
  const previous = trip.track.screening.last;
  const { track, believed, carPaceMps } = extendTrack(trip.track, fix);
  trip.track = track;
  if (!believed[0]) return;
  if (!previous && trip.startedAt < trip.openedAt) recoverStart(state, trip, believed[0]);
  const hasMoved = carPaceMps !== null && takeMovement(state, trip, fix, carPaceMps);
  if (!hasMoved) takeSlowFix(state, trip, fix, previous);
}
