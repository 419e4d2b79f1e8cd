import type { Match } from '@fairsies/contract';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useMessageHistory, useReadReceipt } from '../../hooks/useMessages';
import { QueryBoundary } from '../Common';
import ChatSkeleton from './ChatSkeleton';
import MatchHeader from './MatchHeader';
import MessageList from './MessageList';

export default function Conversation({ match }: { match: Match }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const historyQuery = useMessageHistory(match.id);
  useReadReceipt(match, historyQuery.data?.syncedSequence);

  return (
    <>
      {!isKeyboardVisible && <MatchHeader match={match} />}
      <View className="flex-1 border-t border-border bg-background">
        <QueryBoundary query={historyQuery} skeleton={<ChatSkeleton />}>
          {({ messages }) => <MessageList match={match} messages={messages} />}
        </QueryBoundary>
      </View>
    </>
  );
}
