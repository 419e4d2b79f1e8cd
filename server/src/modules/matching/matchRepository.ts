import { and, desc, eq, getTableColumns, gt, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { getOnlyRow, isAnyOf, type Database } from '../../infrastructure/database/database';
import {
  buildKeysetClauses,
  type KeysetPosition,
  type PageRequest,
} from '../../infrastructure/database/pagination';
import { matches, type MatchRow } from '../../infrastructure/database/schema';
import type { MatchSide } from './matchSides';

export type MatchFilter =
  { matchId: string } | { itemId: string } | { memberId: string; otherMemberId?: string };

const IS_OPEN = sql`${matches.status} = 'open'`;

function buildEitherSideCondition(
  buildCondition: (own: MatchSide, other: MatchSide) => SQL | undefined,
): SQL | undefined {
  return or(buildCondition('A', 'B'), buildCondition('B', 'A'));
}

function buildMemberCondition(
  memberId: string,
  buildCondition?: (own: MatchSide, other: MatchSide) => SQL | undefined,
): SQL | undefined {
  return buildEitherSideCondition((own, other) =>
    and(eq(matches[`member${own}Id`], memberId), buildCondition?.(own, other)),
  );
}

function buildFilterCondition(filter: MatchFilter): SQL | undefined {
  if ('matchId' in filter) return eq(matches.id, filter.matchId);
  if ('itemId' in filter)
    return buildEitherSideCondition((own) => eq(matches[`item${own}Id`], filter.itemId));
  const { memberId, otherMemberId } = filter;
  return buildMemberCondition(memberId, (_own, other) =>
    otherMemberId ? eq(matches[`member${other}Id`], otherMemberId) : undefined,
  );
}

export async function insertMatch(
  transaction: Database,
  match: typeof matches.$inferInsert,
): Promise<MatchRow> {
  return getOnlyRow(await transaction.insert(matches).values(match).returning());
}

export function updateMatches(
  transaction: Database,
  matchIds: string[],
  changes: PgUpdateSetSource<typeof matches>,
): Promise<MatchRow[]> {
  return transaction.update(matches).set(changes).where(isAnyOf(matches.id, matchIds)).returning();
}

export function markMatchesReadOnly(
  transaction: Database,
  filter: MatchFilter,
): Promise<MatchRow[]> {
  return transaction
    .update(matches)
    .set({ isWritable: false })
    .where(and(buildFilterCondition(filter), matches.isWritable))
    .returning();
}

export async function findMatch(
  database: Database,
  memberId: string,
  matchId: string,
  options?: { lock: true },
): Promise<MatchRow | undefined> {
  const query = database
    .select()
    .from(matches)
    .where(and(eq(matches.id, matchId), buildMemberCondition(memberId)));
  const [match] = await (options?.lock ? query.for('no key update') : query);
  return match;
}

export function listOpenMatches(database: Database, filter: MatchFilter): Promise<MatchRow[]> {
  return database
    .select()
    .from(matches)
    .where(and(buildFilterCondition(filter), IS_OPEN));
}

export function listMemberMatches(
  database: Database,
  memberId: string,
  { after, limit }: PageRequest,
): Promise<(MatchRow & { position: KeysetPosition })[]> {
  const { position, condition, order } = buildKeysetClauses(
    matches.lastActivityAt,
    matches.id,
    'desc',
    after,
  );
  return database
    .select({ ...getTableColumns(matches), position })
    .from(matches)
    .where(and(buildMemberCondition(memberId), condition))
    .orderBy(...order)
    .limit(limit);
}

/** Lists, newest first, the member's matches in which the other member's item is one of `itemIds`. */
export function listMatchesForWants(
  database: Database,
  memberId: string,
  itemIds: string[],
): Promise<MatchRow[]> {
  return database
    .select()
    .from(matches)
    .where(
      buildMemberCondition(memberId, (_own, other) => isAnyOf(matches[`item${other}Id`], itemIds)),
    )
    .orderBy(desc(matches.createdAt));
}

export function listUnseenMatches(
  database: Database,
  memberId: string,
  limit: number,
): Promise<MatchRow[]> {
  return database
    .select()
    .from(matches)
    .where(
      and(
        IS_OPEN,
        buildMemberCondition(memberId, (own) => not(matches[`seenBy${own}`])),
      ),
    )
    .orderBy(desc(matches.createdAt))
    .limit(limit);
}

export function countUnreadMatches(database: Database, memberId: string): Promise<number> {
  return database.$count(
    matches,
    buildMemberCondition(memberId, (own) =>
      or(gt(matches[`unreadCount${own}`], 0), and(IS_OPEN, not(matches[`openedBy${own}`]))),
    ),
  );
}
