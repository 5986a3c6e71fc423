import { z } from 'zod';
import { noteSchema, reportReasonSchema } from './safety';

export const MODERATION_PAGE_SIZE = 50;

export const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof reportStateSchema>;

const offsetSchema = z.coerce.number().int().min(0).max(1_000_000).default(0);
export const reportFilterSchema = z.strictObject({ state: reportStateSchema.default('open'), offset: offsetSchema });
export const driverFilterSchema = z.strictObject({ handle: noteSchema.default(''), offset: offsetSchema });

export const moderatedDriverSchema = z.object({
  userId: z.uuid(),
  handle: z.string(),
  suspendedReason: z.string().nullable(),
});
export type ModeratedDriver = z.infer<typeof moderatedDriverSchema>;

export const queuedReportSchema = z.object({
  id: z.uuid(),
  reason: reportReasonSchema,
  note: z.string(),
  state: reportStateSchema,
  createdAt: z.iso.datetime(),
  reportedHandle: z.string(),
  hasPhoto: z.boolean(),
  target: moderatedDriverSchema,
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const reportQueueSchema = z.object({ reports: z.array(queuedReportSchema) });
export const driverListSchema = z.object({ drivers: z.array(moderatedDriverSchema) });

/** The reason is shown to the driver. */
export const suspensionSchema = z.strictObject({ reason: noteSchema.refine(Boolean, 'A suspension needs a reason') });

export const verdictSchema = z
  .strictObject({
    state: reportStateSchema.exclude(['open']),
    suspension: suspensionSchema.optional(),
  })
  .refine(({ state, suspension }) => state === 'actioned' || !suspension, 'A dismissed report suspends nobody');
export type Verdict = z.infer<typeof verdictSchema>;
