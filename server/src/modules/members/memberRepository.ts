import { and, eq, inArray, lt, not } from 'drizzle-orm';

import { getOnlyRow, isAnyOf, type Database } from '../../infrastructure/database/database';
import { members, type MemberRow } from '../../infrastructure/database/schema';

export const PUBLIC_MEMBER_COLUMNS = {
  id: members.id,
  displayName: members.displayName,
  avatarKey: members.avatarKey,
  status: members.status,
};
export type PublicMemberRow = Pick<MemberRow, keyof typeof PUBLIC_MEMBER_COLUMNS>;

export async function upsertMember(database: Database, email: string): Promise<MemberRow> {
  // DO NOTHING would return no row for an existing member.
  const rows = await database
    .insert(members)
    .values({ email })
    .onConflictDoUpdate({ target: members.email, set: { status: members.status } })
    .returning();
  return getOnlyRow(rows);
}

export function listPublicMembers(
  database: Database,
  memberIds: readonly string[],
): Promise<PublicMemberRow[]> {
  return database.select(PUBLIC_MEMBER_COLUMNS).from(members).where(isAnyOf(members.id, memberIds));
}

/**
 * Locks rows in ascending id order so that concurrent transactions cannot deadlock. A member's lock
 * guards their items, their wants, the wants on their items, and the status of their matches.
 */
export function lockMembers(
  transaction: Database,
  memberIds: readonly string[],
  options?: { skipLocked: true },
): Promise<MemberRow[]> {
  return transaction
    .select()
    .from(members)
    .where(isAnyOf(members.id, memberIds))
    .orderBy(members.id)
    .for('no key update', options);
}

export async function updateMember(
  database: Database,
  memberId: string,
  changes: Partial<MemberRow>,
): Promise<MemberRow> {
  return getOnlyRow(
    await database.update(members).set(changes).where(eq(members.id, memberId)).returning(),
  );
}

/** Flags up to `limit` members who were last active before `threshold`, and returns their ids. */
export async function updateIdleMembers(
  transaction: Database,
  threshold: Date,
  limit: number,
): Promise<string[]> {
  const idleMembers = transaction
    .select({ id: members.id })
    .from(members)
    .where(and(not(members.isIdle), lt(members.lastActiveAt, threshold)))
    .limit(limit)
    .for('no key update', { skipLocked: true });
  const rows = await transaction
    .update(members)
    .set({ isIdle: true })
    .where(inArray(members.id, idleMembers))
    .returning({ id: members.id });
  return rows.map(({ id }) => id);
}
