import { z } from 'zod';
import { localDateSchema, utcOffsetSchema, weekIdSchema } from './week';

export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_EDGE_PX = 1024;

// NFKC turns the full-width letters that a Japanese keyboard types into ASCII.
export const handleSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .min(HANDLE_LENGTH.min, `A handle has at least ${HANDLE_LENGTH.min} characters`)
  .max(HANDLE_LENGTH.max, `A handle has at most ${HANDLE_LENGTH.max} characters`)
  .regex(/^\w*$/, 'A handle has only letters, digits and underscores');

export const carArtIdSchema = z.enum(['hatchback', 'sedan', 'coupe', 'wagon', 'pickup', 'van']);
export type CarArtId = z.infer<typeof carArtIdSchema>;

export const recordingModeSchema = z.enum(['auto', 'manual', 'carconnect']);
export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;
export const mapStyleSchema = z.enum(['standard', 'muted', 'satellite', 'hybrid']);
export type MapStyle = z.infer<typeof mapStyleSchema>;

export const signUpSchema = z.strictObject({
  handle: handleSchema,
  /** A random secret saved before the first try, so that a retry gets the same account. */
  signUpKey: z
    .string()
    .min(16)
    .max(128)
    .regex(/^[\x21-\x7e]+$/)
    .optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const credentialsSchema = z.object({ userId: z.uuid(), token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

/** How a driver looks to others. `carPhotoUrl` is a path on the API's own address. */
export const carImageShape = { carArtId: carArtIdSchema.nullable(), carPhotoUrl: z.string().nullable() };

const preferenceShape = {
  carArtId: carImageShape.carArtId,
  mode: recordingModeSchema,
  units: unitsSchema,
  mapStyle: mapStyleSchema,
  statusSharing: z.boolean(),
  isPremium: z.boolean(),
};

export const profilePatchSchema = z.strictObject({ ...preferenceShape, utcOffsetMin: utcOffsetSchema }).partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const streakSchema = z.object({
  current: z.int(),
  best: z.int(),
  lastDriveDate: localDateSchema.nullable(),
  freezeAvailable: z.boolean(),
  freezeUsedWeek: weekIdSchema.nullable(),
});
export type Streak = z.infer<typeof streakSchema>;

export const profileSchema = z.object({
  userId: z.uuid(),
  handle: z.string(),
  ...preferenceShape,
  ...carImageShape,
  createdAt: z.iso.datetime(),
  streak: streakSchema,
  /** The streak as it stood when last week ended. */
  lastWeekStreak: z.int().optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const photoReplySchema = z.object({ carPhotoUrl: z.string() });
export type PhotoReply = z.infer<typeof photoReplySchema>;
