import { localDateAt, type Profile, type ProfilePatch } from '@driving-tracker/contract';
import type { Queryable } from '../database/database';
import { settleIfDue } from '../leagues/settlement';
import { photoUrl } from '../photos/photoUrl';
import { streakAtWeekStart, streakOn, type StreakHistory } from '../streaks/streak';
import { recordEntitlement, streakHistoryOf } from '../streaks/streakStore';
import { callerQuery, type Caller } from './callerQuery';
import { lockCaller } from './driver';
import { recordUtcOffset } from './utcOffset';

interface ProfileRow {
  stored: Omit<Profile, 'carPhotoUrl' | 'createdAt' | 'streak'>;
  photoId: string | null;
  createdAt: Date;
  history: StreakHistory;
}

const queryProfile = callerQuery<ProfileRow>(`
  SELECT json_build_object(
      'userId', id, 'handle', handle, 'carArtId', car_art_id, 'mode', mode, 'units', units, 'mapStyle', map_style,
      'statusSharing', status_sharing, 'isPremium', is_premium) AS stored,
    photo_id AS "photoId", created_at AS "createdAt", ${streakHistoryOf('caller')} AS history`);

export async function readProfile(db: Queryable, caller: Caller, now: number): Promise<Profile> {
  const { stored, photoId, createdAt, history, utcOffsetMin } = await queryProfile(db, caller);
  const today = localDateAt(now, utcOffsetMin);
  return {
    ...stored,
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
