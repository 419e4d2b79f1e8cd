import type { ItemSuggester } from '@fairsies/server/modules/suggestions/itemSuggester';

/** Reads every photo as the same jacket. */
export const fixedSuggester: ItemSuggester = {
  recognizeItem: async () => ({
    typeId: 'denim_jacket',
    title: 'Denim jacket',
    category: 'clothes',
    valueUsd: 40,
    alternatives: [
      { typeId: 'winter_coat', title: 'Winter coat', category: 'clothes', valueUsd: 60 },
      { typeId: 'backpack', title: 'Backpack', category: 'bags', valueUsd: 25 },
    ],
  }),
};

export const failingSuggester: ItemSuggester = {
  recognizeItem: () => Promise.reject(new Error('failingSuggester rejects every photo')),
};
