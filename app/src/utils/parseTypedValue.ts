import { MAX_ITEM_VALUE, MIN_ITEM_VALUE, normalizeDigits, valueSchema } from '@fairsies/contract';
import { getLocales, type Locale } from 'expo-localization';

import { extractCurrencySymbol, formatValue } from './formatValue';

export type TypedValue = { value: number; error?: never } | { value?: never; error: string };

/** Plain digits, or groups of three (two in India) with one separator; then a fraction. */
const NUMBER_PATTERN = /^(-?[1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3}|-?\d*)(?:([.,])(\d*|-))?$/;
const CURRENCY_SIGN_PATTERN = /^[a-z]{0,3}\p{Sc}|\p{Sc}$/u;

function normalizeText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[’٬]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[–−]/g, '-')
    .trim();
}

/** Removes only known symbols, because other letters can be a multiplier, as in "5k". */
function removeCurrency(text: string, currency: string, languageTag: string): string {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((display) =>
    extractCurrencySymbol(formatValue({ value: 1, currency }, languageTag, display)),
  );
  const symbol = [currency, ...symbols]
    .map(normalizeText)
    .find((candidate) => text.startsWith(candidate) || text.endsWith(candidate));
  return text.replace(symbol ?? CURRENCY_SIGN_PATTERN, '').trim();
}

/** Reads an item's value as typed or pasted in `locale`. `error` is member-facing. */
export function parseTypedValue(
  text: string,
  currency: string,
  locale: Pick<Locale, 'languageTag' | 'decimalSeparator'> = getLocales()[0],
): TypedValue {
  const numberText = removeCurrency(normalizeText(text), currency, locale.languageTag);
  if (!numberText) return { error: 'Enter a value' };
  const match = NUMBER_PATTERN.exec(numberText);
  if (!match) return { error: 'Use digits only, like 40' };

  const [, integerText = '', groupSeparator, fractionSeparator, fractionText = ''] = match;
  const groups = groupSeparator ? integerText.split(groupSeparator) : [integerText];
  // Where the point is the decimal separator, "1.500" and "1.000" are not read as thousands.
  const isDecimalGroup =
    groups.length === 2 &&
    !fractionSeparator &&
    groupSeparator === normalizeText(locale.decimalSeparator ?? '.');
  if (isDecimalGroup || !/^(0{0,2}|-)$/.test(fractionText)) return { error: 'Use a whole number' };
  if (groupSeparator && groupSeparator === fractionSeparator) {
    return { error: 'Use digits only, like 40' };
  }

  const { data: value } = valueSchema.safeParse(Number(groups.join('')));
  if (value !== undefined) return { value };
  const [min, max] = [MIN_ITEM_VALUE, MAX_ITEM_VALUE].map((limit) =>
    formatValue({ value: limit, currency }, locale.languageTag),
  );
  return { error: `Use a value from ${min} to ${max}` };
}
