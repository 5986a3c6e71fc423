import { z } from 'zod';
import { carImageShape } from './account';
import { weekIdSchema } from './week';

export const LEAGUE_RULES = { tiers: 6, groupSize: 30, promoted: 5, demoted: 5 } as const;

export const outcomeSchema = z.enum(['promote', 'stay', 'demote']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const standingSchema = z.object({
  userId: z.uuid(),
  /** Null for a driver whom the caller has blocked. */
  handle: z.string().nullable(),
  ...carImageShape,
  rank: z.int(),
  distanceM: z.number(),
  /** What would happen if the week ended now. */
  zone: outcomeSchema,
});
export type Standing = z.infer<typeof standingSchema>;

export const weekResultSchema = z.object({
  weekId: weekIdSchema,
  tier: z.int(),
  rank: z.int(),
  distanceM: z.number(),
  /** Null while the league is finalising: the caller's week is over, but not every member's. */
  outcome: outcomeSchema.nullable(),
});
export type WeekResult = z.infer<typeof weekResultSchema>;

export const leagueSchema = z.object({
  weekId: weekIdSchema,
  tier: z.int(),
  /** `finalising`: last week's league has not settled, so this week's seat must wait. */
  state: z.enum(['unseated', 'open', 'finalising']),
  /** The caller's own Monday 00:00. */
  closesAt: z.iso.datetime(),
  /** Empty when unseated; last week's table while finalising. */
  standings: z.array(standingSchema),
  lastWeek: weekResultSchema.nullable(),
});
export type League = z.infer<typeof leagueSchema>;

/** The reply to a summary: the driver's rank without it and with it. Null means no seat. */
export const rankChangeSchema = z.object({ rankBefore: z.int().nullable(), rankAfter: z.int().nullable() });
export type RankChange = z.infer<typeof rankChangeSchema>;
