import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { MemberRow } from '../../infrastructure/database/schema';
import { lowerDeckTiers, reindexOwnedItems } from '../deck/deckIndexRepository';
import { updateIdleMembers, updateMember } from './memberRepository';

const ACTIVITY_RESOLUTION_MS = 3_600_000;
const IDLE_THRESHOLD_MS = 7 * 86_400_000;
const BATCH_SIZE = 200;

export async function recordActivity(context: ServerContext, member: MemberRow): Promise<void> {
  if (!member.isIdle && Date.now() - member.lastActiveAt.getTime() < ACTIVITY_RESOLUTION_MS) return;
  await runTransaction(context.database, async (transaction) => {
    await reindexOwnedItems(
      transaction,
      await updateMember(transaction, member.id, { lastActiveAt: new Date(), isIdle: false }),
    );
  });
}

export async function markIdleMembers(context: ServerContext): Promise<void> {
  const threshold = new Date(Date.now() - IDLE_THRESHOLD_MS);
  let memberCount: number;
  do {
    memberCount = await runTransaction(context.database, async (transaction) => {
      const memberIds = await updateIdleMembers(transaction, threshold, BATCH_SIZE);
      await lowerDeckTiers(transaction, memberIds);
      return memberIds.length;
    });
  } while (memberCount > 0);
}
