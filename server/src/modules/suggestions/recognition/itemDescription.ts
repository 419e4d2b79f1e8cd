import type { RecognizedItem } from '../itemSuggester';
import { getBrandOptions, getColorOptions, getCountOptions, type LabelledOption } from './labels';
import { rankByLogit, sumProbabilities, type LabelScorer, type Ranked } from './ranking';
import type { ItemType } from './taxonomy';

// A plain title is better than a wrong one, so each detail needs a high probability.
const MIN_COLOR_PROBABILITY = 0.7;
const MIN_BRAND_PROBABILITY = 0.85;
const MIN_SET_PROBABILITY = 0.8;
const MIN_COUNT_PROBABILITY = 0.6;
/** A set is worth less than its pieces one by one. */
const SET_VALUE_EXPONENT = 0.85;

interface ItemSet {
  count: number;
  isCountCertain: boolean;
}

function rankOptions<Value>(
  options: LabelledOption<Value>[],
  scoreLabel: LabelScorer,
): Ranked<Value>[] {
  return rankByLogit(options, ({ label }) => scoreLabel(label)).map(
    ({ value: option, probability }) => ({ value: option.value, probability }),
  );
}

function chooseOption<Value>(
  options: LabelledOption<Value>[],
  scoreLabel: LabelScorer,
  minProbability: number,
): Value | undefined {
  return rankOptions(options, scoreLabel).find(({ probability }) => probability >= minProbability)
    ?.value;
}

function detectSet(type: ItemType, scoreLabel: LabelScorer): ItemSet | undefined {
  const counts = rankOptions(getCountOptions(type), scoreLabel).filter(({ value }) => value > 1);
  const [best] = counts;
  if (!best || sumProbabilities(counts) < MIN_SET_PROBABILITY) return undefined;
  return { count: best.value, isCountCertain: best.probability >= MIN_COUNT_PROBABILITY };
}

/** Capitalizes the first word, unless it has a capital of its own, as "iPhone" does. */
function capitalizeTitle(title: string): string {
  return title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Adds the color, brand and count that the photo shows to the title and value of `type`. */
export function describeItem(
  type: ItemType,
  unitValueUsd: number,
  scoreLabel: LabelScorer,
): RecognizedItem {
  const color = type.hasColor
    ? chooseOption(getColorOptions(type.category), scoreLabel, MIN_COLOR_PROBABILITY)
    : undefined;
  const brand = chooseOption(getBrandOptions(type), scoreLabel, MIN_BRAND_PROBABILITY);
  const itemSet = detectSet(type, scoreLabel);

  const isColorInBrand = color && brand?.name.toLowerCase().startsWith(color);
  const words = [!isColorInBrand && color, brand?.name, itemSet ? type.setName : type.name].filter(
    Boolean,
  );
  const suffix = itemSet?.isCountCertain ? `, set of ${itemSet.count}` : '';
  const valueFactor = (brand?.valueFactor ?? 1) * (itemSet?.count ?? 1) ** SET_VALUE_EXPONENT;
  return {
    typeId: type.id,
    title: capitalizeTitle(words.join(' ')) + suffix,
    category: type.category,
    valueUsd: unitValueUsd * valueFactor,
    valueFactor,
  };
}
