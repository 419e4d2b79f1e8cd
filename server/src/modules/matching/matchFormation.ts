import { isFairPair } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { updateItems } from '../items/itemRepository';
import { enqueuePush } from '../notifications/notificationService';
import type { MatchingScope } from './matchingScope';
import { insertMatch } from './matchRepository';
import { getMemberIds } from './matchSides';
import { listMutualPairs, type MutualPair } from './pairRepository';

/** Greedily picks fair pairs that share no item. `pairs` is in order of preference. */
function selectPairs(pairs: MutualPair[], itemGroups: string[][]): MutualPair[] {
  const selectedPairs: MutualPair[] = [];
  const matchedItemIds = new Set<string>();
  for (const itemIds of itemGroups) {
    for (const { item, otherItem } of pairs) {
      const areAvailable = [item, otherItem].every(
        ({ id, isAvailable }) => isAvailable && !matchedItemIds.has(id),
      );
      if (!itemIds.includes(item.id) || !areAvailable || !isFairPair(item, otherItem)) continue;
      selectedPairs.push({ item, otherItem });
      matchedItemIds.add(item.id).add(otherItem.id);
    }
  }
  return selectedPairs;
}

export async function formMatches(context: ServerContext, scope: MatchingScope): Promise<void> {
  const { transaction, itemGroups } = scope;
  if (itemGroups.length === 0) return;

  // The owners of unfair and unavailable pairs are locked too. Otherwise two members who resume or
  // revalue their items at the same time would each read the other's old state, and miss the match.
  const pairs = await scope.readLocked(
    () => listMutualPairs(transaction, itemGroups.flat()),
    ({ item, otherItem }) => [item.ownerId, otherItem.ownerId],
  );

  for (const { item, otherItem } of selectPairs(pairs, itemGroups)) {
    await updateItems(transaction, [item.id, otherItem.id], { status: 'matched' });
    const match = await insertMatch(transaction, {
      memberAId: item.ownerId,
      itemAId: item.id,
      memberBId: otherItem.ownerId,
      itemBId: otherItem.id,
    });
    await enqueuePush(context, transaction, getMemberIds(match), { matchId: match.id });
    scope.addEvents('match:new', [match]);
  }
}
