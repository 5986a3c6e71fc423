import type { Fix } from '@/types/sensing';
import { metresBetween, paceBetween, placeOf, secondsBetween, type Place } from '../geo';

const TRAIL_MS = 15 * 60_000;
const MAX_TRAIL_PLACES = 16;
const MAX_COARSE_ACCURACY_M = 500;
const SAME_PLACE_M = 150;
const ERROR_PER_ACCURACY = 1.5;
const MAX_LEG_M = 10_000;
const MAX_LEG_MPS = 45;
const WALKING_MPS = 1.7;
const RED_LIGHT_S = 120;
const TOWN_MPS = 10;
/** How much of the measured route shows how the roads wind, and the most that they are believed to. */
const WINDING = { sampleM: 5000, atMost: 1.3 };

/** The places of the last 15 minutes, and the one rested at before them. */
export function addToTrail(trail: Place[], seen: Place & { accuracyM: number | null }): Place[] {
  const last = trail.at(-1);
  if ((seen.accuracyM ?? 0) > MAX_COARSE_ACCURACY_M || (last && seen.t < last.t)) return trail;
  if (last && metresBetween(last, seen) < SAME_PLACE_M) return [...trail.slice(0, -1), { ...last, t: seen.t }];
  // A parked phone hops between masts, and each hop would be a leg.
  if (last && metresBetween(last, seen) < ERROR_PER_ACCURACY * (seen.accuracyM ?? 0)) return trail;
  return recentPart([...trail, placeOf(seen)], seen.t).slice(-MAX_TRAIL_PLACES);
}

export function recentPart(trail: Place[], now: number): Place[] {
  const older = trail.filter((place) => place.t < now - TRAIL_MS).length;
  return trail.slice(Math.max(0, older - 1));
}

/** The places that the car passed before its first fix, the first of them dated to when it left. */
export function joinLeadIn(trail: Place[], firstFix: Fix, noticedAt: number): Place[] {
  const joined: Place[] = [];
  for (const place of trail.filter(({ t }) => t < firstFix.t).reverse()) {
    const next = joined[0] ?? firstFix;
    const pace = paceBetween(place, next);
    const legM = metresBetween(place, next);
    if (legM > MAX_LEG_M || legM > MAX_LEG_MPS * secondsBetween(place, next) + MAX_COARSE_ACCURACY_M) break;
    // Seen moments before the next place, it adds only its own error.
    if (pace > MAX_LEG_MPS) continue;
    joined.unshift(place);
    // A leg this slow holds the wait before setting off, so nothing earlier belongs to the drive.
    if (pace < WALKING_MPS && secondsBetween(place, next) > RED_LIGHT_S) break;
  }
  const [origin, ...passed] = joined;
  if (!origin) return [];
  const next = passed[0] ?? firstFix;
  const travelMs = (1000 * metresBetween(origin, next)) / Math.max(TOWN_MPS, firstFix.speedMps ?? 0);
  const leftAt = Math.max(origin.t, Math.min(noticedAt, Math.floor(next.t - travelMs) - 1));
  return [{ ...origin, t: leftAt }, ...passed];
}

/** How much longer the start of a route is than straight lines of `chordM` along it, or than one if it is shorter. */
function windingOf(route: Place[], chordM: number): number {
  const sum = { roadM: 0, straightM: 0 };
  let [from] = route;
  let roadM = 0;
  for (const [i, place] of route.entries()) {
    if (!from || sum.roadM >= WINDING.sampleM) break;
    roadM += metresBetween(route[i - 1] ?? place, place);
    const isOnlyChord = i === route.length - 1 && sum.straightM === 0;
    if (metresBetween(from, place) < chordM && !isOnlyChord) continue;
    sum.roadM = roadM;
    sum.straightM += metresBetween(from, place);
    from = place;
  }
  return sum.straightM > 0 ? Math.min(WINDING.atMost, sum.roadM / sum.straightM) : 1;
}

/** Each leg is taken to wind as much as `route`, the measured roads that follow, does over the same length. */
export function leadInDistanceM(leadIn: Place[], firstFix: Place, route: Place[] = []): number {
  const legsM = leadIn.map((place, i) => metresBetween(place, leadIn[i + 1] ?? firstFix));
  return legsM.reduce((sum, legM) => sum + legM * windingOf(route, legM), 0);
}
