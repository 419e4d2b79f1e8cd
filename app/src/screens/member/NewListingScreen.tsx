import PhotoStep from '../../components/Listing/PhotoStep';
import ReadingStep from '../../components/Listing/ReadingStep';
import ReviewStep from '../../components/Listing/ReviewStep';
import { useMember } from '../../context/AccountContext';
import { useListingState } from '../../hooks/useListing';
import type { TabScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';

export default function NewListingScreen({ navigation }: TabScreenProps<'NewListing'>) {
  const { currency } = useMember();
  const { draft, uploadProgress, photoProblem } = useListingState();

  const handlePosted = (postedItemId: string) => {
    if (navigation.isFocused()) navigation.navigate('MyItems', { postedItemId });
    else showToast({ type: 'success', title: 'Your item is posted' });
  };

  if (!draft || !currency) return <PhotoStep problem={photoProblem} />;
  if (draft.stage === 'reading')
    return <ReadingStep draft={draft} uploadProgress={uploadProgress} />;
  return (
    <ReviewStep draft={draft} currency={currency} problem={photoProblem} onPosted={handlePosted} />
  );
}
