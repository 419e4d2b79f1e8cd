import { COUNTRY_CODES, getCountryCurrency, isFairPair } from '@fairsies/contract';
import { expect, it } from 'vitest';

import { estimateValue } from './valueEstimate';

it('keeps a mug, a jacket, a sofa and an electric bike unfair for each other in every currency', () => {
  for (const currency of new Set(COUNTRY_CODES.map(getCountryCurrency))) {
    const items = [4, 25, 180, 600].map((valueUsd) => ({
      currency,
      value: estimateValue({ valueUsd }, currency),
    }));

    expect(items.slice(1).filter((item, index) => isFairPair(item, items[index]))).toEqual([]);
  }
});

it.each([
  [9, 100],
  [10, 50],
  [300, 25],
])('blends a median of 25 from %i members into %i', (memberCount, expectedValue) => {
  expect(
    estimateValue({ valueUsd: 100 }, 'USD', { typeId: 'sofa', memberCount, medianValue: 25 }),
  ).toBe(expectedValue);
});

it('clamps to the value limits', () => {
  expect(estimateValue({ valueUsd: 1 }, 'KWD')).toBe(1);
  expect(estimateValue({ valueUsd: 50_000 }, 'JPY')).toBe(1_000_000);
});
