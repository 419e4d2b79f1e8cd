import type { DeckCard } from '@fairsies/contract';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { useDeckActions } from '../../hooks/useDeck';
import { describeCard } from '../../utils/describeCard';
import { Avatar, Card, Text } from '../Common';
import FairForBadge from '../Item/FairForBadge';
import ItemPhoto from '../Item/ItemPhoto';
import ItemTags from '../Item/ItemTags';
import ItemValueLabel from '../Item/ItemValueLabel';
import { CardSafetyButtons, type SafetyRequest } from './CardSafety';

const ACCESSIBILITY_ACTIONS = [
  { name: 'want', label: 'Want' },
  { name: 'pass', label: 'Pass' },
  { name: 'undo', label: 'Undo' },
];

export interface CardFaceProps {
  card: DeckCard;
  /** Only the top card takes keyboard focus. */
  isTop: boolean;
  onOpen: (card: DeckCard) => void;
  onSafetyRequest: (request: SafetyRequest) => void;
}

export default function CardFace({ card, isTop, onOpen, onSafetyRequest }: CardFaceProps) {
  const { swipeCard, undoSwipe } = useDeckActions();
  const handleAccessibilityAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (actionName === 'want' || actionName === 'pass') swipeCard(card, actionName);
    else if (actionName === 'undo') undoSwipe();
  };

  return (
    <Card className="flex-1">
      <Pressable
        role="button"
        tabIndex={isTop ? 0 : -1}
        aria-label={describeCard(card)}
        accessibilityHint="Opens the details"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(card)}
        className="flex-1"
      >
        <View className="flex-1 justify-between overflow-hidden p-3">
          <ItemPhoto item={card} variant="full" className="absolute inset-0" />
          <ItemTags item={card} tone="surface" className="mr-24" />
          <FairForBadge item={card.fairFor} />
        </View>
        <View className="flex-row items-center gap-3 px-gutter py-3">
          <View className="flex-1 gap-1">
            <Text variant="header" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {card.title}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Avatar name={card.owner.displayName} url={card.owner.avatarUrl} size={22} />
              <Text
                variant="small"
                color="secondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="shrink"
              >
                {card.owner.displayName}
              </Text>
              <Text
                variant="small"
                color="secondary"
                maxFontSizeMultiplier={1.3}
                className="shrink-0"
              >
                · {card.distanceKm} km
              </Text>
            </View>
          </View>
          <ItemValueLabel item={card} />
        </View>
      </Pressable>
      <CardSafetyButtons
        card={card}
        isDisabled={!isTop}
        onRequest={onSafetyRequest}
        className="absolute right-2 top-2"
      />
    </Card>
  );
}
