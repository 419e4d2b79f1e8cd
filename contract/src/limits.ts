export const MIN_ITEM_VALUE = 1;
export const MAX_ITEM_VALUE = 1_000_000;

export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 200;
export const DEFAULT_RADIUS_KM = 25;
export const RADIUS_STEPS_KM = [5, 10, 25, 50, 100, 200] as const;

/** Inclusive text lengths, in code points after trimming. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  city: { min: 1, max: 200 },
  title: { min: 3, max: 60 },
  description: { min: 0, max: 500 },
  messageBody: { min: 1, max: 1000 },
  reportNote: { min: 0, max: 500 },
} as const;

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Longest edge of a stored photo. The app resizes to it before the upload. */
export const PHOTO_EDGE_PIXELS = 1280;

export const MAX_SWIPE_BATCH_SIZE = 100;
export const MAX_LISTED_ITEM_COUNT = 200;
/** Counts of nearby items stop at this value; the app shows it as "100+". */
export const MAX_NEARBY_COUNT = 100;
export const DECK_PAGE_SIZE = 20;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SUGGESTION_TIMEOUT_MS = 15_000;
export const UNUSED_UPLOAD_LIFETIME_HOURS = 24;
