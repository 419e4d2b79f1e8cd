import type { ItemStatus } from '@fairsies/contract';

/** Statuses of an item that is on the deck or that its owner can return to it. */
export const LISTED_STATUSES: readonly ItemStatus[] = ['active', 'paused', 'matched'];
