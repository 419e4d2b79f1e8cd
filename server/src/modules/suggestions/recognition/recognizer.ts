import type { Recognition } from '../itemSuggester';
import { describeItem } from './itemDescription';
import { computeDotProduct, hashLabel, readRecords } from './labelEmbeddings';
import { listLabels, type Label } from './labels';
import type { LabelScorer } from './ranking';
import { loadTaxonomy, type Taxonomy } from './taxonomy';
import { classifyType } from './typeClassifier';

/** The factor from cosine to logit that the model learned. */
const LOGIT_SCALE = 117.33;

export function recognizeFromScores(
  taxonomy: Taxonomy,
  scoreLabel: LabelScorer,
): Recognition | null {
  const classification = classifyType(taxonomy, scoreLabel);
  if (!classification) return null;
  return {
    ...describeItem(classification.type, classification.valueUsd, scoreLabel),
    alternatives: classification.alternatives.map((type) =>
      describeItem(type, type.valueUsd, scoreLabel),
    ),
  };
}

function throwStaleError(label: Label): never {
  throw new Error(`No embedding for the label ${JSON.stringify(label)}. Run npm run embed-labels.`);
}

/** Loads the taxonomy and its embeddings, and returns a function that reads a photo's embedding. */
export function loadRecognizer(): (photoEmbedding: Float32Array) => Recognition | null {
  const taxonomy = loadTaxonomy();
  const recordsByHash = readRecords();
  const records = new Map(
    listLabels(taxonomy).map((label) => [
      label,
      recordsByHash.get(hashLabel(label)) ?? throwStaleError(label),
    ]),
  );
  return (photoEmbedding) =>
    recognizeFromScores(
      taxonomy,
      (label) =>
        LOGIT_SCALE *
        computeDotProduct(records.get(label) ?? throwStaleError(label), photoEmbedding),
    );
}
