import { ConnectionError } from '@fairsies/contract';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { LISTING_OFFLINE_MESSAGE } from '../../config/labels';
import { useAccount } from '../../context/AccountContext';
import { usePostDraft } from '../../hooks/useListing';
import type { PhotoProblem } from '../../services/photoPicker';
import { getApplicableOption, getDraftFields, type ListingDraft } from '../../utils/listingDraft';
import { Banner, Button, ConfirmSheet, ErrorBanner, IconButton, ScreenLayout } from '../Common';
import AlternativeChips from './AlternativeChips';
import DraftPhoto from './DraftPhoto';
import ItemForm, { type ItemFormHandle } from './ItemForm';
import PhotoProblemBanner from './PhotoProblemBanner';

interface ReviewStepProps {
  draft: ListingDraft;
  currency: string;
  problem: PhotoProblem | null;
  onPosted: (itemId: string) => void;
}

export default function ReviewStep({ draft, currency, problem, onPosted }: ReviewStepProps) {
  const { listing } = useAccount();
  const postMutation = usePostDraft(onPosted);
  const formRef = useRef<ItemFormHandle>(null);
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);
  const isPosting = postMutation.isPending;

  const handlePost = () => {
    const values = formRef.current?.submit();
    if (values) postMutation.mutate(values);
  };

  return (
    <ScreenLayout
      title="Review"
      offlineMessage={LISTING_OFFLINE_MESSAGE}
      isScrollable
      headerRight={
        <Button
          label="Discard"
          variant="plain"
          size="small"
          isDisabled={isPosting}
          onPress={() => setIsDiscardSheetVisible(true)}
          className="-mr-3"
        />
      }
      footer={
        <>
          {postMutation.error instanceof ConnectionError ? (
            <Banner
              tone="error"
              icon="cloud-offline-outline"
              message="Posting needs a connection. Your draft is saved."
            />
          ) : (
            <ErrorBanner error={postMutation.error} />
          )}
          <Button label="Post" isLoading={isPosting} onPress={handlePost} />
        </>
      }
    >
      <PhotoProblemBanner problem={problem} />
      {draft.stage === 'unreadable' && (
        <Banner tone="reminder" message="Couldn't read the photo — fill in the details." />
      )}
      <DraftPhoto draft={draft} className="aspect-[16/9]">
        <View className="absolute bottom-2 right-2 flex-row gap-1.5">
          <IconButton
            icon="images-outline"
            variant="overlay"
            accessibilityLabel="Choose another photo"
            isDisabled={isPosting}
            onPress={() => listing.addPhoto('library')}
          />
          <IconButton
            icon="camera-outline"
            variant="overlay"
            accessibilityLabel="Retake the photo"
            isDisabled={isPosting}
            onPress={() => listing.addPhoto('camera')}
          />
        </View>
      </DraftPhoto>
      <ItemForm
        ref={formRef}
        fields={getDraftFields(draft)}
        currency={currency}
        suggestedValue={getApplicableOption(draft)?.value}
        titleAccessory={<AlternativeChips draft={draft} onSelect={listing.selectOption} />}
        onChange={listing.editFields}
      />
      <ConfirmSheet
        isVisible={isDiscardSheetVisible}
        title="Discard this listing?"
        message="The photo and the details will be removed."
        confirmLabel="Discard listing"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={listing.discardDraft}
        onClose={() => setIsDiscardSheetVisible(false)}
      />
    </ScreenLayout>
  );
}
