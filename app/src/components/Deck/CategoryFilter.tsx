import { CATEGORIES, type Category } from '@fairsies/contract';
import { ScrollView, View } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../config/labels';
import { Chip } from '../Common';

interface CategoryFilterProps {
  selectedCategory: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export default function CategoryFilter({ selectedCategory, onChange }: CategoryFilterProps) {
  return (
    <View role="radiogroup" aria-label="Filter by category">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      >
        {[undefined, ...CATEGORIES].map((category) => {
          const isSelected = category === selectedCategory;
          const icon = category ? CATEGORY_ICONS[category] : 'apps';
          return (
            <Chip
              key={category ?? 'all'}
              label={category ? CATEGORY_LABELS[category] : 'All'}
              icon={isSelected ? icon : `${icon}-outline`}
              isSelected={isSelected}
              onPress={() => onChange(category)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
