import { ScrollView, View } from 'react-native';

import { getDraftFields, type ListingDraft } from '../../utils/listingDraft';
import { Chip, Text } from '../Common';

interface AlternativeChipsProps {
  draft: ListingDraft;
  onSelect: (optionIndex: number) => void;
}

/** Offers each suggestion whose title is not the one in the form. */
export default function AlternativeChips({ draft, onSelect }: AlternativeChipsProps) {
  const { title } = getDraftFields(draft);
  if (draft.options.every((option) => option.title === title)) return null;

  return (
    <View role="group" aria-label="Other suggestions" className="-mx-gutter -mb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-gutter"
      >
        <Text variant="small" color="secondary">
          Or is it
        </Text>
        {draft.options.map(
          (option, index) =>
            option.title !== title && (
              <Chip key={index} label={option.title} onPress={() => onSelect(index)} />
            ),
        )}
      </ScrollView>
    </View>
  );
}
