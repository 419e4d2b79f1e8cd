import { eq, or } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  blocks,
  devices,
  items,
  messages,
  passkeyChallenges,
  passkeys,
  reports,
  swipeReceipts,
  swipes,
} from '../../infrastructure/database/schema';

/** Deletes or blanks a member's rows in every table but `members` and `photos`. */
export async function eraseMemberRows(transaction: Database, memberId: string): Promise<void> {
  for (const column of [
    swipes.swiperId,
    swipeReceipts.swiperId,
    items.ownerId,
    devices.memberId,
    passkeys.memberId,
    passkeyChallenges.memberId,
  ]) {
    await transaction.delete(column.table).where(eq(column, memberId));
  }
  await transaction
    .delete(blocks)
    .where(or(eq(blocks.blockerId, memberId), eq(blocks.blockedId, memberId)));
  await transaction.update(messages).set({ body: null }).where(eq(messages.senderId, memberId));
  await transaction
    .update(reports)
    .set({ reporterId: null, note: null })
    .where(eq(reports.reporterId, memberId));
  // A note about the member can name or quote them.
  await transaction.update(reports).set({ note: null }).where(eq(reports.targetMemberId, memberId));
}
