import countryToCurrency from 'country-to-currency';

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(countryToCurrency));

// Stored values depend on this list: changing an entry requires a data migration.
const THOUSANDS_CURRENCIES = new Set(
  'ARS BIF CDF COP GNF IDR IQD IRR KHR KRW LAK LBP MGA MMK MNT MWK NGN PYG RWF SSP SYP TZS UGX UZS VND'.split(
    ' ',
  ),
);

/** ISO 3166-1 alpha-2 codes of the supported countries. */
export const COUNTRY_CODES: readonly string[] = [...CURRENCY_BY_COUNTRY.keys()];

export function getCountryCurrency(country: string): string {
  const currency = CURRENCY_BY_COUNTRY.get(country);
  if (!currency)
    throw new RangeError(`country must be an ISO 3166-1 alpha-2 code, received ${country}`);
  return currency;
}

/** Returns how many units of `currency` one unit of an item's `value` stands for. */
export function getValueUnit(currency: string): 1 | 1000 {
  return THOUSANDS_CURRENCIES.has(currency) ? 1000 : 1;
}
