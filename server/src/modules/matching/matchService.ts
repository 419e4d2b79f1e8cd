import { ApiError, type Match, type MatchPage, type MatchSummary } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { loadPage } from '../../infrastructure/cursor';
import { getOnlyRow, type Database } from '../../infrastructure/database/database';
import type { PageRequest } from '../../infrastructure/database/pagination';
import type { MatchRow } from '../../infrastructure/database/schema';
import { convertWantsToPasses } from '../swipes/swipeRepository';
import { cancelOpenMatches, completeMatch } from './matchClosure';
import type { MatchingScope } from './matchingScope';
import { runMatchingTransaction } from './matchingTransaction';
import {
  countUnreadMatches,
  findMatch,
  listMemberMatches,
  listUnseenMatches,
  updateMatches,
} from './matchRepository';
import { getItemIds, getMemberIds, getSides } from './matchSides';
import { loadMatchViews } from './matchViews';

const MATCH_PAGE_SIZE = 50;
const UNSEEN_MATCH_LIMIT = 10;

export function createMatchClosedError(): ApiError {
  return new ApiError('MATCH_CLOSED', 'This match is closed');
}

/** Returns a match of `memberId`. Anyone else's match is reported as not found. */
export async function getMatchRow(
  database: Database,
  memberId: string,
  matchId: string,
  options?: { lock: true },
): Promise<MatchRow> {
  const match = await findMatch(database, memberId, matchId, options);
  if (!match) throw new ApiError('NOT_FOUND', "We can't find that match");
  return match;
}

export async function getMatch(
  context: ServerContext,
  memberId: string,
  matchId: string,
): Promise<Match> {
  return getOnlyRow(
    await loadMatchViews(context, memberId, [
      await getMatchRow(context.database, memberId, matchId),
    ]),
  );
}

export async function listMatches(
  context: ServerContext,
  memberId: string,
  cursor: string | undefined,
): Promise<MatchPage> {
  const { rows, nextCursor } = await loadPage(
    { secretKey: context.config.secretKey, listName: 'matches', cursor, pageSize: MATCH_PAGE_SIZE },
    (page: PageRequest) => listMemberMatches(context.database, memberId, page),
  );
  return { matches: await loadMatchViews(context, memberId, rows), nextCursor };
}

export async function getMatchSummary(
  context: ServerContext,
  memberId: string,
): Promise<MatchSummary> {
  const [badgeCount, unseenMatches] = await Promise.all([
    countUnreadMatches(context.database, memberId),
    listUnseenMatches(context.database, memberId, UNSEEN_MATCH_LIMIT),
  ]);
  return { badgeCount, unseenMatches: await loadMatchViews(context, memberId, unseenMatches) };
}

export async function markMatchSeen(
  { database }: ServerContext,
  memberId: string,
  matchId: string,
): Promise<void> {
  const { own } = getSides(await getMatchRow(database, memberId, matchId), memberId);
  await updateMatches(database, [matchId], { [`seenBy${own}`]: true });
}

/** Runs `action` on an open match. A match that already has `targetStatus` is left as it is. */
async function changeOpenMatch(
  context: ServerContext,
  {
    memberId,
    matchId,
    targetStatus,
  }: { memberId: string; matchId: string; targetStatus: 'swapped' | 'cancelled' },
  action: (scope: MatchingScope, match: MatchRow) => Promise<void>,
): Promise<Match> {
  const memberIds = getMemberIds(await getMatchRow(context.database, memberId, matchId));
  await runMatchingTransaction(context, memberIds, async (scope) => {
    const match = await getMatchRow(scope.transaction, memberId, matchId);
    if (match.status === 'open') await action(scope, match);
    else if (match.status !== targetStatus) throw createMatchClosedError();
  });
  return getMatch(context, memberId, matchId);
}

export function markMatchSwapped(
  context: ServerContext,
  memberId: string,
  matchId: string,
): Promise<Match> {
  return changeOpenMatch(
    context,
    { memberId, matchId, targetStatus: 'swapped' },
    async (scope, match) => {
      const { own, other } = getSides(match, memberId);
      if (match[`swappedBy${other}`]) return completeMatch(scope, match);
      if (match[`swappedBy${own}`]) return;
      scope.addEvents(
        'match:updated',
        await updateMatches(scope.transaction, [matchId], { [`swappedBy${own}`]: true }),
      );
    },
  );
}

export function cancelMatch(
  context: ServerContext,
  memberId: string,
  matchId: string,
): Promise<Match> {
  return changeOpenMatch(
    context,
    { memberId, matchId, targetStatus: 'cancelled' },
    async (scope, match) => {
      await convertWantsToPasses(scope.transaction, memberId, getItemIds(match));
      await cancelOpenMatches(scope, { matchId });
    },
  );
}
