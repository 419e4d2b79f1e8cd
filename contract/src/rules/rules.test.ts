import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { COUNTRY_CODES, getCountryCurrency, getValueUnit } from './currency';
import { findClosestFairItem, getFairRange, isFairPair, isWantInvalidated } from './fairness';
import { containsPaymentPhrase } from './moneyReminder';
import { countCharacters, normalizeDigits } from './text';
import { adjustValueForCondition, roundValue } from './value';

const createValue = (value, currency = 'EUR') => ({ value, currency });

describe('fairness', () => {
  it.each([
    [100, 50, true],
    [100, 200, true],
    [101, 50, false],
    [100, 201, false],
    [1, 2, true],
    [1, 3, false],
  ])('isFairPair(%i, %i) is %s', (first, second, expected) => {
    expect(isFairPair(createValue(first), createValue(second))).toBe(expected);
  });

  it('equals 2 * min >= max in both argument orders', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 499_999 }),
        fc.integer({ min: -2, max: 2 }),
        (lower, offset) => {
          const higher = 2 * lower + offset;
          expect(isFairPair(createValue(lower), createValue(higher))).toBe(offset <= 0);
          expect(isFairPair(createValue(higher), createValue(lower))).toBe(offset <= 0);
        },
      ),
      { seed: 1 },
    );
  });

  it('rejects equal values in different currencies', () => {
    expect(isFairPair(createValue(50), createValue(50, 'USD'))).toBe(false);
  });

  it('clamps the range to the value limits', () => {
    expect(getFairRange(1)).toEqual({ min: 1, max: 2 });
    expect(getFairRange(999_999)).toEqual({ min: 500_000, max: 1_000_000 });
  });

  it('finds the closest fair item and skips a closer unfair one', () => {
    expect(
      findClosestFairItem(
        createValue(100),
        [49, 200, 170].map((value) => createValue(value)),
      ),
    ).toEqual(createValue(170));
  });

  it('invalidates a want only above twice the wanted value', () => {
    expect([1, 10, 11].map((value) => isWantInvalidated(5, value))).toEqual([false, false, true]);
  });
});

describe('values', () => {
  it.each([
    [0.2, 1],
    [7.4, 7],
    [12.3, 12],
    [33, 35],
    [117, 120],
    [462, 450],
    [1480, 1500],
    [5e7, 1_000_000],
  ])('roundValue(%d) is %i', (estimate, expected) => {
    expect(roundValue(estimate)).toBe(expected);
  });

  it('adjusts a suggested value for each condition', () => {
    expect(
      ['new', 'like_new', 'good', 'worn'].map((condition) =>
        adjustValueForCondition(40, condition),
      ),
    ).toEqual([60, 50, 40, 25]);
  });

  it('counts thousands only in currencies with over 1,000 units to the dollar', () => {
    expect(
      ['ID', 'VN', 'KR', 'JP', 'DE'].map((country) => getValueUnit(getCountryCurrency(country))),
    ).toEqual([1000, 1000, 1000, 1, 1]);
  });

  it('has an ISO 4217 code for every country', () => {
    expect(COUNTRY_CODES.length).toBeGreaterThan(240);
    for (const country of COUNTRY_CODES) expect(getCountryCurrency(country)).toMatch(/^[A-Z]{3}$/);
  });
});

describe('text', () => {
  it.each([
    ['I can PAY you 20', true],
    ['€15 cash?', true],
    ['transfer: ۵۰', true],
    ['20cash', true],
    ['No cash, just a swap', false],
    ['A cashmere scarf, size 38', false],
    ['Meet at 5 on payday', false],
  ])('containsPaymentPhrase(%j) is %s', (body, expected) => {
    expect(containsPaymentPhrase(body)).toBe(expected);
  });

  it('counts code points after trimming', () => {
    expect(countCharacters('  a😀 ')).toBe(2);
  });

  it('normalizes Persian, Arabic, Devanagari and full-width digits', () => {
    expect(normalizeDigits('۱۲۳ ٤٥٦ ७८९ ０9x')).toBe('123 456 789 09x');
  });
});
