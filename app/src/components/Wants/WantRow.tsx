import type { Want } from '@fairsies/contract';
import { Pressable, View } from 'react-native';

import { formatFairRange, formatValue } from '../../utils/formatValue';
import { Card, IconButton, Text, type TextColor } from '../Common';
import ItemPhoto from '../Item/ItemPhoto';

interface WantRowProps {
  want: Want;
  onPress: () => void;
  onRemove: () => void;
  onOpenChat: (matchId: string) => void;
}

function getWantStatus(want: Want): { label: string; color: TextColor } {
  if (want.openMatchId)
    return { label: `Matched with ${want.owner.displayName}`, color: 'accentText' };
  if (!want.isAvailable) return { label: 'Not available right now', color: 'inactive' };
  if (want.fairFor) return { label: `Fair for your ${want.fairFor.title}`, color: 'fair' };
  return { label: `Needs an item valued ${formatFairRange(want)}`, color: 'reminder' };
}

export default function WantRow({ want, onPress, onRemove, onOpenChat }: WantRowProps) {
  const { openMatchId } = want;
  const status = getWantStatus(want);
  const summary = `Value ${formatValue(want)} · ${want.distanceKm}\u00a0km`;

  return (
    <Card className="mx-gutter mb-2.5 flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={`${want.title}, ${summary}, ${status.label}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2 active:opacity-70"
      >
        <ItemPhoto item={want} className="h-20 w-20 rounded-tile" />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={1}>
            {want.title}
          </Text>
          <Text variant="small" color="secondary">
            {summary}
          </Text>
          <Text variant="badge" color={status.color} numberOfLines={2}>
            {status.label}
          </Text>
        </View>
      </Pressable>
      {openMatchId ? (
        <IconButton
          icon="chatbubble-outline"
          color="accent"
          accessibilityLabel={`Open the chat about ${want.title}`}
          onPress={() => onOpenChat(openMatchId)}
        />
      ) : (
        <IconButton
          icon="close"
          color="inactive"
          accessibilityLabel={`Remove ${want.title}`}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
