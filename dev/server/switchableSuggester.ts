import type { ItemSuggester } from '@fairsies/server/modules/suggestions/itemSuggester';

export interface SwitchableSuggester extends ItemSuggester {
  setSuggester(suggester: ItemSuggester): void;
}

export function createSwitchableSuggester(initialSuggester: ItemSuggester): SwitchableSuggester {
  let currentSuggester = initialSuggester;
  return {
    recognizeItem: (...parameters) => currentSuggester.recognizeItem(...parameters),
    setSuggester(suggester) {
      currentSuggester = suggester;
    },
  };
}
