import type { DeckCard } from '@fairsies/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Chip, IconButton, ScreenLayout } from '../../components/Common';
import { CardSafetySheets, type SafetyRequest } from '../../components/Deck/CardSafety';
import CardStack from '../../components/Deck/CardStack';
import CategoryFilter from '../../components/Deck/CategoryFilter';
import DeckButtons from '../../components/Deck/DeckButtons';
import DeckPlaceholder from '../../components/Deck/DeckPlaceholder';
import MatchMomentHost from '../../components/Deck/MatchMomentHost';
import RadiusSheet from '../../components/Deck/RadiusSheet';
import { useAccount } from '../../context/AccountContext';
import { useDeckRadius, useDeckState } from '../../hooks/useDeck';
import { useStartListing } from '../../hooks/useListing';
import { useMyItems } from '../../hooks/useMyItems';
import type { TabScreenProps } from '../../navigation/types';

export default function DeckScreen({ navigation }: TabScreenProps<'Deck'>) {
  const { deck } = useAccount();
  const hasCards = useDeckState((state) => state.cards.length > 0);
  const selectedCategory = useDeckState((state) => state.filter.category);
  const radiusKm = useDeckRadius();
  const needsItem = useMyItems().data?.every((item) => item.status !== 'active');
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  const startListing = useStartListing();
  const [isRadiusSheetVisible, setIsRadiusSheetVisible] = useState(false);
  const [safetyRequest, setSafetyRequest] = useState<SafetyRequest | null>(null);
  useFocusEffect(deck.revalidate);

  const openWants = () => navigation.navigate('Wants');
  const handleOpen = (card: DeckCard) => navigation.navigate('ItemDetail', { card });

  return (
    <ScreenLayout
      title="Deck"
      offlineMessage="You're offline. Your swipes are saved."
      headerRight={
        <View className="flex-row gap-2">
          <Chip
            label={`${radiusKm} km`}
            accessibilityLabel={`Radius: ${radiusKm} km`}
            icon="location-outline"
            trailingIcon="chevron-down"
            onPress={() => setIsRadiusSheetVisible(true)}
          />
          {hasLargeText ? (
            <IconButton icon="heart-outline" accessibilityLabel="Wants" onPress={openWants} />
          ) : (
            <Chip label="Wants" icon="heart-outline" onPress={openWants} />
          )}
        </View>
      }
    >
      <CategoryFilter
        selectedCategory={selectedCategory}
        onChange={(category) => deck.setFilter({ category })}
      />
      {needsItem && (
        <Banner
          tone="reminder"
          icon="camera-outline"
          message="List an item to start matching"
          action={{ label: 'List', onPress: startListing }}
          className="mx-gutter mt-1"
        />
      )}
      <View className="z-10 mx-gutter mt-2 flex-1">
        {!hasCards && <DeckPlaceholder />}
        <CardStack onOpen={handleOpen} onSafetyRequest={setSafetyRequest} />
      </View>
      <DeckButtons onOpen={handleOpen} />

      <RadiusSheet
        isVisible={isRadiusSheetVisible}
        selectedRadiusKm={radiusKm}
        onSelect={(radius) => deck.setFilter({ radius })}
        onClose={() => setIsRadiusSheetVisible(false)}
      />
      <CardSafetySheets request={safetyRequest} onChange={setSafetyRequest} />
      <MatchMomentHost isSheetVisible={isRadiusSheetVisible || !!safetyRequest?.sheet} />
    </ScreenLayout>
  );
}
