import type { Fix } from '@/types/sensing';
import { metresBetween, paceBetween, placeOf, secondsBetween, type Place } from '../geo';

const TRAIL_MS = 15 * 60_000;
const MAX_TRAIL_PLACES = 16;
const MAX_COARSE_ACCURACY_M = 500;
const SAME_PLACE_M = 150;
const MAX_LEG_M = 10_000;
const MAX_LEG_MPS = 45;
const WALKING_MPS = 1.7;
const RED_LIGHT_S = 120;
const TOWN_MPS = 10;
/** Over a longer stretch, roads wind about the straight lines that join the places. */
const DETOUR = { afterM: 1000, share: 0.1 };

/** The places of the last 15 minutes, and the one rested at before them. */
export function addToTrail(trail: Place[], seen: Place & { accuracyM: number | null }): Place[] {
  const last = trail.at(-1);
  if ((seen.accuracyM ?? 0) > MAX_COARSE_ACCURACY_M || (last && seen.t < last.t)) return trail;
  if (last && metresBetween(last, seen) < SAME_PLACE_M) return [...trail.slice(0, -1), { ...last, t: seen.t }];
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

export function leadInDistanceM(leadIn: Place[], firstFix: Place): number {
  const straightM = leadIn.reduce((sum, place, i) => sum + metresBetween(place, leadIn[i + 1] ?? firstFix), 0);
  return straightM + DETOUR.share * Math.max(0, straightM - DETOUR.afterM);
}
