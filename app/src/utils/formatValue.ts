import { getValueUnit, type ItemValue } from '@fairsies/contract';
import { getLocales } from 'expo-localization';

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Formats the full amount that an item's `value` stands for, such as "€40" or "Rp 150.000". */
export function formatValue({ value, currency }: ItemValue, locale = getDeviceLocale()): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(value * getValueUnit(currency));
}
