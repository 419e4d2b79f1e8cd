import type { Match, PublicItem } from '@fairsies/contract';
import { useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatValue } from '../../utils/formatValue';
import { Button, Icon, Text } from '../Common';
import ItemPhoto from '../Item/ItemPhoto';

const TITLE = "It's a match!";

/** `side` is -1 for the left card and 1 for the right one. */
function MatchedItem({ item, side }: { item: PublicItem | null; side: number }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, { duration: 500, dampingRatio: 0.6 })), [progress]);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * 160 * (1 - progress.get()) },
      { rotate: `${side * (24 - 19 * progress.get())}deg` },
    ],
  }));

  return (
    <Animated.View style={[{ flex: 1 }, style]}>
      <View className="rounded-card bg-surface p-1.5 shadow-lg">
        <ItemPhoto item={item} className="aspect-[4/5] rounded-tile" />
        <View className="items-center px-1 pb-1 pt-2">
          <Text variant="label" numberOfLines={1}>
            {item?.title}
          </Text>
          <Text variant="caption" color="secondary" className="text-center">
            {item && `Value ${formatValue(item)}`}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

interface MatchMomentProps {
  match: Match;
  onSayHello: () => void;
  onDismiss: () => void;
}

export default function MatchMoment({ match, onSayHello, onDismiss }: MatchMomentProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={onDismiss}
    >
      <View
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        className="flex-1 overflow-hidden bg-accent-strong"
      >
        <View className="absolute inset-0 items-center justify-center">
          <View className="h-[640px] w-[640px] items-center justify-center rounded-full bg-black/5">
            <View className="h-[440px] w-[440px] rounded-full bg-black/5" />
          </View>
        </View>
        <ScrollView contentContainerClassName="w-full max-w-md grow self-center px-6 pb-4 pt-6">
          <View className="grow justify-center gap-8 pb-6">
            <View className="gap-2">
              <Text
                variant="display"
                color="white"
                role="heading"
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {TITLE}
              </Text>
              <Text color="white" className="text-center">
                You and {match.otherMember.displayName} want each other’s items, and the swap is
                fair.
              </Text>
            </View>
            <View key={match.id} className="flex-row items-center justify-center gap-3 px-1">
              <MatchedItem item={match.myItem} side={-1} />
              <MatchedItem item={match.theirItem} side={1} />
              <View className="absolute h-14 w-14 items-center justify-center rounded-full border-4 border-surface bg-fair">
                <Icon name="swap-horizontal" size={26} color="surface" />
              </View>
            </View>
          </View>
          <Button label="Say hello" variant="secondary" icon="chatbubble" onPress={onSayHello} />
          <Pressable
            role="button"
            aria-label="Keep swiping"
            onPress={onDismiss}
            className="mt-1 min-h-control items-center justify-center active:opacity-70"
          >
            <Text variant="cardTitle" color="white">
              Keep swiping
            </Text>
          </Pressable>
        </ScrollView>
      </View>
    </Modal>
  );
}
