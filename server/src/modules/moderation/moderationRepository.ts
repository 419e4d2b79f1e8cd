import type { ReportStatus } from '@fairsies/contract';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  buildKeysetClauses,
  type KeysetPosition,
  type PageRequest,
} from '../../infrastructure/database/pagination';
import { members, reports, type ReportRow } from '../../infrastructure/database/schema';
import { PUBLIC_MEMBER_COLUMNS, type PublicMemberRow } from '../members/memberRepository';

export interface QueueRow {
  report: ReportRow;
  targetMember: PublicMemberRow;
  position: KeysetPosition;
}

export function listQueueRows(
  database: Database,
  status: ReportStatus,
  { after, limit }: PageRequest,
): Promise<QueueRow[]> {
  const { position, condition, order } = buildKeysetClauses(
    reports.createdAt,
    reports.id,
    status === 'open' ? 'asc' : 'desc',
    after,
  );
  return database
    .select({ report: reports, targetMember: PUBLIC_MEMBER_COLUMNS, position })
    .from(reports)
    .innerJoin(members, eq(members.id, reports.targetMemberId))
    .where(and(eq(reports.status, status), condition))
    .orderBy(...order)
    .limit(limit);
}

/** Sets the moderator flag of the member with `email`. Returns false when there is none. */
export async function grantModerator(
  database: Database,
  email: string,
  isModerator = true,
): Promise<boolean> {
  const { rowCount } = await database
    .update(members)
    .set({ isModerator })
    .where(eq(members.email, email));
  return rowCount === 1;
}
