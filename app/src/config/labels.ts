import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Category, Condition, ItemStatus } from '@fairsies/contract';

type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_LABELS: Record<Category, string> = {
  clothes: 'Clothes',
  shoes: 'Shoes',
  bags: 'Bags',
  kids: "Kids' gear",
  toys: 'Toys',
  furniture: 'Furniture',
  homeware: 'Homeware',
  electronics: 'Electronics',
  sports: 'Sports kit',
  other: 'Other',
};

/** Filled icons. Each has an `-outline` variant. */
export const CATEGORY_ICONS = {
  clothes: 'shirt',
  shoes: 'footsteps',
  bags: 'bag-handle',
  kids: 'balloon',
  toys: 'extension-puzzle',
  furniture: 'bed',
  homeware: 'cafe',
  electronics: 'headset',
  sports: 'basketball',
  other: 'shapes',
} as const satisfies Record<Category, IconName>;

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  worn: 'Worn',
};

export const ITEM_STATUS_LABELS: Record<ItemStatus, string> = {
  active: 'Active',
  paused: 'Paused',
  matched: 'Matched',
  swapped: 'Swapped',
  hidden: 'Hidden',
  deleted: 'Deleted',
};

export const ITEM_STATUS_ICONS = {
  active: 'checkmark-circle',
  paused: 'pause',
  matched: 'heart',
  swapped: 'swap-horizontal',
  hidden: 'eye-off',
  deleted: 'trash',
} as const satisfies Record<ItemStatus, IconName>;

export function formatWantCount(wantCount: number): string {
  if (wantCount === 0) return 'No wants yet';
  return wantCount === 1 ? '1 member wants this' : `${wantCount} members want this`;
}

export const LISTING_OFFLINE_MESSAGE = "You're offline. You can draft now and post later.";
