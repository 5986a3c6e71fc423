import type { Position } from '@/types/sensing';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export interface Place extends Position {
  t: number;
}

export function metresBetween(a: Position, b: Position): number {
  const northing = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const easting = Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  const haversine = northing + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * easting;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function secondsBetween(a: Place, b: Place): number {
  return (b.t - a.t) / 1000;
}

/** Metres a second along the straight line. */
export function paceBetween(a: Place, b: Place): number {
  return metresBetween(a, b) / Math.max(secondsBetween(a, b), 0.001);
}

export function placeOf({ t, lat, lon }: Place): Place {
  return { t, lat, lon };
}
