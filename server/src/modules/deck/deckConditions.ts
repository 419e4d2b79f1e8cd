import { getFairRange, type Category, type ItemValue } from '@fairsies/contract';
import { sql, type SQL } from 'drizzle-orm';

import type { Position } from './grid';

export interface DeckCriteria {
  viewerId: string;
  center: Position;
  radiusKm: number;
  category?: Category;
  /** A card must be fair for one of these values. With none, every value qualifies. */
  offeredValues: readonly ItemValue[];
  includesSwiped?: boolean;
}

export interface OfferedItem extends ItemValue {
  id: string;
}

function buildValueCondition(offeredValues: readonly ItemValue[]): SQL {
  const rangesByCurrency = new Map<string, Set<string>>();
  for (const { currency, value } of offeredValues) {
    const { min, max } = getFairRange(value);
    rangesByCurrency.set(
      currency,
      (rangesByCurrency.get(currency) ?? new Set<string>()).add(`[${min},${max}]`),
    );
  }
  const conditions = [...rangesByCurrency].map(
    ([currency, ranges]) =>
      sql`(item.value <@ ${`{${[...ranges].join()}}`}::int4multirange and item.currency = ${currency})`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Returns the condition, on the alias `item`, of every deck rule but distance and tier. */
export function buildEligibilityCondition({
  viewerId,
  category,
  offeredValues,
  includesSwiped,
}: DeckCriteria): SQL {
  // NOT IN hashes the swipes once, where NOT EXISTS would probe the index for each swiped item. The
  // scalar subquery hides the viewer's swipe count from the planner, which hashes only small estimates.
  const unswipedCondition = sql`and item.id not in (
    select item_id from swipes where swiper_id = (select ${viewerId}::uuid))`;
  return sql`item.status = 'active'
    ${sql`and item.category = ${category}`.if(category)}
    ${sql`and ${buildValueCondition(offeredValues)}`.if(offeredValues.length > 0)}
    and item.owner_id <> ${viewerId}
    ${unswipedCondition.if(!includesSwiped)}
    and item.owner_id not in (
      select blocked_id from blocks where blocker_id = ${viewerId}
      union all
      select blocker_id from blocks where blocked_id = ${viewerId})`;
}

/** Returns the relation `offer (item_id, currency, min_value, max_value)` of the items' fair ranges. */
export function buildOfferRelation(offeredItems: readonly OfferedItem[]): SQL {
  const ranges = offeredItems.map(({ value }) => getFairRange(value));
  return sql`unnest(
    ${sql.param(offeredItems.map(({ id }) => id))}::uuid[],
    ${sql.param(offeredItems.map(({ currency }) => currency))}::text[],
    ${sql.param(ranges.map(({ min }) => min))}::int[],
    ${sql.param(ranges.map(({ max }) => max))}::int[]
  ) offer (item_id, currency, min_value, max_value)`;
}
