import { View } from 'react-native';

import Skeleton from './Skeleton';

const ROW_COUNT = 6;

export default function ListSkeleton() {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <View key={index} className="flex-row items-center gap-3 px-gutter py-3">
      <Skeleton className="h-14 w-14 rounded-tile" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-4/5 rounded-full" />
      </View>
    </View>
  ));
}
