import { CATEGORIES, type Category, type ValueRange } from '@fairsies/contract';

// `deck_cells` stores these masks: changing a bit's meaning requires a migration that rebuilds it.
// At 1.5 bands per doubling, the values up to 1,000,000 take 30 bits.
const BANDS_PER_DOUBLING = 1.5;

export const FULL_MASK = -1;

function getBandIndex(value: number): number {
  return Math.floor(Math.log2(value) * BANDS_PER_DOUBLING);
}

export function getCategoryMask(categories: readonly Category[]): number {
  return categories.reduce((mask, category) => mask | (1 << CATEGORIES.indexOf(category)), 0);
}

/** Returns a mask with one bit for each value band that overlaps one of `ranges`. */
export function getValueMask(ranges: readonly ValueRange[]): number {
  return ranges.reduce(
    (mask, { min, max }) => mask | ((2 << getBandIndex(max)) - (1 << getBandIndex(min))),
    0,
  );
}
