import { ApiError, isWantInvalidated, type Swipe, type SwipeResult } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { DECK_TIERS } from '../deck/deckIndexRepository';
import { listOwnerIds } from '../items/itemRepository';
import { LISTED_STATUSES } from '../items/itemStatuses';
import type { MatchingScope } from '../matching/matchingScope';
import { runMatchingTransaction } from '../matching/matchingTransaction';
import { listMatchesForWants } from '../matching/matchRepository';
import { loadMatchViews } from '../matching/matchViews';
import { assertActive } from '../members/memberGuards';
import { lockMembers } from '../members/memberRepository';
import {
  deleteSwipeRow,
  insertReceipts,
  insertSwipes,
  listSwipeTargets,
  type NewSwipe,
  type SwipeTarget,
} from './swipeRepository';

type ProcessedSwipe = Swipe & Pick<SwipeResult, 'status'>;

function isSwipeable(
  target: SwipeTarget,
  swiperId: string,
  { direction, seenValue }: Swipe,
): boolean {
  return (
    target.ownerId !== swiperId &&
    !target.isBlocked &&
    target.deckTier !== DECK_TIERS.excluded &&
    // A paused or matched item can return to the deck, so a queued swipe on it still counts.
    LISTED_STATUSES.includes(target.status) &&
    !(direction === 'want' && isWantInvalidated(seenValue ?? target.value, target.value))
  );
}

function getWantedItemIds(swipes: Swipe[]): string[] {
  return swipes.filter(({ direction }) => direction === 'want').map(({ itemId }) => itemId);
}

async function storeSwipes(
  scope: MatchingScope,
  swiperId: string,
  swipes: Swipe[],
): Promise<ProcessedSwipe[]> {
  const { transaction } = scope;
  assertActive(scope.lockedMembers.get(swiperId));
  const targets = await listSwipeTargets(
    transaction,
    swiperId,
    swipes.map(({ itemId }) => itemId),
  );
  const newClientIds = await insertReceipts(
    transaction,
    swiperId,
    swipes.flatMap(({ clientId }) => clientId ?? []),
  );

  const newSwipes = new Map<string, NewSwipe>();
  const processedSwipes = swipes.map((swipe): ProcessedSwipe => {
    const { itemId, direction, clientId, seenValue } = swipe;
    const target = targets.find(({ id }) => id === itemId);
    if (target?.isSwiped || newSwipes.has(itemId)) return { ...swipe, status: 'duplicate' };
    if (!target || !isSwipeable(target, swiperId, swipe))
      return { ...swipe, status: 'unavailable' };
    if (clientId && !newClientIds.has(clientId)) return { ...swipe, status: 'duplicate' };

    newSwipes.set(itemId, {
      itemId,
      ownerId: target.ownerId,
      direction,
      itemValue: seenValue ?? target.value,
    });
    if (direction === 'want') scope.requestMatching([itemId]);
    return { ...swipe, status: 'recorded' };
  });
  await insertSwipes(transaction, swiperId, [...newSwipes.values()]);
  return processedSwipes;
}

export async function recordSwipes(
  context: ServerContext,
  swiperId: string,
  swipes: Swipe[],
): Promise<SwipeResult[]> {
  const { database } = context;
  const ownerIds = await listOwnerIds(database, getWantedItemIds(swipes));
  const { result: processedSwipes, events } = await runMatchingTransaction(
    context,
    [swiperId, ...ownerIds],
    (scope) => storeSwipes(scope, swiperId, swipes),
  );

  const replayedItemIds = getWantedItemIds(
    processedSwipes.filter(({ status }) => status === 'duplicate'),
  );
  const earlierMatches =
    replayedItemIds.length > 0
      ? await listMatchesForWants(database, swiperId, replayedItemIds)
      : [];
  const matches = await loadMatchViews(context, swiperId, [
    ...events.map(({ match }) => match),
    ...earlierMatches,
  ]);
  return processedSwipes.map(({ itemId, status }) => ({
    itemId,
    status,
    match: matches.find(({ theirItem }) => theirItem?.id === itemId) ?? null,
  }));
}

export function deleteSwipe(
  context: ServerContext,
  swiperId: string,
  itemId: string,
  clientId: string | undefined,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, [swiperId]);
    if (clientId && !(await insertReceipts(transaction, swiperId, [clientId])).has(clientId))
      return;
    const matches = await listMatchesForWants(transaction, swiperId, [itemId]);
    if (matches.some(({ status }) => status === 'open')) {
      throw new ApiError(
        'WANT_MATCHED',
        "You've already matched on this item. Cancel the match instead.",
      );
    }
    await deleteSwipeRow(transaction, swiperId, itemId);
  });
}
