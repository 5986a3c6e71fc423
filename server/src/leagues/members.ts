import type { CarArtId } from '@driving-tracker/contract';
import type { Contender } from './ranking';

export interface Member extends Contender {
  handle: string;
  carArtId: CarArtId | null;
  photoId: string | null;
}

/** Arrays cost PostgreSQL and the parser far less than objects with keys. */
export type MemberTuples = [string, number, number | null, string, CarArtId | null, string | null][] | null;

/** An SQL expression for a league's members as `MemberTuples`. Suspended drivers are on no board. */
export const membersOf = (leagueIdSql: string) => `(
  SELECT json_agg(json_build_array(
    u.id, m.distance_m, date_part('epoch', m.reached_at), u.handle, u.car_art_id, u.photo_id))
  FROM driver_weeks m JOIN users u ON u.id = m.user_id
  WHERE m.league_id = ${leagueIdSql} AND u.suspended_reason IS NULL)`;

export function toMembers(tuples: MemberTuples): Member[] {
  return (tuples ?? []).map(([userId, distanceM, reachedAt, handle, carArtId, photoId]) => ({
    userId,
    distanceM,
    reachedAt,
    handle,
    carArtId,
    photoId,
  }));
}
