import { ApiError, type ReportQuery, type RouteResponse } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { loadPage } from '../../infrastructure/cursor';
import type { ItemRow } from '../../infrastructure/database/schema';
import { reindexOwnedItems } from '../deck/deckIndexRepository';
import { findItem, listActiveItems, listOwnerIds, listPublicItems } from '../items/itemRepository';
import { createItemNotFoundError } from '../items/itemService';
import { toPublicItem } from '../items/itemViews';
import { cancelOpenMatches } from '../matching/matchClosure';
import type { MatchingScope } from '../matching/matchingScope';
import { runMatchingTransaction } from '../matching/matchingTransaction';
import { createMemberNotFoundError } from '../members/memberGuards';
import { updateMember } from '../members/memberRepository';
import { toPublicMember } from '../members/memberViews';
import { applyAutoHide, hideItem, restoreItem } from '../safety/itemHiding';
import { closeReports, findReport } from '../safety/reportRepository';
import { listQueueRows, type QueueRow } from './moderationRepository';

const REPORT_PAGE_SIZE = 30;

export async function listReports(
  context: ServerContext,
  { status, cursor }: ReportQuery,
): Promise<RouteResponse<'listReports'>> {
  const { config, database } = context;
  const { rows, nextCursor } = await loadPage<QueueRow>(
    {
      secretKey: config.secretKey,
      listName: `reports:${status}`,
      cursor,
      pageSize: REPORT_PAGE_SIZE,
    },
    (page) => listQueueRows(database, status, page),
  );
  const items = await listPublicItems(
    database,
    rows.map(({ report }) => report.targetItemId),
  );
  const reports = rows.map(({ report, targetMember }) => {
    const item = items.find(({ id }) => id === report.targetItemId);
    return {
      ...report,
      targetMember: { ...toPublicMember(context, targetMember), status: targetMember.status },
      targetItem: item ? { ...toPublicItem(context, item), status: item.status } : null,
      createdAt: report.createdAt.toISOString(),
    };
  });
  return { reports, nextCursor };
}

export async function dismissReport(context: ServerContext, reportId: string): Promise<void> {
  const report = await findReport(context.database, reportId);
  if (!report) throw new ApiError('NOT_FOUND', "We can't find that report");
  await runMatchingTransaction(context, [report.targetMemberId], async (scope) => {
    if ((await closeReports(scope.transaction, 'id', reportId, 'dismissed')) === 0) {
      throw new ApiError('REPORT_CLOSED', 'This report has already been handled');
    }
    const item = report.targetItemId && (await findItem(scope.transaction, report.targetItemId));
    if (item) await applyAutoHide(scope, item);
  });
}

async function moderateItem(
  context: ServerContext,
  itemId: string,
  action: (scope: MatchingScope, item: ItemRow) => Promise<void>,
): Promise<void> {
  await runMatchingTransaction(
    context,
    await listOwnerIds(context.database, [itemId]),
    async (scope) => {
      const item = await findItem(scope.transaction, itemId);
      if (!item) throw createItemNotFoundError();
      await action(scope, item);
    },
  );
}

export function hideReportedItem(context: ServerContext, itemId: string): Promise<void> {
  return moderateItem(context, itemId, async (scope, item) => {
    await closeReports(scope.transaction, 'targetItemId', itemId, 'actioned');
    await hideItem(scope, item, 'moderator');
  });
}

export function restoreReportedItem(context: ServerContext, itemId: string): Promise<void> {
  return moderateItem(context, itemId, async (scope, item) => {
    // Reports left open would hide the item again at the next report or dismissal.
    await closeReports(scope.transaction, 'targetItemId', itemId, 'dismissed');
    await restoreItem(scope, item);
  });
}

async function setMemberStatus(
  scope: MatchingScope,
  memberId: string,
  status: 'active' | 'suspended',
): Promise<void> {
  const member = scope.lockedMembers.get(memberId);
  if (!member || member.status === 'deleted') throw createMemberNotFoundError();
  await reindexOwnedItems(
    scope.transaction,
    await updateMember(scope.transaction, memberId, { status }),
  );
}

export async function suspendMember(
  context: ServerContext,
  moderatorId: string,
  memberId: string,
): Promise<void> {
  if (memberId === moderatorId) throw new ApiError('INVALID_REQUEST', "You can't suspend yourself");
  await runMatchingTransaction(context, [memberId], async (scope) => {
    await setMemberStatus(scope, memberId, 'suspended');
    await cancelOpenMatches(scope, { memberId });
    await closeReports(scope.transaction, 'targetMemberId', memberId, 'actioned');
  });
  context.realtime.disconnectSockets(memberId);
}

export async function reinstateMember(context: ServerContext, memberId: string): Promise<void> {
  await runMatchingTransaction(context, [memberId], async (scope) => {
    await setMemberStatus(scope, memberId, 'active');
    scope.requestMatching((await listActiveItems(scope.transaction, memberId)).map(({ id }) => id));
  });
}
