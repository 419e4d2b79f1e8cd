import type { ReportStatus } from '@fairsies/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import { reports, type ReportRow } from '../../infrastructure/database/schema';

type ReportColumn = 'id' | 'targetItemId' | 'targetMemberId';

function buildOpenCondition(column: ReportColumn, id: string): SQL | undefined {
  return and(eq(reports[column], id), sql`${reports.status} = 'open'`);
}

/** Does nothing when the reporter already has an open report on the item. */
export async function insertReport(
  transaction: Database,
  report: typeof reports.$inferInsert,
): Promise<void> {
  await transaction.insert(reports).values(report).onConflictDoNothing();
}

export async function findReport(
  database: Database,
  reportId: string,
): Promise<ReportRow | undefined> {
  const [report] = await database.select().from(reports).where(eq(reports.id, reportId));
  return report;
}

export function countOpenReports(database: Database, itemId: string): Promise<number> {
  return database.$count(reports, buildOpenCondition('targetItemId', itemId));
}

/** Sets `status` on the open reports whose `column` is `id`, and returns their count. */
export async function closeReports(
  transaction: Database,
  column: ReportColumn,
  id: string,
  status: Exclude<ReportStatus, 'open'>,
): Promise<number> {
  const { rowCount } = await transaction
    .update(reports)
    .set({ status })
    .where(buildOpenCondition(column, id));
  return rowCount ?? 0;
}
