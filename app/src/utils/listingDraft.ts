import {
  adjustValueForCondition,
  type Suggestion,
  type SuggestionOption,
  type Upload,
} from '@fairsies/contract';

import { EMPTY_ITEM_FIELDS, type ItemFormFields } from './itemForm';

export interface ListingDraft {
  /** Makes Post idempotent. */
  clientId: string;
  /** A reference of `DraftPhotoStorage`. */
  photoReference: string;
  upload: Upload | null;
  /** `unreadable` is Review without a suggestion, after a failure or the timeout. */
  stage: 'reading' | 'review' | 'unreadable';
  /** The suggestion, followed by its alternatives. */
  options: SuggestionOption[];
  selectedOptionIndex: number;
  /** What the member entered. It is kept apart from the suggestion and always overrides it. */
  edits: Partial<ItemFormFields>;
}

export function getDraftFields({
  options,
  selectedOptionIndex,
  edits,
}: ListingDraft): ItemFormFields {
  const option = options[selectedOptionIndex];
  const { condition = EMPTY_ITEM_FIELDS.condition } = edits;
  const suggestedFields = option && {
    title: option.title,
    category: option.category,
    value: String(adjustValueForCondition(option.value, condition)),
  };
  return { ...EMPTY_ITEM_FIELDS, ...suggestedFields, ...edits };
}

/** Returns the selected option, unless the member has moved the item to another category. */
export function getApplicableOption(draft: ListingDraft): SuggestionOption | undefined {
  const option = draft.options[draft.selectedOptionIndex];
  return option?.category === getDraftFields(draft).category ? option : undefined;
}

export function listSuggestionOptions({ alternatives, ...option }: Suggestion): SuggestionOption[] {
  return [option, ...alternatives];
}
