import type { Fix } from '@/types/sensing';
import { metresBetween, paceBetween, placeOf, type Place } from '../geo';

const TRAIL_MS = 15 * 60_000;
const MAX_TRAIL_PLACES = 16;
const MAX_COARSE_ACCURACY_M = 500;
const SAME_PLACE_M = 150;
const MAX_LEG_M = 10_000;
const MAX_LEG_MPS = 45;
const WALKING_MPS = 1.7;
const TOWN_MPS = 10;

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
    if (metresBetween(place, next) > MAX_LEG_M || pace > MAX_LEG_MPS) break;
    joined.unshift(place);
    // A leg this slow holds the wait before setting off, so nothing earlier belongs to the drive.
    if (pace < WALKING_MPS && metresBetween(place, firstFix) > SAME_PLACE_M * 2) break;
  }
  const [origin, ...passed] = joined;
  if (!origin) return [];
  const next = passed[0] ?? firstFix;
  const travelMs = (1000 * metresBetween(origin, next)) / Math.max(TOWN_MPS, firstFix.speedMps ?? 0);
  const leftAt = Math.max(origin.t, Math.min(noticedAt, Math.floor(next.t - travelMs) - 1));
  return [{ ...origin, t: leftAt }, ...passed];
}

export function leadInDistanceM(leadIn: Place[], firstFix: Place): number {
  return leadIn.reduce((sum, place, i) => sum + metresBetween(place, leadIn[i + 1] ?? firstFix), 0);
}
