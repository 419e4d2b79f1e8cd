import type { Message, MessagePage, MessageQuery, OutgoingMessage } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { updateMatches } from '../matching/matchRepository';
import { createMatchClosedError, getMatchRow } from '../matching/matchService';
import { getMemberIds, getSides } from '../matching/matchSides';
import { enqueuePush } from '../notifications/notificationService';
import {
  countReceivedMessages,
  findMessageByClientId,
  insertMessage,
  listMessageRange,
} from './chatRepository';
import { toMessage } from './messageViews';

const HISTORY_PAGE_SIZE = 50;
const CATCH_UP_PAGE_SIZE = 200;

export async function listMessages(
  { database }: ServerContext,
  memberId: string,
  matchId: string,
  { since, before = Infinity }: MessageQuery,
): Promise<MessagePage> {
  const match = await getMatchRow(database, memberId, matchId);
  // Sequences have no gaps, so a page is a range of them.
  const maxSequence = Math.min(match.lastSequence, before - 1);
  const firstSequence = since === undefined ? maxSequence - HISTORY_PAGE_SIZE + 1 : since + 1;
  const lastSequence = Math.min(maxSequence, firstSequence + CATCH_UP_PAGE_SIZE - 1);
  const rows =
    firstSequence <= lastSequence
      ? await listMessageRange(database, matchId, firstSequence, lastSequence)
      : [];
  return {
    messages: rows.map(toMessage),
    hasMore: since === undefined ? firstSequence > 1 : lastSequence < maxSequence,
  };
}

export async function sendMessage(
  context: ServerContext,
  senderId: string,
  { matchId, clientId, body }: OutgoingMessage,
): Promise<Message> {
  await context.rateLimiter.consumeQuota('messages', senderId);
  const { recipientIds, row } = await runTransaction(context.database, async (transaction) => {
    // The row lock makes sequences commit in order, so that a reader of `since` skips none.
    const match = await getMatchRow(transaction, senderId, matchId, { lock: true });
    const existingRow = await findMessageByClientId(transaction, { senderId, matchId, clientId });
    if (existingRow) return { recipientIds: [], row: existingRow };
    if (!match.isWritable) throw createMatchClosedError();

    const { other } = getSides(match, senderId);
    const sequence = match.lastSequence + 1;
    const row = await insertMessage(transaction, { matchId, sequence, senderId, clientId, body });
    await updateMatches(transaction, [matchId], {
      lastSequence: sequence,
      lastActivityAt: row.sentAt,
      [`unreadCount${other}`]: match[`unreadCount${other}`] + 1,
    });
    await enqueuePush(context, transaction, [match[`member${other}Id`]], { matchId, sequence });
    return { recipientIds: getMemberIds(match), row };
  });

  const message = toMessage(row);
  for (const memberId of recipientIds)
    context.realtime.emitToMember(memberId, 'message:new', message);
  return message;
}

export function markMatchRead(
  context: ServerContext,
  memberId: string,
  matchId: string,
  sequence: number,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const match = await getMatchRow(transaction, memberId, matchId, { lock: true });
    const { own } = getSides(match, memberId);
    const laterMessageCount = await countReceivedMessages(transaction, matchId, memberId, sequence);
    await updateMatches(transaction, [matchId], {
      [`seenBy${own}`]: true,
      [`openedBy${own}`]: true,
      // Another device may already have read further.
      [`unreadCount${own}`]: Math.min(match[`unreadCount${own}`], laterMessageCount),
    });
  });
}
