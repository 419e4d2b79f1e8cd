import type { Match, Message } from '@fairsies/contract';

import type { QueuedMessage } from '../stores/offlineQueue';
import { formatDay } from './formatTimestamp';

export interface ChatRow {
  clientId: string;
  text: string;
  timestamp: string;
  isMine: boolean;
  status: 'sent' | 'sending' | 'refused' | 'removed';
  refusalReason?: string;
  hasMoneyReminder?: boolean;
  /** Set on the first row of each day. */
  dayLabel?: string;
}

/** A cached message keeps its text after its sender's account is deleted, so the match decides too. */
function isRemoved(message: Message, { otherMember }: Match): boolean {
  return message.isDeleted || (otherMember.isDeleted && message.senderId === otherMember.id);
}

export function getMessageText(message: Message, match: Match): string {
  return isRemoved(message, match) ? 'Message removed' : message.body;
}

/** Returns the delivered messages, then those that are still in the queue. */
export function buildChatRows(
  match: Match,
  messages: Message[],
  queuedMessages: QueuedMessage[],
): ChatRow[] {
  const rows: ChatRow[] = messages.map((message) => ({
    clientId: message.clientId,
    text: getMessageText(message, match),
    timestamp: message.sentAt,
    isMine: message.senderId !== match.otherMember.id,
    status: isRemoved(message, match) ? 'removed' : 'sent',
    hasMoneyReminder: message.hasMoneyReminder && !isRemoved(message, match),
  }));

  // The message:new event can arrive before the acknowledgement that empties the queue.
  const deliveredIds = new Set(messages.map((message) => message.clientId));
  for (const { clientId, body, queuedAt, refusalReason } of queuedMessages) {
    if (deliveredIds.has(clientId)) continue;
    const status = refusalReason ? 'refused' : 'sending';
    rows.push({ clientId, text: body, timestamp: queuedAt, isMine: true, status, refusalReason });
  }

  const labelledDays = new Set<string>();
  for (const row of rows) {
    const day = new Date(row.timestamp).toDateString();
    if (!labelledDays.has(day)) row.dayLabel = formatDay(row.timestamp);
    labelledDays.add(day);
  }
  return rows;
}
