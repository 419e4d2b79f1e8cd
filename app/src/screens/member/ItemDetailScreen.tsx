import type { SwipeDirection } from '@fairsies/contract';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Banner, Button, IconButton, Text } from '../../components/Common';
import {
  CardSafetyButtons,
  CardSafetySheets,
  type SafetyRequest,
} from '../../components/Deck/CardSafety';
import FairForBadge from '../../components/Item/FairForBadge';
import ItemHeading from '../../components/Item/ItemHeading';
import ItemPhoto from '../../components/Item/ItemPhoto';
import { RADII } from '../../config/theme';
import { useAccount } from '../../context/AccountContext';
import { useDeckActions } from '../../hooks/useDeck';
import type { RootScreenProps } from '../../navigation/types';
import { formatFairRange } from '../../utils/formatValue';

export default function ItemDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ItemDetail'>) {
  const { deck } = useAccount();
  const { swipeCard } = useDeckActions();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [safetyRequest, setSafetyRequest] = useState<SafetyRequest | null>(null);
  const isWant = 'want' in params;
  const card = isWant ? params.want : params.card;
  const matchId = isWant ? params.want.openMatchId : null;
  const uncroppedHeight = (width * card.photoHeight) / card.photoWidth + RADII.sheet;
  const photoHeight = Math.min(Math.max(uncroppedHeight, height * 0.36), height * 0.56);

  const handleSwipe = (direction: SwipeDirection) => {
    navigation.goBack();
    swipeCard(card, direction);
  };
  const handleRemoveWant = () => {
    navigation.goBack();
    deck.removeWant(card.id);
  };

  return (
    <View style={{ paddingBottom: insets.bottom }} className="flex-1 bg-surface">
      <ScrollView bounces={false} tabIndex={0}>
        <View style={{ height: photoHeight }}>
          <ItemPhoto item={card} variant="full" className="flex-1" />
        </View>
        <View className="-mt-5 gap-gutter rounded-t-sheet bg-surface px-gutter py-5">
          <ItemHeading item={card} />
          <FairForBadge item={card.fairFor} />
          {!card.fairFor && !matchId && (
            <Banner
              icon="swap-horizontal"
              message={`To match, list something valued ${formatFairRange(card)}`}
            />
          )}
          {!!card.description && <Text selectable>{card.description}</Text>}
          <View className="flex-row items-center gap-3 border-t border-border pt-gutter">
            <Avatar name={card.owner.displayName} url={card.owner.avatarUrl} size={44} />
            <View className="flex-1">
              <Text variant="cardTitle">{card.owner.displayName}</Text>
              <Text variant="small" color="secondary">
                About {card.distanceKm} km away
              </Text>
            </View>
          </View>
        </View>
      </ScrollView>

      <View style={{ height: insets.top }} className="absolute inset-x-0 top-0 bg-surface/60" />
      <View style={{ top: insets.top }} className="absolute left-3 mt-2">
        <IconButton
          icon="arrow-back"
          variant="overlay"
          accessibilityLabel="Back"
          onPress={navigation.goBack}
        />
      </View>
      <View style={{ top: insets.top }} className="absolute right-3 mt-2">
        <CardSafetyButtons card={card} onRequest={setSafetyRequest} />
      </View>

      <View className="flex-row gap-3 border-t border-border px-gutter py-3">
        {!isWant && (
          <>
            <Button
              label="Pass"
              icon="close"
              variant="secondary"
              onPress={() => handleSwipe('pass')}
              className="flex-1"
            />
            <Button
              label="Want"
              icon="heart"
              onPress={() => handleSwipe('want')}
              className="flex-1"
            />
          </>
        )}
        {isWant && !matchId && (
          <Button
            label="Remove want"
            icon="heart-dislike-outline"
            variant="secondary"
            onPress={handleRemoveWant}
            className="flex-1"
          />
        )}
        {matchId !== null && (
          <Button
            label="Open chat"
            icon="chatbubble-outline"
            onPress={() => navigation.navigate('Chat', { matchId })}
            className="flex-1"
          />
        )}
      </View>
      <CardSafetySheets
        request={safetyRequest}
        onChange={setSafetyRequest}
        onBlocked={navigation.goBack}
      />
    </View>
  );
}
