import { ActivityIndicator, View } from 'react-native';

import { LISTING_OFFLINE_MESSAGE } from '../../config/labels';
import { useAccount } from '../../context/AccountContext';
import { useThemeColors } from '../../hooks/useThemeColors';
import type { ListingDraft } from '../../utils/listingDraft';
import { Button, Card, ScreenLayout, Text } from '../Common';
import DraftPhoto from './DraftPhoto';

interface ReadingStepProps {
  draft: ListingDraft;
  uploadProgress: number;
}

export default function ReadingStep({ draft, uploadProgress }: ReadingStepProps) {
  const { listing } = useAccount();
  const colors = useThemeColors();
  const percent = draft.upload ? 100 : Math.round(uploadProgress * 100);

  return (
    <ScreenLayout title="New listing" offlineMessage={LISTING_OFFLINE_MESSAGE} isScrollable>
      <DraftPhoto draft={draft} className="min-h-40 grow" />
      <Card className="gap-3 p-gutter">
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <View className="flex-1">
            <Text variant="cardTitle" role="status" aria-live="polite">
              Reading your item…
            </Text>
            <Text variant="small" color="secondary">
              {percent < 100 ? `Uploading the photo · ${percent}%` : 'Working out what it is'}
            </Text>
          </View>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label="Photo upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-border"
        >
          <View style={{ width: `${percent}%` }} className="h-full rounded-full bg-accent" />
        </View>
      </Card>
      <Button label="Fill it in myself" variant="secondary" onPress={listing.skipReading} />
    </ScreenLayout>
  );
}
