import type { SwipeDirection } from '@fairsies/contract';
import { and, eq, lt, or, sql } from 'drizzle-orm';

import { isAnyOf, type Database } from '../../infrastructure/database/database';
import { swipes, type ItemRow } from '../../infrastructure/database/schema';

export interface NewSwipe {
  itemId: string;
  ownerId: string;
  direction: SwipeDirection;
  itemValue: number;
}

export type SwipeTarget = Pick<ItemRow, 'id' | 'ownerId' | 'value' | 'status' | 'deckTier'> & {
  isBlocked: boolean;
  isSwiped: boolean;
};

// A literal, unlike a parameter, lets a cached plan use the partial indexes on wants.
export const IS_WANT = sql`${swipes.direction} = 'want'`;

export async function listSwipeTargets(
  transaction: Database,
  swiperId: string,
  itemIds: string[],
): Promise<SwipeTarget[]> {
  const { rows } = await transaction.execute<SwipeTarget>(sql`
    select id, owner_id as "ownerId", value, status, deck_tier as "deckTier",
      exists (
        select from blocks
        where (blocker_id, blocked_id) in ((${swiperId}, item.owner_id), (item.owner_id, ${swiperId}))
      ) as "isBlocked",
      exists (
        select from swipes where swiper_id = ${swiperId} and item_id = item.id offset 0
      ) as "isSwiped"
    from items item
    where id = any(${sql.param(itemIds)})`);
  return rows;
}

/** Stores `clientIds`, and returns those that were not stored before. */
export async function insertReceipts(
  transaction: Database,
  swiperId: string,
  clientIds: string[],
): Promise<Set<string>> {
  if (clientIds.length === 0) return new Set();
  const { rows } = await transaction.execute<{ clientId: string }>(sql`
    insert into swipe_receipts (swiper_id, client_id)
    select ${swiperId}, unnest(${sql.param(clientIds)}::uuid[])
    on conflict do nothing
    returning client_id as "clientId"`);
  return new Set(rows.map(({ clientId }) => clientId));
}

export async function insertSwipes(
  transaction: Database,
  swiperId: string,
  newSwipes: NewSwipe[],
): Promise<void> {
  if (newSwipes.length === 0) return;
  await transaction.execute(sql`
    insert into swipes (swiper_id, item_id, owner_id, direction, item_value)
    select ${swiperId}, swipe.* from json_to_recordset(${JSON.stringify(newSwipes)}) as swipe (
      "itemId" uuid, "ownerId" uuid, direction swipe_direction, "itemValue" int
    )`);
}

export async function deleteSwipeRow(
  transaction: Database,
  swiperId: string,
  itemId: string,
): Promise<void> {
  await transaction
    .delete(swipes)
    .where(and(eq(swipes.swiperId, swiperId), eq(swipes.itemId, itemId)));
}

export async function deleteItemSwipes(transaction: Database, itemId: string): Promise<void> {
  await transaction.delete(swipes).where(eq(swipes.itemId, itemId));
}

export async function deleteWantsBelowValue(
  transaction: Database,
  itemId: string,
  minValue: number,
): Promise<void> {
  await transaction
    .delete(swipes)
    .where(and(eq(swipes.itemId, itemId), IS_WANT, lt(swipes.itemValue, minValue)));
}

export async function deleteWantsBetween(
  transaction: Database,
  firstMemberId: string,
  secondMemberId: string,
): Promise<void> {
  await transaction
    .delete(swipes)
    .where(
      and(
        IS_WANT,
        or(
          and(eq(swipes.ownerId, firstMemberId), eq(swipes.swiperId, secondMemberId)),
          and(eq(swipes.ownerId, secondMemberId), eq(swipes.swiperId, firstMemberId)),
        ),
      ),
    );
}

export async function convertWantsToPasses(
  transaction: Database,
  swiperId: string,
  itemIds: string[],
): Promise<void> {
  await transaction
    .update(swipes)
    .set({ direction: 'pass' })
    .where(and(eq(swipes.swiperId, swiperId), isAnyOf(swipes.itemId, itemIds)));
}
