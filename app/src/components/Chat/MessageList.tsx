import type { Match, Message } from '@fairsies/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useOlderMessages } from '../../hooks/useMessages';
import { useQueuedMessages } from '../../hooks/useQueuedMessages';
import { buildChatRows, type ChatRow } from '../../utils/chatRows';
import { showErrorToast } from '../../utils/showToast';
import { Button, EmptyState } from '../Common';
import MessageRow from './MessageRow';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  match: Match;
  messages: Message[];
}

export default function MessageList({ match, messages }: MessageListProps) {
  const { queue } = useAccount();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const queuedMessages = useQueuedMessages(match.id);
  const olderMessages = useOlderMessages(match.id);
  const rows = useMemo(
    () => buildChatRows(match, messages, queuedMessages),
    [match, messages, queuedMessages],
  );
  const firstSequence = messages[0]?.sequence ?? 1;
  const lastQueuedId = queuedMessages.at(-1)?.clientId;

  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  const handleLoadOlder = () => {
    if (firstSequence > 1 && !olderMessages.isPending)
      olderMessages.mutate(firstSequence, { onError: showErrorToast });
  };

  if (rows.length === 0) {
    return match.status === 'open' ? (
      <EmptyState
        icon="chatbubbles-outline"
        title="Start the conversation"
        message="Agree on a time and a public place to swap."
      />
    ) : (
      <EmptyState icon="chatbubbles-outline" title="No messages" />
    );
  }

  return (
    <FlashList
      ref={listRef}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => `${row.isMine}:${row.clientId}`}
      renderItem={({ item }) => <MessageRow row={item} onDiscard={queue.discardRefusedMessage} />}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardShouldPersistTaps="handled"
      onStartReached={handleLoadOlder}
      ListHeaderComponent={
        firstSequence > 1 ? (
          <Button
            label="Show earlier messages"
            variant="plain"
            size="small"
            isLoading={olderMessages.isPending}
            onPress={handleLoadOlder}
          />
        ) : null
      }
    />
  );
}
