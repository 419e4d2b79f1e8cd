import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import { blocks, members } from '../../infrastructure/database/schema';
import { PUBLIC_MEMBER_COLUMNS, type PublicMemberRow } from '../members/memberRepository';

export async function insertBlock(
  transaction: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await transaction.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function listBlockRows(
  database: Database,
  blockerId: string,
): Promise<{ member: PublicMemberRow; createdAt: Date }[]> {
  return database
    .select({ member: PUBLIC_MEMBER_COLUMNS, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
}
