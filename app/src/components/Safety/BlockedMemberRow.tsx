import type { Block } from '@fairsies/contract';
import { View } from 'react-native';

import { useDeleteBlock } from '../../hooks/useBlocks';
import { formatDay } from '../../utils/formatTimestamp';
import { showErrorToast } from '../../utils/showToast';
import { Avatar, Button, Card, Text } from '../Common';

export default function BlockedMemberRow({ block: { member, createdAt } }: { block: Block }) {
  const unblock = useDeleteBlock();

  return (
    <Card className="mx-gutter mb-2 flex-row items-center gap-3 p-3">
      <Avatar name={member.displayName} url={member.avatarUrl} size={44} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2} className="text-left">
          {member.displayName}
        </Text>
        <Text variant="small" color="secondary">
          {formatDay(createdAt)}
        </Text>
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${member.displayName}`}
        variant="secondary"
        size="small"
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(member.id, { onError: showErrorToast })}
      />
    </Card>
  );
}
