import type { DeckCard } from '@fairsies/contract';
import { View } from 'react-native';

import { IconButton } from '../Common';
import BlockSheet from '../Safety/BlockSheet';
import ReportSheet from '../Safety/ReportSheet';

/** `sheet` becomes null on closing, and `card` stays for the closing animation. */
export interface SafetyRequest {
  card: DeckCard;
  sheet: 'block' | 'report' | null;
}

interface CardSafetyButtonsProps {
  card: DeckCard;
  onRequest: (request: SafetyRequest) => void;
  isDisabled?: boolean;
  className?: string;
}

export function CardSafetyButtons({
  card,
  onRequest,
  isDisabled,
  className = '',
}: CardSafetyButtonsProps) {
  return (
    <View className={`flex-row gap-1.5 ${className}`}>
      <IconButton
        icon="flag-outline"
        variant="overlay"
        isDisabled={isDisabled}
        accessibilityLabel="Report"
        onPress={() => onRequest({ card, sheet: 'report' })}
      />
      <IconButton
        icon="ban-outline"
        variant="overlay"
        isDisabled={isDisabled}
        accessibilityLabel="Block"
        onPress={() => onRequest({ card, sheet: 'block' })}
      />
    </View>
  );
}

interface CardSafetySheetsProps {
  request: SafetyRequest | null;
  onChange: (request: SafetyRequest) => void;
  onBlocked?: () => void;
}

export function CardSafetySheets({ request, onChange, onBlocked }: CardSafetySheetsProps) {
  if (!request) return null;
  const { card, sheet } = request;
  const handleClose = () => onChange({ card, sheet: null });

  return (
    <>
      <BlockSheet
        isVisible={sheet === 'block'}
        member={card.owner}
        onClose={handleClose}
        onBlocked={onBlocked}
      />
      <ReportSheet
        key={card.id}
        isVisible={sheet === 'report'}
        member={card.owner}
        item={card}
        onClose={handleClose}
      />
    </>
  );
}
