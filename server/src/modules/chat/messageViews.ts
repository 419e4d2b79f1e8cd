import { containsPaymentPhrase, type Message } from '@fairsies/contract';

import type { MessageRow } from '../../infrastructure/database/schema';

export function toMessage({
  id,
  matchId,
  senderId,
  clientId,
  sequence,
  body,
  sentAt,
}: MessageRow): Message {
  return {
    id,
    matchId,
    senderId,
    clientId,
    sequence,
    body: body ?? '',
    isDeleted: body === null,
    hasMoneyReminder: body !== null && containsPaymentPhrase(body),
    sentAt: sentAt.toISOString(),
  };
}
