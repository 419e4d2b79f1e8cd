import type { Label } from './labels';

/** Returns the logit with which one photo matches `label`. */
export type LabelScorer = (label: Label) => number;

export interface Ranked<Value> {
  value: Value;
  probability: number;
}

function compareByProbability(first: Ranked<unknown>, second: Ranked<unknown>): number {
  return second.probability - first.probability;
}

export function sumProbabilities(entries: Ranked<unknown>[]): number {
  return entries.reduce((sum, { probability }) => sum + probability, 0);
}

/** Returns the softmax over the logits of `values`, most probable first. */
export function rankByLogit<Value>(
  values: Value[],
  getLogit: (value: Value) => number,
): Ranked<Value>[] {
  const entries = values.map((value) => ({ value, probability: Math.exp(getLogit(value)) }));
  const total = sumProbabilities(entries);
  for (const entry of entries) entry.probability /= total;
  return entries.sort(compareByProbability);
}

/** Sums the probabilities of the entries that share a group, most probable group first. */
export function rankGroups<Value, Group>(
  entries: Ranked<Value>[],
  getGroup: (value: Value) => Group,
): Ranked<Group>[] {
  const totals = new Map<Group, number>();
  for (const { value, probability } of entries) {
    const group = getGroup(value);
    totals.set(group, (totals.get(group) ?? 0) + probability);
  }
  return [...totals]
    .map(([value, probability]) => ({ value, probability }))
    .sort(compareByProbability);
}
