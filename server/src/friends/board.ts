import {
  localDateAt,
  meanScore,
  type CarArtId,
  type Friend,
  type FriendsBoard,
  type LocalDate,
  type PresenceStatus,
} from '@driving-tracker/contract';
import { callerQuery, callersWeekAt, type Caller } from '../accounts/callerQuery';
import { unknownToken } from '../accounts/driver';
import type { Queryable } from '../database/database';
import { photoUrl } from '../photos/photoUrl';
import { countOn } from '../streaks/streak';

const IDLE_AFTER_MS = 24 * 3_600_000;

type FriendTuple = [
  userId: string,
  handle: string,
  carArtId: CarArtId | null,
  photoId: string | null,
  status: PresenceStatus | null,
  streak: number,
  standsThrough: LocalDate | null,
  utcOffsetMin: number,
  distanceM: number,
  scoredDistanceM: number,
  scoreMetres: number,
];

const readCircle = callerQuery<{ circle: FriendTuple[] }>(`
  SELECT json_agg(json_build_array(
    u.id, u.handle, u.car_art_id, u.photo_id,
    CASE WHEN NOT u.status_sharing THEN NULL WHEN u.status_at > $3 THEN u.status ELSE 'idle' END,
    u.streak, u.streak_stands_through, u.utc_offset_min,
    coalesce(w.distance_m, 0), coalesce(w.scored_distance_m, 0), coalesce(w.score_metres, 0)
  ) ORDER BY coalesce(w.distance_m, 0) DESC, u.handle) AS circle
  FROM (
    SELECT caller.id
    UNION ALL SELECT user_b FROM friendships WHERE user_a = caller.id
    UNION ALL SELECT user_a FROM friendships WHERE user_b = caller.id
  ) AS circle
  JOIN users u ON u.id = circle.id AND u.suspended_reason IS NULL
  LEFT JOIN driver_weeks w ON w.user_id = u.id AND w.week_id = (SELECT ${callersWeekAt('$2::timestamptz')})`);

function toFriend(tuple: FriendTuple, now: number): Friend {
  const [userId, handle, carArtId, photoId, status, streak, standsThrough, utcOffsetMin, ...totals] = tuple;
  const [distanceM, scoredDistanceM, scoreMetres] = totals;
  return {
    userId,
    handle,
    carArtId,
    carPhotoUrl: photoUrl(photoId),
    distanceM,
    score: meanScore({ scoredDistanceM, scoreMetres }),
    streak: countOn(localDateAt(now, utcOffsetMin), streak, standsThrough),
    status,
  };
}

/** Everyone's totals are for the caller's week, so that they compare. A streak runs on its owner's clock. */
export async function readFriendsBoard(db: Queryable, caller: Caller, now: number): Promise<FriendsBoard> {
  const { id, circle } = await readCircle(db, caller, [new Date(now), new Date(now - IDLE_AFTER_MS)]);
  const everyone = circle.map((tuple) => toFriend(tuple, now));
  const me = everyone.find(({ userId }) => userId === id);
  if (!me) throw unknownToken();
  return { me, friends: everyone.filter((friend) => friend !== me) };
}
