import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../context/AccountContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDeckState } from '../../hooks/useDeck';
import { useMatchMoment } from '../../hooks/useMatchAnnouncements';
import MatchMoment from './MatchMoment';

const SHEET_DISMISSAL_MS = 400;

/** Shows each new match in turn, once no card is being dragged and no sheet is open. */
export default function MatchMomentHost({ isSheetVisible }: { isSheetVisible: boolean }) {
  const { matchAnnouncer } = useAccount();
  const navigation = useNavigation();
  const isDragging = useDeckState((state) => state.draggedCardId !== null);
  // iOS cannot present a modal until the previous one has been dismissed.
  const wasSheetVisible = useDebouncedValue(isSheetVisible, SHEET_DISMISSAL_MS);
  const match = useMatchMoment(isDragging || isSheetVisible || wasSheetVisible);
  if (!match) return null;

  const handleDismiss = () => matchAnnouncer.removeMatch(match.id);
  const handleSayHello = () => {
    handleDismiss();
    navigation.navigate('Chat', { matchId: match.id });
  };
  return <MatchMoment match={match} onSayHello={handleSayHello} onDismiss={handleDismiss} />;
}
