import type { CarArtId } from '@driving-tracker/contract';
import type { Contender } from './ranking';

// Arrays cost PostgreSQL and the parser far less than objects with keys.
type ContenderTuple = [userId: string, distanceM: number, reachedAt: number | null];
export type ContenderTuples = ContenderTuple[] | null;
export type MemberTuples = [...ContenderTuple, handle: string, CarArtId | null, photoId: string | null][] | null;

const CONTENDER = `m.user_id, m.distance_m, date_part('epoch', m.reached_at)`;

/** An SQL expression for what ranks a league's members. Suspended drivers are on no board. */
export const contendersOf = (leagueIdSql: string) => `(
  SELECT json_agg(json_build_array(${CONTENDER})) FROM driver_weeks m
  WHERE m.league_id = ${leagueIdSql} AND NOT EXISTS (SELECT FROM users WHERE id = m.user_id AND suspended_reason IS NOT NULL))`;

/** The same members with how they look, which costs a visit to each one's row. */
export const membersOf = (leagueIdSql: string) => `(
  SELECT json_agg(json_build_array(${CONTENDER}, u.handle, u.car_art_id, u.photo_id))
  FROM driver_weeks m JOIN users u ON u.id = m.user_id
  WHERE m.league_id = ${leagueIdSql} AND u.suspended_reason IS NULL)`;

export function toContenders(tuples: ContenderTuples): Contender[] {
  return (tuples ?? []).map(([userId, distanceM, reachedAt]) => ({ userId, distanceM, reachedAt }));
}

export function toMembers(tuples: MemberTuples) {
  return (tuples ?? []).map(([userId, distanceM, reachedAt, handle, carArtId, photoId]) => ({
    userId,
    distanceM,
    reachedAt,
    handle,
    carArtId,
    photoId,
  }));
}
