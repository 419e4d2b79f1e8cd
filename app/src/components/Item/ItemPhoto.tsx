import type { PublicItem } from '@fairsies/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useConnectionEvent } from '../../hooks/useConnection';
import { Icon, Text } from '../Common';

/** A full photo that would keep less than this share when cropped is shown whole instead. */
const MIN_VISIBLE_SHARE = 0.66;

type PhotoFields = Pick<PublicItem, 'thumbUrl'> &
  Partial<Pick<PublicItem, 'photoUrl' | 'thumbHash' | 'photoWidth' | 'photoHeight'>>;

interface ItemPhotoProps {
  /** Null for a deleted or hidden item. */
  item: PhotoFields | null;
  variant?: 'thumbnail' | 'full';
  /** Gives the size and radius. */
  className?: string;
}

function getContentFit({ photoWidth = 1, photoHeight = 1 }: PhotoFields, frameRatio: number) {
  const relativeRatio = photoWidth / photoHeight / frameRatio;
  return Math.min(relativeRatio, 1 / relativeRatio) < MIN_VISIBLE_SHARE ? 'contain' : 'cover';
}

/** Layers an item's ThumbHash, thumbnail and full photo, so that the best loaded one shows. */
export default function ItemPhoto({ item, variant = 'thumbnail', className = '' }: ItemPhotoProps) {
  const [frameRatio, setFrameRatio] = useState<number | null>(null);
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  useConnectionEvent('connected', () => failedUrls.length > 0 && setFailedUrls([]));

  const isFull = variant === 'full';
  const urls = [item?.thumbUrl, isFull && item?.photoUrl].filter(
    (url): url is string => !!url && !failedUrls.includes(url),
  );
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setFrameRatio(layout.width / layout.height);
  };

  return (
    <View
      aria-hidden
      onLayout={isFull ? handleLayout : undefined}
      className={`pointer-events-none items-center justify-center overflow-hidden bg-muted ${className}`}
    >
      {item && urls.length > 0 ? (
        <>
          {!!item.thumbHash && (
            <Image
              accessibilityLabel=""
              placeholder={{ thumbhash: item.thumbHash }}
              placeholderContentFit="cover"
              recyclingKey={item.thumbHash}
              style={StyleSheet.absoluteFill}
            />
          )}
          {urls.map((url) => (
            <Image
              key={url}
              accessibilityLabel=""
              source={url}
              contentFit={frameRatio ? getContentFit(item, frameRatio) : 'cover'}
              loading="eager"
              onError={() => setFailedUrls((previousUrls) => [...previousUrls, url])}
              style={[StyleSheet.absoluteFill, isFull && !frameRatio && { opacity: 0 }]}
            />
          ))}
        </>
      ) : (
        <>
          <Icon name="image-outline" size={isFull ? 40 : 18} color="inactive" />
          {isFull && (
            <Text variant="small" color="secondary">
              Photo unavailable
            </Text>
          )}
        </>
      )}
    </View>
  );
}
