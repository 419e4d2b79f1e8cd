import { View } from 'react-native';

import type { ChatRow } from '../../utils/chatRows';
import { formatTime } from '../../utils/formatTimestamp';
import { Banner, Pill, Text } from '../Common';

const STATUS_LABELS: Partial<Record<ChatRow['status'], string>> = {
  sending: 'Sending',
  refused: 'Not sent',
};

interface MessageRowProps {
  row: ChatRow;
  onDiscard: (clientId: string) => void;
}

export default function MessageRow({ row, onDiscard }: MessageRowProps) {
  const isAccented = row.isMine && row.status !== 'refused';
  const secondaryColor = isAccented ? 'white' : 'secondary';
  const textColor = isAccented || row.status === 'removed' ? secondaryColor : 'primary';

  return (
    <View className="gap-2 px-gutter pb-1.5">
      {!!row.dayLabel && (
        <Pill label={row.dayLabel} tone="surface" className="mb-1 mt-3 self-center" />
      )}
      <View
        testID="message"
        className={`max-w-[75%] rounded-bubble border px-3 py-2 ${row.isMine ? 'self-end rounded-br-md' : 'self-start rounded-bl-md'} ${isAccented ? 'border-accent-strong bg-accent-strong' : 'border-border bg-surface'}`}
      >
        <Text selectable color={textColor} className={row.status === 'removed' ? 'italic' : ''}>
          {row.text}
        </Text>
        <Text variant="caption" color={secondaryColor} className="mt-0.5 self-end">
          {STATUS_LABELS[row.status] ?? formatTime(row.timestamp)}
        </Text>
      </View>
      {!!row.refusalReason && (
        <Banner
          tone="error"
          message={row.refusalReason}
          action={{ label: 'Remove', onPress: () => onDiscard(row.clientId) }}
        />
      )}
      {row.hasMoneyReminder && (
        <Banner
          tone="reminder"
          icon="hand-left-outline"
          message="Fairsies is for swaps only. Never send or ask for money, and report anyone who insists."
          className="mb-0.5"
        />
      )}
    </View>
  );
}
