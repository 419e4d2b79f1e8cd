import { and, between, eq, gt, ne, sql } from 'drizzle-orm';

import { getOnlyRow, type Database } from '../../infrastructure/database/database';
import { messages, type MessageRow } from '../../infrastructure/database/schema';

export async function insertMessage(
  transaction: Database,
  message: typeof messages.$inferInsert,
): Promise<MessageRow> {
  return getOnlyRow(await transaction.insert(messages).values(message).returning());
}

export async function findMessageByClientId(
  database: Database,
  { senderId, matchId, clientId }: Pick<MessageRow, 'senderId' | 'matchId' | 'clientId'>,
): Promise<MessageRow | undefined> {
  const [message] = await database
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, senderId),
        eq(messages.matchId, matchId),
        eq(messages.clientId, clientId),
      ),
    );
  return message;
}

export function listMessageRange(
  database: Database,
  matchId: string,
  firstSequence: number,
  lastSequence: number,
): Promise<MessageRow[]> {
  return database
    .select()
    .from(messages)
    .where(
      and(eq(messages.matchId, matchId), between(messages.sequence, firstSequence, lastSequence)),
    )
    .orderBy(messages.sequence);
}

export function listMessagesAt(
  database: Database,
  keys: Pick<MessageRow, 'matchId' | 'sequence'>[],
): Promise<MessageRow[]> {
  const matchIds = sql.param(keys.map(({ matchId }) => matchId));
  const sequences = sql.param(keys.map(({ sequence }) => sequence));
  return database
    .select()
    .from(messages)
    .where(
      sql`(match_id, sequence) in (select * from unnest(${matchIds}::uuid[], ${sequences}::int[]))`,
    );
}

export function countReceivedMessages(
  database: Database,
  matchId: string,
  recipientId: string,
  afterSequence: number,
): Promise<number> {
  return database.$count(
    messages,
    and(
      eq(messages.matchId, matchId),
      gt(messages.sequence, afterSequence),
      ne(messages.senderId, recipientId),
    ),
  );
}
