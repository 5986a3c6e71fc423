import {
  localDateAt,
  meanScore,
  weekAt,
  type Friend,
  type FriendsBoard,
  type LocalDate,
  type ScoreTotals,
} from '@driving-tracker/contract';
import { unknownToken, type Driver } from '../accounts/driver';
import type { Queryable } from '../database/database';
import { photoUrl } from '../photos/photoUrl';
import { countOn } from '../streaks/streak';

const IDLE_AFTER_MS = 24 * 3_600_000;

interface FriendRow extends Omit<Friend, 'carPhotoUrl' | 'score'>, ScoreTotals {
  photoId: string | null;
  standsThrough: LocalDate | null;
  utcOffsetMin: number;
}

const READ_BOARD = `
  SELECT u.id AS "userId", u.handle, u.car_art_id AS "carArtId", u.photo_id AS "photoId",
    u.streak, u.streak_stands_through::text AS "standsThrough", u.utc_offset_min AS "utcOffsetMin",
    CASE WHEN NOT u.status_sharing THEN NULL WHEN u.status_at > $3 THEN u.status ELSE 'idle' END AS status,
    coalesce(w.distance_m, 0) AS "distanceM", coalesce(w.scored_distance_m, 0) AS "scoredDistanceM",
    coalesce(w.score_metres, 0) AS "scoreMetres"
  FROM (
    SELECT $1::uuid AS id
    UNION ALL SELECT user_b FROM friendships WHERE user_a = $1
    UNION ALL SELECT user_a FROM friendships WHERE user_b = $1
  ) AS circle
  JOIN users u ON u.id = circle.id AND u.suspended_reason IS NULL
  LEFT JOIN driver_weeks w ON w.user_id = u.id AND w.week_id = $2
  ORDER BY "distanceM" DESC, u.handle`;

function toFriend(row: FriendRow, now: number): Friend {
  return {
    userId: row.userId,
    handle: row.handle,
    carArtId: row.carArtId,
    carPhotoUrl: photoUrl(row.photoId),
    distanceM: row.distanceM,
    score: meanScore(row),
    streak: countOn(localDateAt(now, row.utcOffsetMin), row.streak, row.standsThrough),
    status: row.status,
  };
}

/** Everyone's totals are for the caller's week, so that they compare. A streak runs on its owner's clock. */
export async function readFriendsBoard(db: Queryable, caller: Driver, now: number): Promise<FriendsBoard> {
  const values = [caller.id, weekAt(now, caller.utcOffsetMin), new Date(now - IDLE_AFTER_MS)];
  const circle = (await db.query<FriendRow>(READ_BOARD, values)).map((row) => toFriend(row, now));
  const me = circle.find(({ userId }) => userId === caller.id);
  if (!me) throw unknownToken();
  return { me, friends: circle.filter((friend) => friend !== me) };
}
