import { REPORT_REASONS, REPORT_STATUSES, TEXT_LIMITS } from '@fairsies/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { members } from './accounts';
import { checkLength, WITH_TIMEZONE } from './columns';
import { items } from './items';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => members.id),
    blockedId: uuid()
      .notNull()
      .references(() => members.id),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ name: 'blocks_pkey', columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
    check('blocks_members_check', sql`blocker_id <> blocked_id`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the reporter's account is erased. */
    reporterId: uuid().references(() => members.id),
    targetMemberId: uuid()
      .notNull()
      .references(() => members.id),
    targetItemId: uuid().references(() => items.id, { onDelete: 'set null' }),
    reason: reportReason().notNull(),
    note: text(),
    status: reportStatus().notNull().default('open'),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_open_item_unique')
      .on(table.targetItemId, table.reporterId)
      .where(sql`status = 'open'`),
    index('reports_queue_index').on(table.status, table.createdAt, table.id),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_target_member_index').on(table.targetMemberId),
    index('reports_target_item_index').on(table.targetItemId),
    checkLength('reports_note_check', table.note, TEXT_LIMITS.reportNote),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
