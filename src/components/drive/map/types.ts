import type { DriveEvent, RoutePoint } from '@/types/trip';

export interface RouteMapProps {
  route: readonly [RoutePoint, ...RoutePoint[]];
  events: readonly DriveEvent[];
  /** The event to close in on. Null shows the whole route. */
  focus: DriveEvent | null;
  height: number;
}

export const LINE = { width: 4, dashes: [2, 8] };
export const MAP_PADDING = 32;
