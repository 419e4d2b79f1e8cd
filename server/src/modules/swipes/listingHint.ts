import { isFairPair, roundValue, type ItemValue, type ListingHint } from '@fairsies/contract';

// A value is fair for a want from half to twice its value; candidates sample that range.
const CANDIDATE_FACTORS = [0.5, 0.6, 0.75, 1, 1.3, 1.6, 2];

/** Returns the round value that is fair for the most of `wantedItems` that no offered item is fair for. */
export function computeListingHint(
  wantedItems: readonly ItemValue[],
  offeredItems: readonly ItemValue[],
  currency: string,
): ListingHint | null {
  const uncoveredItems = wantedItems.filter(
    (item) =>
      item.currency === currency &&
      !offeredItems.some((offeredItem) => isFairPair(item, offeredItem)),
  );
  const candidateValues = new Set(
    uncoveredItems.flatMap(({ value }) =>
      CANDIDATE_FACTORS.map((factor) => roundValue(value * factor)),
    ),
  );

  const [bestCandidate] = [...candidateValues]
    .map((value) => {
      const coveredItems = uncoveredItems.filter((item) => isFairPair(item, { value, currency }));
      const squaredLogError = coveredItems.reduce(
        (sum, item) => sum + Math.log(item.value / value) ** 2,
        0,
      );
      return { value, wantCount: coveredItems.length, squaredLogError };
    })
    .sort(
      (first, second) =>
        second.wantCount - first.wantCount || first.squaredLogError - second.squaredLogError,
    );
  return bestCandidate
    ? { value: bestCandidate.value, currency, wantCount: bestCandidate.wantCount }
    : null;
}
