import { getNonItemLabel, getTypeLabels } from './labels';
import {
  rankByLogit,
  rankGroups,
  sumProbabilities,
  type LabelScorer,
  type Ranked,
} from './ranking';
import type { ItemType, Taxonomy } from './taxonomy';

const MIN_ITEM_PROBABILITY = 0.5;
const MIN_CATEGORY_PROBABILITY = 0.25;
/** A subtype needs this share of its family's probability; otherwise the parent names the item. */
const MIN_SUBTYPE_SHARE = 0.6;
const MIN_ALTERNATIVE_PROBABILITY = 0.002;
const MAX_ALTERNATIVE_COUNT = 3;

export interface Classification {
  type: ItemType;
  /** The value of one unbranded item, averaged over the likely types. */
  valueUsd: number;
  alternatives: ItemType[];
}

function getFamily(type: ItemType): ItemType {
  return type.parent ?? type;
}

function chooseType(candidates: Ranked<ItemType>[]): ItemType | undefined {
  const [family] = rankGroups(candidates, getFamily);
  if (!family) return undefined;
  const subtype = candidates.find(
    ({ value, probability }) =>
      value.parent === family.value && probability >= MIN_SUBTYPE_SHARE * family.probability,
  );
  return (subtype ?? family).value;
}

function computeGeometricMeanValue(candidates: Ranked<ItemType>[]): number {
  const weightedSum = candidates.reduce(
    (sum, { value, probability }) => sum + probability * Math.log(value.valueUsd),
    0,
  );
  return Math.exp(weightedSum / sumProbabilities(candidates));
}

/** Chooses a category, then a family of types, then a type. Returns null for a non-item. */
export function classifyType(taxonomy: Taxonomy, scoreLabel: LabelScorer): Classification | null {
  const rankedTypes = rankByLogit([...taxonomy.types, ...taxonomy.nonItems], (entry) =>
    typeof entry === 'string'
      ? scoreLabel(getNonItemLabel(entry))
      : Math.max(...getTypeLabels(entry).map(scoreLabel)) + Math.log(entry.priorWeight),
  ).filter((entry): entry is Ranked<ItemType> => typeof entry.value !== 'string');
  if (sumProbabilities(rankedTypes) < MIN_ITEM_PROBABILITY) return null;

  const [category] = rankGroups(rankedTypes, (type) => type.category);
  if (!category || category.probability < MIN_CATEGORY_PROBABILITY) return null;
  const candidates = rankedTypes.filter(({ value }) => value.category === category.value);
  const type = chooseType(candidates);
  if (!type) return null;

  const alternatives = rankedTypes
    .filter(
      ({ value, probability }) => value !== type && probability >= MIN_ALTERNATIVE_PROBABILITY,
    )
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ value }) => value);
  return { type, valueUsd: computeGeometricMeanValue(candidates), alternatives };
}
