import type { DeckCard } from '@fairsies/contract';

import { CATEGORY_LABELS, CONDITION_LABELS } from '../config/labels';
import { formatValue } from './formatValue';

/** Returns what a screen reader says for `card`. */
export function describeCard(card: DeckCard): string {
  return [
    card.title,
    `value ${formatValue(card)}`,
    CATEGORY_LABELS[card.category],
    CONDITION_LABELS[card.condition],
    `from ${card.owner.displayName}`,
    `${card.distanceKm} km away`,
    ...(card.fairFor ? [`fair for your ${card.fairFor.title}`] : []),
  ].join(', ');
}
