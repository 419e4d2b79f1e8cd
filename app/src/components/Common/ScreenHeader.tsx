import type { ReactNode } from 'react';
import { View } from 'react-native';

import IconButton from './IconButton';
import Text from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button and a compact title. Without it the title is large. */
  onBack?: () => void;
  headerRight?: ReactNode;
}

export default function ScreenHeader({ title, onBack, headerRight }: ScreenHeaderProps) {
  return (
    <View
      className={`min-h-14 flex-row items-center gap-1 ${onBack ? 'px-1.5' : 'px-gutter pb-1 pt-3'}`}
    >
      {onBack && <IconButton icon="arrow-back" accessibilityLabel="Back" onPress={onBack} />}
      <View className="flex-1">
        {!!title && (
          <Text
            variant={onBack ? 'header' : 'title'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            className="text-left"
          >
            {title}
          </Text>
        )}
      </View>
      {headerRight}
    </View>
  );
}
