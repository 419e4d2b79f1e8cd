import ChatSafetyButtons from '../../components/Chat/ChatSafetyButtons';
import ChatSkeleton from '../../components/Chat/ChatSkeleton';
import Composer from '../../components/Chat/Composer';
import Conversation from '../../components/Chat/Conversation';
import { Banner, QueryBoundary, ScreenLayout } from '../../components/Common';
import { useAccount } from '../../context/AccountContext';
import { useMatch } from '../../hooks/useMatches';
import type { RootScreenProps } from '../../navigation/types';

export default function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>) {
  const { matchId } = route.params;
  const { queue } = useAccount();
  const matchQuery = useMatch(matchId);
  const match = matchQuery.data;

  const footer = match?.isWritable ? (
    <Composer onSend={(body) => queue.enqueueMessage(matchId, body)} />
  ) : (
    <Banner icon="lock-closed-outline" message="This match is closed" />
  );

  return (
    <ScreenLayout
      key={matchId}
      title={match?.otherMember.displayName ?? 'Chat'}
      background="surface"
      onBack={navigation.goBack}
      headerRight={match && <ChatSafetyButtons match={match} />}
      offlineMessage="You're offline. Messages will send later."
      footer={match && footer}
    >
      <QueryBoundary query={matchQuery} skeleton={<ChatSkeleton />}>
        {(loadedMatch) => <Conversation match={loadedMatch} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
