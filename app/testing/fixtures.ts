import type { DeckCard } from '@fairsies/contract';

import { createAccountStorage, type AccountStorage } from '../src/services/accountStorage';

export function createTestStorage(memberId = 'ana'): AccountStorage {
  return createAccountStorage(memberId, (error) => {
    throw error;
  });
}

export function createTestCard(id: string, fields: Partial<DeckCard> = {}): DeckCard {
  return {
    id,
    title: `Item ${id}`,
    category: 'clothes',
    condition: 'good',
    description: null,
    value: 40,
    currency: 'EUR',
    photoUrl: `http://localhost/media/${id}`,
    thumbUrl: `http://localhost/media/${id}-thumbnail`,
    thumbHash: '',
    photoWidth: 960,
    photoHeight: 1280,
    createdAt: '2026-01-01T00:00:00.000Z',
    distanceKm: 1,
    owner: { id: 'ben', displayName: 'Ben', avatarUrl: null },
    fairFor: null,
    ...fields,
  };
}
