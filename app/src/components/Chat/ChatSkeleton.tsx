import { View } from 'react-native';

import { Skeleton } from '../Common';

export default function ChatSkeleton() {
  return (
    <View className="flex-1 justify-end gap-2 p-gutter">
      <Skeleton className="h-14 w-3/5 rounded-bubble" />
      <Skeleton className="h-14 w-1/2 self-end rounded-bubble" />
      <Skeleton className="h-20 w-2/3 rounded-bubble" />
    </View>
  );
}
