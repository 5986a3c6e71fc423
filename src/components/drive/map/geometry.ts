import { metresBetween } from '@/recording/geo';
import type { Position } from '@/types/sensing';
import type { DriveEvent, RoutePoint } from '@/types/trip';
import { MAP_PADDING, type RouteMapProps } from './types';

const METRES_PER_DEGREE = 111_195;
/** A single event is shown with this much of its surroundings. */
const MIN_SPAN_M = 500;

export interface Stretch {
  isEstimated: boolean;
  points: Position[];
}

/** Neighbouring stretches share a point, so the line has no holes. */
export function stretchesOf(route: readonly RoutePoint[]): Stretch[] {
  const stretches: Stretch[] = [];
  route.forEach((point, i) => {
    const previous = route[i - 1];
    if (!previous) return;
    const open = stretches.at(-1);
    if (open?.isEstimated === point.isEstimated) open.points.push(point);
    else stretches.push({ isEstimated: point.isEstimated, points: [previous, point] });
  });
  return stretches;
}

/** The length of the dashed part: the estimated start, and tunnels. */
export function estimatedLengthM(route: readonly RoutePoint[]): number {
  return route.reduce(
    (sum, point, i) => sum + (point.isEstimated ? metresBetween(route[i - 1] ?? point, point) : 0),
    0,
  );
}

/** Degrees east from `origin`, the short way round, so that a route over the date line stays whole. */
const degreesEast = (lon: number, origin: number) => ((lon - origin + 540) % 360) - 180;

/** The road covered during an event. A thinned route may have no point at its end, so that one is interpolated. */
export function pathOf(event: DriveEvent, route: readonly RoutePoint[]): Position[] {
  const endT = event.t + event.durationS * 1000;
  const path = [event, ...route.filter(({ t }) => t > event.t && t <= endT)];
  const last = path.at(-1) ?? event;
  const next = route.find(({ t }) => t > endT);
  if (!next) return path;
  const share = (endT - last.t) / (next.t - last.t);
  const end = {
    lat: last.lat + (next.lat - last.lat) * share,
    lon: degreesEast(last.lon + degreesEast(next.lon, last.lon) * share, 0),
  };
  return [...path, end];
}

export interface Frame {
  centre: Position;
  latSpan: number;
  lonSpan: number;
}

const squeezeAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** What the map should hold: the whole route, or the event in focus. */
export function frameOf({ route, focus }: Pick<RouteMapProps, 'route' | 'focus'>): Frame {
  const points = focus ? pathOf(focus, route) : route;
  const origin = (focus ?? route[0]).lon;
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => degreesEast(lon, origin));
  const [south, north, west, east] = [Math.min(...lats), Math.max(...lats), Math.min(...lons), Math.max(...lons)];
  const centre = { lat: (south + north) / 2, lon: degreesEast(origin + (west + east) / 2, 0) };
  const minSpan = MIN_SPAN_M / METRES_PER_DEGREE;
  return {
    centre,
    latSpan: Math.max(north - south, minSpan),
    lonSpan: Math.max(east - west, minSpan / squeezeAt(centre.lat)),
  };
}

/** Fits a frame into a box, north up and at one scale in both directions. */
export function project({ centre, latSpan, lonSpan }: Frame, width: number, height: number) {
  const squeeze = squeezeAt(centre.lat);
  const room = (side: number) => Math.max(side - 2 * MAP_PADDING, 1);
  const perDegree = Math.min(room(width) / (lonSpan * squeeze), room(height) / latSpan);
  return {
    metresPerPoint: METRES_PER_DEGREE / perDegree,
    place: ({ lat, lon }: Position) => ({
      x: width / 2 + degreesEast(lon, centre.lon) * squeeze * perDegree,
      y: height / 2 - (lat - centre.lat) * perDegree,
    }),
  };
}

/** The largest of 1, 2 or 5 times a power of ten that is no more than `limit`. */
export function roundDown(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}
