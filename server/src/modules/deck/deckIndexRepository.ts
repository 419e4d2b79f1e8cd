import { and, eq, ne, notInArray, or, sql } from 'drizzle-orm';

import { isAnyOf, type Database } from '../../infrastructure/database/database';
import {
  deckCells,
  items,
  type DeckCellRow,
  type ItemRow,
  type MemberRow,
} from '../../infrastructure/database/schema';
import { isProfiled } from '../members/memberGuards';
import { getCategoryMask, getValueMask } from './cellMasks';
import { getCellId, getUnitVector, type Position } from './grid';

/** The values of `items.deck_tier`. A suspended owner's items are `excluded`. */
export const DECK_TIERS = { recentOwner: 1, idleOwner: 2, excluded: 3 } as const;

type IndexedItem = Pick<ItemRow, 'category' | 'value'>;
type Owner = Position & Pick<MemberRow, 'status' | 'isIdle'>;

/** Returns the columns that an item copies from its owner. */
export function getDeckPlacement(
  owner: Owner,
): Pick<ItemRow, 'lat' | 'lng' | 'cellId' | 'deckTier'> {
  const activityTier = owner.isIdle ? DECK_TIERS.idleOwner : DECK_TIERS.recentOwner;
  return {
    lat: owner.lat,
    lng: owner.lng,
    cellId: getCellId(owner),
    deckTier: owner.status === 'active' ? activityTier : DECK_TIERS.excluded,
  };
}

export function buildDeckCell(position: Position, cellItems: readonly IndexedItem[]): DeckCellRow {
  return {
    id: getCellId(position),
    ...getUnitVector(position),
    categoryMask: getCategoryMask(cellItems.map(({ category }) => category)),
    valueMask: getValueMask(cellItems.map(({ value }) => ({ min: value, max: value }))),
  };
}

/** Sets the items' bits in their cell's masks. Bits are never cleared, so a status change needs no call. */
export async function addToDeckCell(
  transaction: Database,
  position: Position,
  cellItems: readonly IndexedItem[],
): Promise<void> {
  const categoryMask = sql`${deckCells.categoryMask} | excluded.category_mask`;
  const valueMask = sql`${deckCells.valueMask} | excluded.value_mask`;
  await transaction
    .insert(deckCells)
    .values(buildDeckCell(position, cellItems))
    .onConflictDoUpdate({
      target: deckCells.id,
      set: { categoryMask, valueMask },
      setWhere: sql`(${categoryMask}, ${valueMask}) <> (${deckCells.categoryMask}, ${deckCells.valueMask})`,
    });
}

/** Copies the locked `owner`'s location and tier to their unswapped items. */
export async function reindexOwnedItems(transaction: Database, owner: MemberRow): Promise<void> {
  if (!isProfiled(owner)) return;
  const placement = getDeckPlacement(owner);
  const changedItems = await transaction
    .update(items)
    .set(placement)
    .where(
      and(
        eq(items.ownerId, owner.id),
        notInArray(items.status, ['swapped', 'deleted']),
        or(ne(items.cellId, placement.cellId), ne(items.deckTier, placement.deckTier)),
      ),
    )
    .returning({ category: items.category, value: items.value });
  if (changedItems.length > 0) await addToDeckCell(transaction, owner, changedItems);
}

export async function lowerDeckTiers(transaction: Database, ownerIds: string[]): Promise<void> {
  await transaction
    .update(items)
    .set({ deckTier: DECK_TIERS.idleOwner })
    .where(and(isAnyOf(items.ownerId, ownerIds), eq(items.deckTier, DECK_TIERS.recentOwner)));
}
