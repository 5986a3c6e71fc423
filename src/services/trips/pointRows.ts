import type { RoutePoint, TrackPoint } from '@/types/trip';
import type { Queries } from '../database/types';

const MAX_ROUTE_POINTS = 2000;
/** Never thinned, since the estimated first stretch is made of a few long legs. */
const OPENING_POINTS = 20;

/** One statement however many points, and a point that is already there is left alone. */
export async function insertPoints(queries: Queries, tripId: string, points: TrackPoint[]) {
  const rows = points.map((p) => [p.t, p.lat, p.lon, p.speedMps, p.accuracyM, Number(p.isEstimated)]);
  await queries.run(
    `INSERT OR IGNORE INTO track_points
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [tripId, JSON.stringify(rows)],
  );
}

export async function selectPoints(queries: Queries, tripId: string): Promise<TrackPoint[]> {
  const rows = await queries.all<Omit<TrackPoint, 'isEstimated'> & { isEstimated: number }>(
    `SELECT t, lat, lon, speed_mps AS speedMps, accuracy_m AS accuracyM, is_estimated AS isEstimated
     FROM track_points WHERE trip_id = ? ORDER BY t`,
    [tripId],
  );
  return rows.map((row) => ({ ...row, isEstimated: row.isEstimated === 1 }));
}

/** Thinned inside SQLite. A leg is estimated when any of the legs that it stands for was. */
export async function selectRoute(queries: Queries, tripId: string): Promise<RoutePoint[]> {
  const rows = await queries.all<Omit<RoutePoint, 'isEstimated'> & { estimates: number }>(
    `WITH size AS (SELECT count(*) AS total FROM track_points WHERE trip_id = ?1)
     SELECT t, lat, lon, estimates FROM size, (
       SELECT t, lat, lon, row_number() OVER so_far AS place, sum(is_estimated) OVER so_far AS estimates
       FROM track_points WHERE trip_id = ?1 WINDOW so_far AS (ORDER BY t ROWS UNBOUNDED PRECEDING)
     )
     WHERE place <= ${OPENING_POINTS} OR place = total
       OR place % (total / ${MAX_ROUTE_POINTS - OPENING_POINTS} + 1) = 0
     ORDER BY t`,
    [tripId],
  );
  return rows.map(({ estimates, ...point }, i) => ({
    ...point,
    isEstimated: estimates > (rows[i - 1]?.estimates ?? 0),
  }));
}
