import type { Condition } from '../enums';
import { MAX_ITEM_VALUE, MIN_ITEM_VALUE } from '../limits';

/** Value of an item in each condition, relative to `good`, which suggestions assume. */
export const CONDITION_FACTORS: Record<Condition, number> = {
  new: 1.5,
  like_new: 1.25,
  good: 1,
  worn: 0.6,
};

/** Rounds `estimate` as people do (7, 12, 35, 120, 450, 1,500) and clamps it to the value limits. */
export function roundValue(estimate: number): number {
  const clamped = Math.min(Math.max(estimate, MIN_ITEM_VALUE), MAX_ITEM_VALUE);
  const magnitude = 10 ** Math.floor(Math.log10(clamped));
  const step = Math.max(1, clamped < 2 * magnitude ? magnitude / 10 : magnitude / 2);
  return Math.round(clamped / step) * step;
}

export function adjustValueForCondition(suggestedValue: number, condition: Condition): number {
  return condition === 'good'
    ? suggestedValue
    : roundValue(suggestedValue * CONDITION_FACTORS[condition]);
}
