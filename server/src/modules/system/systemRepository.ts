import { lt, sql } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  deletedAccounts,
  passkeyChallenges,
  rateLimits,
  signInCodes,
  swipeReceipts,
} from '../../infrastructure/database/schema';

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`);
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of [signInCodes, passkeyChallenges, deletedAccounts, swipeReceipts]) {
    await database.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
