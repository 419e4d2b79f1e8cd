import { sql } from 'drizzle-orm';

import type { MatchRow } from '../../infrastructure/database/schema';
import { updateItems } from '../items/itemRepository';
import type { MatchingScope } from './matchingScope';
import {
  listOpenMatches,
  markMatchesReadOnly,
  updateMatches,
  type MatchFilter,
} from './matchRepository';
import { getItemIds, getMemberIds } from './matchSides';

/**
 * Cancels matches and returns their items to `active`, to be matched again before the commit. A
 * caller that deletes or hides one of the items sets that status afterwards.
 */
export async function cancelOpenMatches(scope: MatchingScope, filter: MatchFilter): Promise<void> {
  const { transaction } = scope;
  const openMatches = await scope.readLocked(
    () => listOpenMatches(transaction, filter),
    getMemberIds,
  );
  if (openMatches.length === 0) return;

  const matchIds = openMatches.map(({ id }) => id);
  const itemIds = openMatches.flatMap(getItemIds);
  scope.addEvents(
    'match:closed',
    await updateMatches(transaction, matchIds, {
      status: 'cancelled',
      isWritable: false,
      closedAt: sql`now()`,
    }),
  );
  await updateItems(transaction, itemIds, { status: 'active' });
  scope.requestMatching(itemIds);
}

export async function completeMatch(scope: MatchingScope, match: MatchRow): Promise<void> {
  const { transaction } = scope;
  scope.addEvents(
    'match:closed',
    await updateMatches(transaction, [match.id], {
      status: 'swapped',
      swappedByA: true,
      swappedByB: true,
      closedAt: sql`now()`,
    }),
  );
  await updateItems(transaction, getItemIds(match), { status: 'swapped' });
}

/** Makes the chats of swapped matches read-only. */
export async function closeChats(scope: MatchingScope, filter: MatchFilter): Promise<void> {
  scope.addEvents('match:updated', await markMatchesReadOnly(scope.transaction, filter));
}
