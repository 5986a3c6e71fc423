import { z } from 'zod';

export const MAX_REPORT_NOTE_LENGTH = 300;

export const blockRequestSchema = z.strictObject({ blockedId: z.uuid() });

/** The handle is withheld from the blocker, so an entry is told apart by its date. */
export const blockListSchema = z.object({
  blocks: z.array(z.object({ blockedId: z.uuid(), createdAt: z.iso.datetime() })),
});
export type BlockList = z.infer<typeof blockListSchema>;

export const reportReasonSchema = z.enum(['handle', 'photo', 'cheating', 'other']);

/** Free text. PostgreSQL cannot store a NUL. */
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_REPORT_NOTE_LENGTH)
  .refine((text) => !text.includes('\0'), 'A note cannot hold a NUL character');

export const reportRequestSchema = z.strictObject({
  targetId: z.uuid(),
  reason: reportReasonSchema,
  note: noteSchema.default(''),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
