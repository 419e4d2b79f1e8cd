import { z } from 'zod';

import { ITEM_STATUSES, MEMBER_STATUSES, REPORT_REASONS, REPORT_STATUSES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { publicItemSchema } from './items';
import { publicMemberSchema } from './members';
import { createTextSchema, cursorQuerySchema, idSchema, timestampSchema } from './primitives';

export const blockSchema = z.object({ member: publicMemberSchema, createdAt: timestampSchema });
export type Block = z.infer<typeof blockSchema>;

export const reportNoteSchema = createTextSchema('The note', TEXT_LIMITS.reportNote);

export const newReportSchema = z.object({
  targetMemberId: idSchema,
  targetItemId: idSchema.nullish(),
  reason: z.enum(REPORT_REASONS),
  note: reportNoteSchema.nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportQuerySchema = cursorQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).default('open'),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** A report as a moderator sees it. */
export const reportSchema = z.object({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  targetMember: publicMemberSchema.extend({ status: z.enum(MEMBER_STATUSES) }),
  targetItem: publicItemSchema.extend({ status: z.enum(ITEM_STATUSES) }).nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
