import { and, eq, gt, isNull } from 'drizzle-orm';

import { getOnlyRow, type Database } from '../../infrastructure/database/database';
import {
  members,
  passkeyChallenges,
  passkeys,
  type MemberRow,
  type PasskeyRow,
} from '../../infrastructure/database/schema';

export async function insertChallenge(
  database: Database,
  challenge: typeof passkeyChallenges.$inferInsert,
): Promise<string> {
  return getOnlyRow(await database.insert(passkeyChallenges).values(challenge).returning()).id;
}

/** Deletes an unexpired challenge of `memberId` (null for a sign-in). Returns whether it existed. */
export async function consumeChallenge(
  database: Database,
  id: string,
  challenge: string,
  memberId: string | null,
): Promise<boolean> {
  const [storedChallenge] = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.id, id),
        memberId ? eq(passkeyChallenges.memberId, memberId) : isNull(passkeyChallenges.memberId),
        gt(passkeyChallenges.expiresAt, new Date()),
      ),
    )
    .returning();
  return storedChallenge !== undefined && storedChallenge.challenge === challenge;
}

export function listPasskeys(database: Database, memberId: string): Promise<PasskeyRow[]> {
  return database.select().from(passkeys).where(eq(passkeys.memberId, memberId));
}

/** Returns false when the credential id is already registered. */
export async function insertPasskey(
  database: Database,
  passkey: typeof passkeys.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(passkeys).values(passkey).onConflictDoNothing();
  return rowCount === 1;
}

export async function findPasskey(
  database: Database,
  credentialId: string,
): Promise<{ passkey: PasskeyRow; member: MemberRow } | undefined> {
  const [row] = await database
    .select({ passkey: passkeys, member: members })
    .from(passkeys)
    .innerJoin(members, eq(members.id, passkeys.memberId))
    .where(eq(passkeys.credentialId, credentialId));
  return row;
}

export async function updatePasskeyCounter(
  database: Database,
  credentialId: string,
  counter: number,
): Promise<void> {
  await database.update(passkeys).set({ counter }).where(eq(passkeys.credentialId, credentialId));
}
