import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  deletedAccounts,
  signInCodes,
  type SignInCodeRow,
} from '../../infrastructure/database/schema';

export async function upsertSignInCode(database: Database, code: SignInCodeRow): Promise<void> {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
}

/** Counts the attempt before the code is compared, so that parallel guesses cannot exceed the limit. */
export async function recordCodeAttempt(
  database: Database,
  emailHash: string,
): Promise<SignInCodeRow | undefined> {
  const [code] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, new Date())))
    .returning();
  return code;
}

/** Returns false when a concurrent request has used the code. */
export async function deleteSignInCode(
  database: Database,
  { emailHash, codeHash }: SignInCodeRow,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function upsertDeletedAccount(
  database: Database,
  emailHash: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .insert(deletedAccounts)
    .values({ emailHash, expiresAt })
    .onConflictDoUpdate({ target: deletedAccounts.emailHash, set: { expiresAt } });
}

export async function isAccountDeleted(database: Database, emailHash: string): Promise<boolean> {
  const rowCount = await database.$count(
    deletedAccounts,
    and(eq(deletedAccounts.emailHash, emailHash), gt(deletedAccounts.expiresAt, new Date())),
  );
  return rowCount > 0;
}
