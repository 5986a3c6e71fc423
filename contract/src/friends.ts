import { z } from 'zod';
import { carImageShape } from './account';

export const INVITE_CODE_LENGTH = 8;

export const presenceStatusSchema = z.enum(['driving', 'parked', 'idle']);
export type PresenceStatus = z.infer<typeof presenceStatusSchema>;

export const presenceUpdateSchema = z.strictObject({ status: presenceStatusSchema });

/** Weekly totals only: a duration beside a distance would give away a speed. */
export const friendSchema = z.object({
  userId: z.uuid(),
  handle: z.string(),
  ...carImageShape,
  distanceM: z.number(),
  score: z.int().nullable(),
  streak: z.int(),
  /** Null when not shared. */
  status: presenceStatusSchema.nullable(),
});
export type Friend = z.infer<typeof friendSchema>;

export const friendsBoardSchema = z.object({ me: friendSchema, friends: z.array(friendSchema) });
export type FriendsBoard = z.infer<typeof friendsBoardSchema>;

export const inviteCodeSchema = z
  .string()
  .max(64)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
  );

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });
export type Invite = z.infer<typeof inviteSchema>;

export const redemptionSchema = z.object({ userId: z.uuid(), handle: z.string(), alreadyFriends: z.boolean() });
export type Redemption = z.infer<typeof redemptionSchema>;

/** The page on the API's address that an invite link opens. */
export const invitePagePath = (code: string) => `/i/${code}`;
/** The link on that page that opens the app. */
export const inviteAppLink = (code: string) => `drivingtracker://invite/${code}`;
