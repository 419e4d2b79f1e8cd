import type { PublicItem } from '@fairsies/contract';
import { View } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS, CONDITION_LABELS } from '../../config/labels';
import { Pill, type Tone } from '../Common';

interface ItemTagsProps {
  item: Pick<PublicItem, 'category' | 'condition'>;
  tone?: Tone;
  className?: string;
}

export default function ItemTags({ item, tone, className = '' }: ItemTagsProps) {
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      <Pill
        tone={tone}
        icon={CATEGORY_ICONS[item.category]}
        label={CATEGORY_LABELS[item.category]}
      />
      <Pill tone={tone} label={CONDITION_LABELS[item.condition]} />
    </View>
  );
}
