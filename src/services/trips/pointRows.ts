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

/**
 * Thinned inside SQLite, by hopping along the key: numbering every row takes several times as long.
 * A leg is estimated when any of the legs that it stands for was.
 */
export async function selectRoute(queries: Queries, tripId: string): Promise<RoutePoint[]> {
  const points = 'FROM track_points WHERE trip_id = ?1';
  const [size] = await queries.all<{ total: number }>(`SELECT count(*) AS total ${points}`, [tripId]);
  const skipped = Math.floor((size?.total ?? 0) / (MAX_ROUTE_POINTS - OPENING_POINTS));
  const rows = await queries.all<Omit<RoutePoint, 'isEstimated'> & { isEstimated: number }>(
    `WITH RECURSIVE
       opening (at) AS (SELECT t ${points} ORDER BY t LIMIT ${OPENING_POINTS}),
       hops (at) AS (
         SELECT max(at) FROM opening
         UNION ALL SELECT (SELECT t ${points} AND t > at ORDER BY t LIMIT 1 OFFSET ?2) FROM hops WHERE at NOT NULL
       ),
       kept (at) AS (SELECT at FROM opening UNION SELECT at FROM hops WHERE at NOT NULL UNION SELECT max(t) ${points}),
       legs AS (SELECT at, lag(at, 1, at - 1) OVER (ORDER BY at) AS since FROM kept)
     SELECT t, lat, lon, EXISTS (SELECT 1 ${points} AND t > since AND t <= at AND is_estimated) AS isEstimated
     FROM legs CROSS JOIN track_points ON trip_id = ?1 AND t = at ORDER BY at`,
    [tripId, skipped],
  );
  return rows.map((row) => ({ ...row, isEstimated: row.isEstimated === 1 }));
}
