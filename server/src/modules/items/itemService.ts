import {
  ApiError,
  getFairRange,
  MAX_LISTED_ITEM_COUNT,
  type Item,
  type ItemUpdate,
  type NewItem,
} from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { ItemRow } from '../../infrastructure/database/schema';
import { addToDeckCell, getDeckPlacement } from '../deck/deckIndexRepository';
import { cancelOpenMatches } from '../matching/matchClosure';
import { runMatchingTransaction } from '../matching/matchingTransaction';
import { attachPhoto, deletePhotos } from '../media/mediaService';
import { assertProfiled } from '../members/memberGuards';
import { lockMembers } from '../members/memberRepository';
import { deleteItemSwipes, deleteWantsBelowValue } from '../swipes/swipeRepository';
import {
  countItems,
  findItem,
  findItemIdByClientId,
  insertItem,
  listOwnedItems,
  markItemsDeleted,
  updateItems,
} from './itemRepository';
import { LISTED_STATUSES } from './itemStatuses';
import { toOwnedItem } from './itemViews';

export function createItemNotFoundError(): ApiError {
  return new ApiError('NOT_FOUND', "We can't find that item");
}

function assertUpdatable(item: ItemRow, update: ItemUpdate): void {
  if (item.status === 'deleted') throw createItemNotFoundError();
  if (item.status === 'swapped')
    throw new ApiError('ITEM_LOCKED', "A swapped item can't be changed");
  if (item.status === 'hidden')
    throw new ApiError('ITEM_LOCKED', "This item was hidden after a report and can't be changed");
  if (item.status !== 'matched') return;
  if (update.value !== undefined && update.value !== item.value) {
    throw new ApiError('ITEM_MATCHED', "The value of a matched item can't be changed");
  }
  if (update.status)
    throw new ApiError(
      'ITEM_MATCHED',
      "A matched item can't be paused or resumed. Cancel the match first.",
    );
}

export async function listItems(context: ServerContext, ownerId: string): Promise<Item[]> {
  return (await listOwnedItems(context.database, ownerId)).map((item) =>
    toOwnedItem(context, item),
  );
}

async function getItem(context: ServerContext, ownerId: string, itemId: string): Promise<Item> {
  const [item] = await listOwnedItems(context.database, ownerId, itemId);
  if (!item) throw createItemNotFoundError();
  return toOwnedItem(context, item);
}

export async function createItem(
  context: ServerContext,
  ownerId: string,
  newItem: NewItem,
): Promise<Item> {
  // No one wants a new item yet, so posting cannot complete a pair.
  const itemId = await runTransaction(context.database, async (transaction) => {
    const [owner] = await lockMembers(transaction, [ownerId]);
    assertProfiled(owner);
    const existingItemId = await findItemIdByClientId(transaction, ownerId, newItem.clientId);
    if (existingItemId) return existingItemId;
    if ((await countItems(transaction, ownerId, LISTED_STATUSES)) >= MAX_LISTED_ITEM_COUNT) {
      throw new ApiError(
        'ITEM_LIMIT_REACHED',
        `You can list at most ${MAX_LISTED_ITEM_COUNT} items. Delete one to make room.`,
      );
    }

    const { suggestion } = await attachPhoto(transaction, ownerId, newItem.photoKey);
    const item = await insertItem(transaction, {
      ...newItem,
      ...getDeckPlacement(owner),
      ownerId,
      currency: owner.currency,
      description: newItem.description || null,
      typeId: newItem.typeId ?? null,
      aiTitle: suggestion?.title ?? null,
      aiCategory: suggestion?.category ?? null,
      aiValue: suggestion?.value ?? null,
    });
    await addToDeckCell(transaction, owner, [item]);
    return item.id;
  });
  return getItem(context, ownerId, itemId);
}

export async function updateItem(
  context: ServerContext,
  ownerId: string,
  itemId: string,
  update: ItemUpdate,
): Promise<Item> {
  await runMatchingTransaction(context, [ownerId], async (scope) => {
    const { transaction } = scope;
    const item = await findItem(transaction, itemId);
    if (item?.ownerId !== ownerId) throw createItemNotFoundError();
    assertUpdatable(item, update);

    const { category, value, description, status } = { ...item, ...update };
    await updateItems(transaction, [itemId], {
      ...update,
      description: description || null,
      typeId: category === item.category ? item.typeId : null,
    });
    if (category !== item.category || value !== item.value)
      await addToDeckCell(transaction, item, [{ category, value }]);
    if (value > item.value)
      await deleteWantsBelowValue(transaction, itemId, getFairRange(value).min);
    if (status === 'active' && (status !== item.status || value !== item.value))
      scope.requestMatching([itemId]);
  });
  return getItem(context, ownerId, itemId);
}

export async function deleteItem(
  context: ServerContext,
  ownerId: string,
  itemId: string,
): Promise<void> {
  await runMatchingTransaction(context, [ownerId], async (scope) => {
    const { transaction } = scope;
    const item = await findItem(transaction, itemId);
    if (item?.ownerId !== ownerId) throw createItemNotFoundError();

    await cancelOpenMatches(scope, { itemId });
    await markItemsDeleted(transaction, ownerId, itemId);
    await deleteItemSwipes(transaction, itemId);
    if (item.photoKey) await deletePhotos(transaction, { photoKey: item.photoKey });
  });
}
