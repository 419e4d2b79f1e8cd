import {
  CATEGORIES,
  CONDITIONS,
  ITEM_STATUSES,
  MAX_ITEM_VALUE,
  MIN_ITEM_VALUE,
  TEXT_LIMITS,
  type SuggestionOption,
} from '@fairsies/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { members } from './accounts';
import { checkLength, checkRange, WITH_TIMEZONE } from './columns';

export const itemCategory = pgEnum('item_category', CATEGORIES);
export const itemCondition = pgEnum('item_condition', CONDITIONS);
export const itemStatus = pgEnum('item_status', ITEM_STATUSES);
export const hidingCause = pgEnum('hiding_cause', ['reports', 'moderator']);

export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => members.id),
    thumbHash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** The photo backs an item or an avatar. */
    isAttached: boolean().notNull().default(false),
    suggestion: jsonb().$type<SuggestionOption>(),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [
    index('photos_owner_index').on(table.ownerId),
    index('photos_unattached_index')
      .on(table.createdAt)
      .where(sql`not is_attached`),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => members.id),
    clientId: uuid().notNull(),
    photoKey: text()
      .unique('items_photo_key_unique')
      .references(() => photos.key),
    title: text().notNull(),
    category: itemCategory().notNull(),
    condition: itemCondition().notNull(),
    description: text(),
    value: integer().notNull(),
    currency: text().notNull(),
    typeId: text(),
    aiTitle: text(),
    aiCategory: itemCategory(),
    aiValue: integer(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cellId: integer().notNull(),
    /** The owner's activity and suspension, copied here for the deck index. See `DECK_TIERS`. */
    deckTier: smallint().notNull(),
    status: itemStatus().notNull().default('active'),
    hiddenBy: hidingCause(),
    /** The status that a hidden item returns to. */
    restoredStatus: itemStatus(),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
    updatedAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [
    unique('items_client_id_unique').on(table.ownerId, table.clientId),
    index('items_deck_index')
      .on(
        table.cellId,
        table.deckTier,
        table.id,
        table.ownerId,
        table.category,
        table.value,
        table.currency,
      )
      .where(sql`status = 'active'`),
    index('items_type_index')
      .on(table.typeId, table.currency, table.createdAt)
      .where(sql`type_id is not null`),
    checkLength('items_title_check', table.title, TEXT_LIMITS.title),
    checkLength('items_description_check', table.description, TEXT_LIMITS.description),
    checkRange('items_value_check', table.value, { min: MIN_ITEM_VALUE, max: MAX_ITEM_VALUE }),
    check('items_photo_check', sql`(photo_key is null) = (status = 'deleted')`),
    check(
      'items_hidden_check',
      sql`status <> 'hidden' or (hidden_by, restored_status) is not null`,
    ),
  ],
);
export type ItemRow = typeof items.$inferSelect;

/** The grid cells that hold or held an item. `x`, `y` and `z` are the centre's unit vector. */
export const deckCells = pgTable(
  'deck_cells',
  {
    id: integer().primaryKey(),
    valueMask: integer().notNull(),
    categoryMask: integer().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    z: doublePrecision().notNull(),
  },
  // Rows lie in insertion order; this index holds neighboring cells side by side.
  (table) => [
    index('deck_cells_covering_index').on(
      table.id,
      table.valueMask,
      table.categoryMask,
      table.x,
      table.y,
      table.z,
    ),
  ],
);
export type DeckCellRow = typeof deckCells.$inferSelect;
