import { CONDITION_FACTORS, type SuggestionOption } from '@fairsies/contract';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import { photos } from '../../infrastructure/database/schema';

/** Bounds the query's cost, and lets values follow inflation. */
const RECENT_ITEM_COUNT = 300;

interface StoredSuggestion extends SuggestionOption {
  /** The brand and set factor of each offered option, by type id. */
  valueFactors: Record<string, number>;
}

export type PostedValue = { typeId: string; memberCount: number; medianValue: number };

export async function saveSuggestion(
  database: Database,
  photoKey: string,
  suggestion: StoredSuggestion,
): Promise<void> {
  await database.update(photos).set({ suggestion }).where(eq(photos.key, photoKey));
}

/**
 * Returns the median value that members recently posted for each type, as that of one unbranded
 * item in good condition. Each member counts once, with their own median.
 */
export async function listPostedValues(
  database: Database,
  typeIds: string[],
  currency: string,
): Promise<PostedValue[]> {
  const { rows } = await database.execute<PostedValue>(sql`
    with member_values as (
      select requested.type_id, percentile_cont(0.5) within group (order by
        recent.value
          / (${JSON.stringify(CONDITION_FACTORS)}::jsonb ->> recent.condition::text)::float
          / coalesce((
              select (suggestion -> 'valueFactors' ->> requested.type_id)::float
              from photos where key = recent.photo_key
            ), 1)
      ) as value
      from unnest(${sql.param(typeIds)}::text[]) as requested (type_id)
      cross join lateral (
        select owner_id, value, condition, photo_key from items
        where type_id = requested.type_id and currency = ${currency}
          and status not in ('hidden', 'deleted')
        order by created_at desc
        limit ${RECENT_ITEM_COUNT}
      ) as recent
      group by requested.type_id, recent.owner_id
    )
    select type_id as "typeId", count(*)::int as "memberCount",
      percentile_cont(0.5) within group (order by value) as "medianValue"
    from member_values
    group by type_id
  `);
  return rows;
}
