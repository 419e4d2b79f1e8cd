import { getValueUnit, roundValue } from '@fairsies/contract';

import exchangeRates from '../../../data/exchange-rates.json' with { type: 'json' };
import type { PostedValue } from './suggestionRepository';

const UNITS_PER_USD: Record<string, number> = exchangeRates.unitsPerUsd;
const MIN_MEMBER_COUNT = 10;
/** The taxonomy's value weighs as much as this many members. */
const TAXONOMY_WEIGHT = 10;

function convertUsdToValue(valueUsd: number, currency: string): number {
  const unitsPerUsd = UNITS_PER_USD[currency];
  if (!unitsPerUsd) throw new RangeError(`exchange-rates.json has no rate for ${currency}`);
  return (valueUsd * unitsPerUsd) / getValueUnit(currency);
}

/** Returns the value to suggest, in the value unit of `currency`. */
export function estimateValue(
  { valueUsd, valueFactor = 1 }: { valueUsd: number; valueFactor?: number },
  currency: string,
  postedValue?: PostedValue,
): number {
  const taxonomyValue = convertUsdToValue(valueUsd, currency);
  if (!postedValue || postedValue.memberCount < MIN_MEMBER_COUNT) return roundValue(taxonomyValue);
  const memberShare = postedValue.memberCount / (postedValue.memberCount + TAXONOMY_WEIGHT);
  const memberValue = postedValue.medianValue * valueFactor;
  return roundValue(memberValue ** memberShare * taxonomyValue ** (1 - memberShare));
}
