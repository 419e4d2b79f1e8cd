import type { PublicItem } from '@fairsies/contract';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { CATEGORY_LABELS, CONDITION_LABELS } from '../../config/labels';
import { formatValue } from '../../utils/formatValue';
import { getItemTitle } from '../../utils/getItemTitle';
import { Pill, Sheet, Text } from '../Common';
import ItemPhoto from './ItemPhoto';

interface ItemPreviewProps {
  /** Null for an item that is deleted or hidden. */
  item: PublicItem | null;
  caption: string;
}

/** A thumbnail with the item's title and value. It opens a sheet with the photo and details. */
export default function ItemPreview({ item, caption }: ItemPreviewProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${caption}: ${getItemTitle(item)}`}
        disabled={!item}
        onPress={() => setIsSheetVisible(true)}
        className="flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <ItemPhoto
          item={item}
          variant="thumbnail"
          className="h-12 w-10 rounded-control min-[360px]:w-12"
        />
        <View className="flex-1">
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-left">
            {getItemTitle(item)}
          </Text>
          {item && (
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
              Value {formatValue(item)}
            </Text>
          )}
        </View>
      </Pressable>
      {item && (
        <Sheet
          isVisible={isSheetVisible}
          title={item.title}
          onClose={() => setIsSheetVisible(false)}
        >
          <View style={{ aspectRatio: Math.max(item.photoWidth / item.photoHeight, 3 / 4) }}>
            <ItemPhoto item={item} variant="full" className="flex-1 rounded-card" />
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Pill label={`Value ${formatValue(item)}`} tone="fair" />
            <Pill label={CATEGORY_LABELS[item.category]} />
            <Pill label={CONDITION_LABELS[item.condition]} />
          </View>
          {!!item.description && <Text color="secondary">{item.description}</Text>}
        </Sheet>
      )}
    </>
  );
}
