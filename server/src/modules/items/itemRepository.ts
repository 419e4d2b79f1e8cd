import type { ItemStatus } from '@fairsies/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import { getOnlyRow, isAnyOf, type Database } from '../../infrastructure/database/database';
import {
  items,
  openMatchItems,
  photos,
  swipes,
  type ItemRow,
} from '../../infrastructure/database/schema';

/** Requires a join with `photos`, which also leaves out deleted items. */
export const PUBLIC_ITEM_COLUMNS = {
  id: items.id,
  title: items.title,
  category: items.category,
  condition: items.condition,
  description: items.description,
  value: items.value,
  currency: items.currency,
  status: items.status,
  createdAt: items.createdAt,
  photoKey: photos.key,
  thumbHash: photos.thumbHash,
  photoWidth: photos.width,
  photoHeight: photos.height,
};

export type PublicItemRow = Pick<ItemRow, keyof typeof PUBLIC_ITEM_COLUMNS & keyof ItemRow> & {
  photoKey: string;
  thumbHash: string;
  photoWidth: number;
  photoHeight: number;
};

export type OwnedItemRow = PublicItemRow &
  Pick<ItemRow, 'ownerId' | 'typeId' | 'aiTitle' | 'aiCategory' | 'aiValue' | 'updatedAt'> & {
    wantCount: number;
    minWantedValue: number | null;
    openMatchId: string | null;
  };

export type ActiveItemRow = Pick<PublicItemRow, 'id' | 'title' | 'value' | 'currency' | 'photoKey'>;

export function listPublicItems(
  database: Database,
  itemIds: readonly (string | null)[],
): Promise<PublicItemRow[]> {
  return database
    .select(PUBLIC_ITEM_COLUMNS)
    .from(items)
    .innerJoin(photos, eq(photos.key, items.photoKey))
    .where(isAnyOf(items.id, itemIds));
}

export function listOwnedItems(
  database: Database,
  ownerId: string,
  itemId?: string,
): Promise<OwnedItemRow[]> {
  const wants = database
    .select({
      wantCount: sql<number>`count(*)::int`.as('want_count'),
      minWantedValue: sql<number | null>`min(${swipes.itemValue})`.as('min_wanted_value'),
    })
    .from(swipes)
    .where(and(eq(swipes.itemId, items.id), sql`direction = 'want'`))
    .as('wants');
  return database
    .select({
      ...PUBLIC_ITEM_COLUMNS,
      ownerId: items.ownerId,
      typeId: items.typeId,
      aiTitle: items.aiTitle,
      aiCategory: items.aiCategory,
      aiValue: items.aiValue,
      updatedAt: items.updatedAt,
      wantCount: wants.wantCount,
      minWantedValue: wants.minWantedValue,
      openMatchId: openMatchItems.matchId,
    })
    .from(items)
    .innerJoin(photos, eq(photos.key, items.photoKey))
    .leftJoin(openMatchItems, eq(openMatchItems.itemId, items.id))
    .crossJoinLateral(wants)
    .where(and(eq(items.ownerId, ownerId), itemId ? eq(items.id, itemId) : undefined))
    .orderBy(desc(items.createdAt));
}

export function listActiveItems(database: Database, ownerId: string): Promise<ActiveItemRow[]> {
  return database
    .select({
      id: items.id,
      title: items.title,
      value: items.value,
      currency: items.currency,
      photoKey: sql<string>`${items.photoKey}`,
    })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), eq(items.status, 'active')))
    .orderBy(items.createdAt);
}

export async function listOwnerIds(database: Database, itemIds: string[]): Promise<string[]> {
  if (itemIds.length === 0) return [];
  const rows = await database
    .select({ ownerId: items.ownerId })
    .from(items)
    .where(isAnyOf(items.id, itemIds));
  return rows.map(({ ownerId }) => ownerId);
}

export async function findItem(database: Database, itemId: string): Promise<ItemRow | undefined> {
  const [item] = await database.select().from(items).where(eq(items.id, itemId));
  return item;
}

export async function findItemIdByClientId(
  database: Database,
  ownerId: string,
  clientId: string,
): Promise<string | undefined> {
  const [item] = await database
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), eq(items.clientId, clientId)));
  return item?.id;
}

export function countItems(
  database: Database,
  ownerId: string,
  statuses: readonly ItemStatus[],
): Promise<number> {
  return database.$count(items, and(eq(items.ownerId, ownerId), isAnyOf(items.status, statuses)));
}

export async function insertItem(
  transaction: Database,
  item: typeof items.$inferInsert,
): Promise<ItemRow> {
  return getOnlyRow(await transaction.insert(items).values(item).returning());
}

export async function updateItems(
  transaction: Database,
  itemIds: readonly string[],
  changes: Partial<ItemRow>,
): Promise<void> {
  await transaction
    .update(items)
    .set({ ...changes, updatedAt: sql`now()` })
    .where(isAnyOf(items.id, itemIds));
}

/** Marks one item of `ownerId` deleted, or all of them without `itemId`. */
export async function markItemsDeleted(
  transaction: Database,
  ownerId: string,
  itemId?: string,
): Promise<void> {
  await transaction
    .update(items)
    .set({ status: 'deleted', photoKey: null, description: null, updatedAt: sql`now()` })
    .where(and(eq(items.ownerId, ownerId), itemId ? eq(items.id, itemId) : undefined));
}
