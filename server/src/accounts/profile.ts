import { localDateAt, type Profile, type ProfilePatch } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { settleIfDue } from '../leagues/settlement';
import { photoUrl } from '../photos/photoUrl';
import { streakAtWeekStart, streakOn } from '../streaks/streak';
import { readStreakHistory, recordEntitlement } from '../streaks/streakStore';
import { lockCaller, unknownToken } from './driver';
import { recordUtcOffset } from './utcOffset';

interface ProfileRow extends Omit<Profile, 'carPhotoUrl' | 'createdAt' | 'streak'> {
  photoId: string | null;
  createdAt: Date;
  utcOffsetMin: number;
}

export async function readProfile(db: Queryable, userId: string, now: number): Promise<Profile> {
  const [row] = await db.query<ProfileRow>(
    `SELECT id AS "userId", handle, car_art_id AS "carArtId", photo_id AS "photoId", mode, units,
       map_style AS "mapStyle", status_sharing AS "statusSharing", is_premium AS "isPremium",
       created_at AS "createdAt", utc_offset_min AS "utcOffsetMin"
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!row) throw unknownToken();
  const { photoId, createdAt, utcOffsetMin, ...profile } = row;
  const today = localDateAt(now, utcOffsetMin);
  const history = await readStreakHistory(db, userId);
  return {
    ...profile,
    carPhotoUrl: photoUrl(photoId),
    createdAt: createdAt.toISOString(),
    streak: streakOn(today, history),
    lastWeekStreak: streakAtWeekStart(today, history),
  };
}

export async function updateProfile(tx: Queryable, userId: string, patch: ProfilePatch, now: number): Promise<void> {
  const driver = await lockCaller(tx, userId);
  await settleIfDue(tx, userId, now);
  await tx.query(
    `UPDATE users SET
       car_art_id = CASE WHEN $2 THEN $3 ELSE car_art_id END,
       mode = coalesce($4, mode), units = coalesce($5, units), map_style = coalesce($6, map_style),
       is_premium = coalesce($7, is_premium), status_sharing = coalesce($8, status_sharing),
       status = CASE WHEN $8 IS NOT FALSE THEN status END, status_at = CASE WHEN $8 IS NOT FALSE THEN status_at END
     WHERE id = $1`,
    [
      userId,
      patch.carArtId !== undefined,
      patch.carArtId,
      patch.mode,
      patch.units,
      patch.mapStyle,
      patch.isPremium,
      patch.statusSharing,
    ],
  );
  if (patch.utcOffsetMin !== undefined) await recordUtcOffset(tx, driver, patch.utcOffsetMin, now);
  if (patch.isPremium === undefined) return;
  await recordEntitlement(tx, userId, patch.isPremium, localDateAt(now, patch.utcOffsetMin ?? driver.utcOffsetMin));
}
