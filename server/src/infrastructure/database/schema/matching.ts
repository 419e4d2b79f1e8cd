import { MATCH_STATUSES, SWIPE_DIRECTIONS, TEXT_LIMITS } from '@fairsies/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { members } from './accounts';
import { checkLength, WITH_TIMEZONE } from './columns';
import { items } from './items';

export const swipeDirection = pgEnum('swipe_direction', SWIPE_DIRECTIONS);
export const matchStatus = pgEnum('match_status', MATCH_STATUSES);

export const swipes = pgTable(
  'swipes',
  {
    id: uuid().notNull().defaultRandom(),
    swiperId: uuid()
      .notNull()
      .references(() => members.id),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** The item's owner, copied here to index the wants between two members. */
    ownerId: uuid().notNull(),
    direction: swipeDirection().notNull(),
    /** The item's value as the swiper saw it. */
    itemValue: integer().notNull(),
    // clock_timestamp() keeps the order of the swipes in one batch; now() would not.
    createdAt: timestamp(WITH_TIMEZONE)
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    primaryKey({ name: 'swipes_pkey', columns: [table.swiperId, table.itemId] }),
    index('swipes_item_index').on(table.itemId, table.direction, table.swiperId, table.itemValue),
    index('swipes_incoming_want_index')
      .on(table.ownerId, table.swiperId, table.itemId)
      .where(sql`direction = 'want'`),
    index('swipes_outgoing_want_index')
      .on(table.swiperId, table.createdAt, table.itemId)
      .where(sql`direction = 'want'`),
    check('swipes_owner_check', sql`swiper_id <> owner_id`),
  ],
);

/** Client ids of the swipes and undos already processed. They outlive the swipe itself. */
export const swipeReceipts = pgTable(
  'swipe_receipts',
  {
    swiperId: uuid()
      .notNull()
      .references(() => members.id),
    clientId: uuid().notNull(),
    expiresAt: timestamp(WITH_TIMEZONE)
      .notNull()
      .default(sql`now() + interval '90 days'`),
  },
  (table) => [
    primaryKey({ name: 'swipe_receipts_pkey', columns: [table.swiperId, table.clientId] }),
    index('swipe_receipts_expiry_index').on(table.expiresAt),
  ],
);

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberAId: uuid()
      .notNull()
      .references(() => members.id),
    itemAId: uuid().references(() => items.id, { onDelete: 'set null' }),
    memberBId: uuid()
      .notNull()
      .references(() => members.id),
    itemBId: uuid().references(() => items.id, { onDelete: 'set null' }),
    status: matchStatus().notNull().default('open'),
    isWritable: boolean().notNull().default(true),
    swappedByA: boolean().notNull().default(false),
    swappedByB: boolean().notNull().default(false),
    seenByA: boolean().notNull().default(false),
    seenByB: boolean().notNull().default(false),
    openedByA: boolean().notNull().default(false),
    openedByB: boolean().notNull().default(false),
    unreadCountA: integer().notNull().default(0),
    unreadCountB: integer().notNull().default(0),
    lastSequence: integer().notNull().default(0),
    lastActivityAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
    closedAt: timestamp(WITH_TIMEZONE),
  },
  (table) => [
    index('matches_member_a_index').on(table.memberAId),
    index('matches_member_b_index').on(table.memberBId),
    index('matches_item_a_index').on(table.itemAId),
    index('matches_item_b_index').on(table.itemBId),
    check('matches_members_check', sql`member_a_id <> member_b_id`),
    check('matches_items_check', sql`status <> 'open' or (item_a_id, item_b_id) is not null`),
    check('matches_closed_check', sql`(status = 'open') = (closed_at is null)`),
    check('matches_swapped_check', sql`(status = 'swapped') = (swapped_by_a and swapped_by_b)`),
    check('matches_writable_check', sql`status <> 'cancelled' or not is_writable`),
  ],
);
export type MatchRow = typeof matches.$inferSelect;

/** Maintained by a trigger on `matches`. Its primary key keeps an item in one open match. */
export const openMatchItems = pgTable('open_match_items', {
  itemId: uuid().primaryKey(),
  matchId: uuid().notNull(),
});

export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull().defaultRandom(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id),
    sequence: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => members.id),
    clientId: uuid().notNull(),
    /** Null once the sender's account is erased. */
    body: text(),
    sentAt: timestamp(WITH_TIMEZONE)
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    primaryKey({ name: 'messages_pkey', columns: [table.matchId, table.sequence] }),
    unique('messages_client_id_unique').on(table.senderId, table.matchId, table.clientId),
    checkLength('messages_body_check', table.body, TEXT_LIMITS.messageBody),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
