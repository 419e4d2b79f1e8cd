import { getValueUnit } from '@fairsies/contract';
import * as fc from 'fast-check';

import { formatFairRange, formatValue } from './formatValue';
import { parseTypedValue } from './parseTypedValue';

function parseInLocale(text, languageTag, currency = 'EUR') {
  const decimalSeparator = new Intl.NumberFormat(languageTag).format(1.5)[1];
  return parseTypedValue(text, currency, { languageTag, decimalSeparator });
}

it.each([
  ['1,500', 'en-US', 1500],
  ['1.500', 'de-DE', 1500],
  ['1 500', 'en-US', 1500],
  ['1\u202f500,00 €', 'fr-FR', 1500],
  ['1’500.–', 'de-CH', 1500],
  ['1,50,000', 'en-IN', 150_000],
  ['1.000.000', 'en-US', 1_000_000],
  [' €40 ', 'en-US', 40],
  ['40 eur', 'en-US', 40],
  ['40.00', 'en-US', 40],
  ['40.00', 'de-DE', 40],
  ['40,-', 'de-DE', 40],
  ['040', 'en-US', 40],
  ['۱۲۳', 'en-US', 123],
  ['１，５００', 'ja-JP', 1500],
])('reads %j in %s as %d', (text, languageTag, value) => {
  expect(parseInLocale(text, languageTag)).toEqual({ value });
});

it.each([
  ['12,50', 'en-US', 'Use a whole number'],
  ['12,50', 'de-DE', 'Use a whole number'],
  ['1.500', 'en-US', 'Use a whole number'],
  ['1,000', 'de-DE', 'Use a whole number'],
  ['0,500', 'en-US', 'Use a whole number'],
  ['.5', 'en-US', 'Use a whole number'],
  ['5k', 'en-US', 'Use digits only, like 40'],
  ['1e3', 'en-US', 'Use digits only, like 40'],
  ['20-30', 'en-US', 'Use digits only, like 40'],
  ['12 50', 'en-US', 'Use digits only, like 40'],
  ['12€50', 'fr-FR', 'Use digits only, like 40'],
  [' ', 'en-US', 'Enter a value'],
  ['0', 'en-US', 'Use a value from €1 to €1,000,000'],
  ['-5', 'en-US', 'Use a value from €1 to €1,000,000'],
  ['1,000,001', 'en-US', 'Use a value from €1 to €1,000,000'],
])('refuses %j in %s with %j', (text, languageTag, error) => {
  expect(parseInLocale(text, languageTag)).toEqual({ error });
});

it.each([
  ['en-US', 'USD'],
  ['en-IN', 'INR'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['fr-CA', 'USD'],
  ['pt-BR', 'BRL'],
  ['sv-SE', 'SEK'],
  ['da-DK', 'DKK'],
  ['pl-PL', 'PLN'],
  ['ru-RU', 'RUB'],
  ['ar-EG', 'EGP'],
  ['he-IL', 'ILS'],
  ['bn-BD', 'BDT'],
  ['ja-JP', 'JPY'],
  ['fa-IR', 'IRR'],
  ['id-ID', 'IDR'],
])('reads every value as %s formats it in %s', (languageTag, currency) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), (value) => {
      const texts = [value.toLocaleString(languageTag)];
      if (getValueUnit(currency) === 1) texts.push(formatValue({ value, currency }, languageTag));
      for (const text of texts)
        expect(parseInLocale(text, languageTag, currency)).toEqual({ value });
    }),
    { seed: 6, numRuns: 30 },
  );
});

it.each([
  [80, 'EUR', 'en-US', '€40–160'],
  [101, 'EUR', 'de-DE', '51–202\u00a0€'],
  [150, 'IDR', 'id-ID', 'Rp\u00a075.000–300.000'],
])('formats the fair range of %d %s in %s as %j', (value, currency, languageTag, expectedText) => {
  expect(formatFairRange({ value, currency }, languageTag)).toBe(expectedText);
});
