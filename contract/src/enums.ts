export const CATEGORIES = [
  'clothes',
  'shoes',
  'bags',
  'kids',
  'toys',
  'furniture',
  'homeware',
  'electronics',
  'sports',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITIONS = ['new', 'like_new', 'good', 'worn'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const ITEM_STATUSES = [
  'active',
  'paused',
  'matched',
  'swapped',
  'hidden',
  'deleted',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const MEMBER_STATUSES = ['active', 'suspended', 'deleted'] as const;

export const SWIPE_DIRECTIONS = ['want', 'pass'] as const;
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];

export const MATCH_STATUSES = ['open', 'swapped', 'cancelled'] as const;

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'prohibited_item',
  'no_show',
  'asking_for_money',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'dismissed', 'actioned'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];
