import { getFairRange, getValueUnit, MAX_NEARBY_COUNT, type ItemValue } from '@fairsies/contract';
import { getLocales } from 'expo-localization';

/** The number inside a formatted amount, from its first digit to its last. */
const NUMBER_PATTERN = /\p{Nd}(?:.*\p{Nd})?/u;

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Formats the full amount that an item's `value` stands for, such as "€40" or "Rp 150.000". */
export function formatValue(
  { value, currency }: ItemValue,
  locale = getDeviceLocale(),
  currencyDisplay: 'symbol' | 'narrowSymbol' = 'symbol',
): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(value * getValueUnit(currency));
}

/** Returns the currency symbol in a result of `formatValue`. */
export function extractCurrencySymbol(formattedValue: string): string {
  return formattedValue
    .replace(NUMBER_PATTERN, '')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Formats the values that are fair for an item with one currency symbol, such as "€40–160". */
export function formatFairRange(
  { value, currency }: ItemValue,
  locale = getDeviceLocale(),
): string {
  const { min, max } = getFairRange(value);
  const minNumber = formatValue({ value: min, currency }, locale).match(NUMBER_PATTERN)?.[0];
  return formatValue({ value: max, currency }, locale).replace(NUMBER_PATTERN, `${minNumber}–$&`);
}

export function formatNearbyCount(itemCount: number): string {
  return itemCount >= MAX_NEARBY_COUNT ? `${MAX_NEARBY_COUNT}+` : String(itemCount);
}
