import { COUNTRY_CODES } from '@fairsies/contract';
import countryNames from 'countries-list/minimal/countries.en.min.json';

export const COUNTRY_OPTIONS = Object.entries(countryNames)
  .filter(([code]) => COUNTRY_CODES.includes(code))
  .map(([value, label]) => ({ value, label }))
  .sort((first, second) => first.label.localeCompare(second.label));

export function getCountryName(code: string | null): string | undefined {
  return COUNTRY_OPTIONS.find((option) => option.value === code)?.label;
}
