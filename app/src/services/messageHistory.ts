import type { ApiClient, Message } from '@fairsies/contract';

export interface MessageHistory {
  /** In ascending sequence. Messages after `syncedSequence` can have gaps between them. */
  messages: Message[];
  /** The `since` of the next catch-up: nothing is missing from the first message up to it. */
  syncedSequence: number;
}

export function mergeMessages(history: MessageHistory, newMessages: Message[]): MessageHistory {
  const messagesBySequence = new Map(
    [...history.messages, ...newMessages].map((message) => [message.sequence, message]),
  );
  let { syncedSequence } = history;
  while (messagesBySequence.has(syncedSequence + 1)) syncedSequence += 1;
  const messages = [...messagesBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  return { messages, syncedSequence };
}

/** Fetches the newest page of a chat or, given its `history`, every message that it lacks. */
export async function fetchMessageHistory(
  api: Pick<ApiClient, 'listMessages'>,
  matchId: string,
  history: MessageHistory | undefined,
  signal?: AbortSignal,
): Promise<MessageHistory> {
  const { messages, hasMore } = await api.listMessages({
    params: { id: matchId },
    query: { since: history?.syncedSequence },
    signal,
  });
  if (!history) return { messages, syncedSequence: messages.at(-1)?.sequence ?? 0 };
  const nextHistory = mergeMessages(history, messages);
  return hasMore ? fetchMessageHistory(api, matchId, nextHistory, signal) : nextHistory;
}
