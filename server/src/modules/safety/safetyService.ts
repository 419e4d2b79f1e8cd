import { ApiError, type Block, type NewReport } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import type { MemberRow } from '../../infrastructure/database/schema';
import { findItem } from '../items/itemRepository';
import { createItemNotFoundError } from '../items/itemService';
import { cancelOpenMatches, closeChats } from '../matching/matchClosure';
import type { MatchingScope } from '../matching/matchingScope';
import { runMatchingTransaction } from '../matching/matchingTransaction';
import { assertActive, createMemberNotFoundError } from '../members/memberGuards';
import { toPublicMember } from '../members/memberViews';
import { deleteWantsBetween } from '../swipes/swipeRepository';
import { deleteBlock, insertBlock, listBlockRows } from './blockRepository';
import { applyAutoHide } from './itemHiding';
import { insertReport } from './reportRepository';

async function runSafetyAction(
  context: ServerContext,
  memberId: string,
  targetId: string,
  action: (scope: MatchingScope, target: MemberRow) => Promise<void>,
): Promise<void> {
  if (memberId === targetId)
    throw new ApiError('INVALID_REQUEST', "You can't block or report yourself");
  await runMatchingTransaction(context, [memberId, targetId], (scope) => {
    assertActive(scope.lockedMembers.get(memberId));
    const target = scope.lockedMembers.get(targetId);
    if (!target) throw createMemberNotFoundError();
    return action(scope, target);
  });
}

export function blockMember(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return runSafetyAction(context, blockerId, blockedId, async (scope, target) => {
    if (target.status === 'deleted') return;
    const filter = { memberId: blockerId, otherMemberId: blockedId };
    await insertBlock(scope.transaction, blockerId, blockedId);
    await deleteWantsBetween(scope.transaction, blockerId, blockedId);
    await cancelOpenMatches(scope, filter);
    await closeChats(scope, filter);
  });
}

export function unblockMember(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  // The block deleted the wants between the two members, so unblocking cannot complete a pair.
  return deleteBlock(context.database, blockerId, blockedId);
}

export async function listBlocks(context: ServerContext, blockerId: string): Promise<Block[]> {
  const rows = await listBlockRows(context.database, blockerId);
  return rows.map(({ member, createdAt }) => ({
    member: toPublicMember(context, member),
    createdAt: createdAt.toISOString(),
  }));
}

export async function createReport(
  context: ServerContext,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  await context.rateLimiter.consumeQuota('reports', reporterId);
  await runSafetyAction(context, reporterId, report.targetMemberId, async (scope, target) => {
    const item = report.targetItemId
      ? await findItem(scope.transaction, report.targetItemId)
      : undefined;
    if (report.targetItemId && item?.ownerId !== target.id) throw createItemNotFoundError();
    // A note about a deleted member would outlive the erasure of their data.
    const note = (target.status !== 'deleted' && report.note) || null;
    await insertReport(scope.transaction, { ...report, reporterId, note });
    if (item) await applyAutoHide(scope, item);
  });
}
