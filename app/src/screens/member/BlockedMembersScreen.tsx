import { FlashList } from '@shopify/flash-list';

import { EmptyState, ListSkeleton, QueryBoundary, ScreenLayout } from '../../components/Common';
import BlockedMemberRow from '../../components/Safety/BlockedMemberRow';
import { useBlocks } from '../../hooks/useBlocks';
import type { RootScreenProps } from '../../navigation/types';

export default function BlockedMembersScreen({ navigation }: RootScreenProps<'BlockedMembers'>) {
  const blocksQuery = useBlocks();

  return (
    <ScreenLayout title="Blocked members" onBack={navigation.goBack}>
      <QueryBoundary
        query={blocksQuery}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title="No one is blocked"
            message="You can block a member from their card or from your chat with them."
            action={{ label: 'Back to Settings', variant: 'secondary', onPress: navigation.goBack }}
          />
        }
      >
        {(blocks) => (
          <FlashList
            data={blocks}
            keyExtractor={(block) => block.member.id}
            renderItem={({ item }) => <BlockedMemberRow block={item} />}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
