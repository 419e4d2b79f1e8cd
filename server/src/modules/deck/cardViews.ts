import { findClosestFairItem, type DeckCard } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import type { ActiveItemRow } from '../items/itemRepository';
import { toPublicItem } from '../items/itemViews';
import { describePhoto } from '../media/photoKeys';
import { toPublicMember } from '../members/memberViews';
import { listCardRows } from './cardRepository';
import { getDistanceKm, type Position } from './grid';

/** Returns the cards of `entries` by item id. An item deleted in the meantime has none. */
export async function loadCards(
  context: ServerContext,
  viewerLocation: Position,
  offeredItems: readonly ActiveItemRow[],
  entries: readonly { itemId: string }[],
): Promise<Map<string, DeckCard>> {
  const cards = new Map<string, DeckCard>();
  if (entries.length === 0) return cards;
  for (const { item, location, owner } of await listCardRows(
    context.database,
    entries.map(({ itemId }) => itemId),
  )) {
    const fairItem = findClosestFairItem(item, offeredItems);
    cards.set(item.id, {
      ...toPublicItem(context, item),
      distanceKm: Math.max(1, Math.round(getDistanceKm(viewerLocation, location))),
      owner: toPublicMember(context, owner),
      fairFor: fairItem
        ? { ...fairItem, thumbUrl: describePhoto(context, fairItem.photoKey).thumbUrl }
        : null,
    });
  }
  return cards;
}
