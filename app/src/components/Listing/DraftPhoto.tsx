import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import type { ListingDraft } from '../../utils/listingDraft';
import { Icon } from '../Common';

interface DraftPhotoProps {
  draft: ListingDraft;
  className: string;
  children?: ReactNode;
}

/** The whole local photo over a blurred copy. Falls back to the upload if it cannot be decoded. */
export default function DraftPhoto({ draft, className, children }: DraftPhotoProps) {
  const localUri = useAccount().listing.getPhotoUri(draft);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = failedUri === localUri ? draft.upload?.photoUrl : localUri;

  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-card bg-border ${className}`}
    >
      {uri ? (
        <>
          <Image source={uri} accessibilityLabel="" blurRadius={30} style={styles.backdrop} />
          <Image
            source={uri}
            accessibilityLabel="Your photo"
            contentFit="contain"
            onError={() => setFailedUri(localUri)}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <Icon name="image-outline" size={40} color="inactive" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '200%', height: '200%', opacity: 0.7 },
});
