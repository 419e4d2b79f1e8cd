import type { Match } from '@fairsies/contract';
import { Pressable, View } from 'react-native';

import { getActivityTimestamp } from '../../hooks/useMatches';
import { getMessageText } from '../../utils/chatRows';
import { formatRecentTimestamp } from '../../utils/formatTimestamp';
import { getItemTitle } from '../../utils/getItemTitle';
import { Icon, Pill, Text, type Tone } from '../Common';
import ItemPhoto from '../Item/ItemPhoto';

const MAX_BADGE_COUNT = 99;

interface MatchRowProps {
  match: Match;
  onPress: () => void;
}

function getPreview(match: Match): string {
  const { lastMessage, otherMember, status } = match;
  if (!lastMessage) return status === 'open' ? 'Say hello' : 'No messages';
  const text = getMessageText(lastMessage, match);
  return lastMessage.senderId === otherMember.id ? text : `You: ${text}`;
}

function getBadge({ unreadCount, status, isOpened }: Match): { label: string; tone: Tone } | null {
  if (unreadCount > MAX_BADGE_COUNT) return { label: `${MAX_BADGE_COUNT}+`, tone: 'accent' };
  if (unreadCount > 0) return { label: String(unreadCount), tone: 'accent' };
  if (status === 'swapped') return { label: 'Swapped', tone: 'fair' };
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  return isOpened ? null : { label: 'New', tone: 'accent' };
}

export default function MatchRow({ match, onPress }: MatchRowProps) {
  const { myItem, theirItem, otherMember, unreadCount } = match;
  const badge = getBadge(match);
  const preview = getPreview(match);
  const isUnread = unreadCount > 0;
  const accessibilityLabel = [
    `Chat with ${otherMember.displayName}`,
    `${getItemTitle(myItem)} for ${getItemTitle(theirItem)}`,
    isUnread ? `${unreadCount} unread` : badge?.label,
    preview,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="mx-gutter mt-2 flex-row items-center gap-3 rounded-card border border-border bg-surface p-3 active:opacity-70"
    >
      <View className={`h-[72px] w-[76px] ${match.status === 'cancelled' ? 'opacity-50' : ''}`}>
        <ItemPhoto item={myItem} variant="thumbnail" className="h-12 w-12 rounded-tile" />
        <View className="absolute -bottom-0.5 -right-0.5 rounded-[14px] bg-surface p-0.5">
          <ItemPhoto item={theirItem} variant="thumbnail" className="h-12 w-12 rounded-tile" />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" numberOfLines={1} className="flex-1 text-left">
            {otherMember.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? 'accentText' : 'secondary'}>
            {formatRecentTimestamp(getActivityTimestamp(match))}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="secondary" numberOfLines={1} className="max-w-[45%]">
            {getItemTitle(myItem)}
          </Text>
          <Icon name="swap-horizontal" size={14} color="accent" />
          <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
            {getItemTitle(theirItem)}
          </Text>
        </View>
        <View className="min-h-6 flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'label' : 'small'}
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            className="flex-1 text-left"
          >
            {preview}
          </Text>
          {badge && <Pill {...badge} />}
        </View>
      </View>
    </Pressable>
  );
}
