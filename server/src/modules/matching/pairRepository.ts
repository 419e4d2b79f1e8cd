import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import type { ItemRow } from '../../infrastructure/database/schema';
import { DECK_TIERS } from '../deck/deckIndexRepository';

interface PairItem extends Pick<ItemRow, 'id' | 'ownerId' | 'value' | 'currency'> {
  /** The item is active and its owner is not suspended. */
  isAvailable: boolean;
}

/** Two items, each wanted by the other's owner. */
export type MutualPair = { item: PairItem; otherItem: PairItem };

function buildPairItem(alias: SQL): SQL {
  return sql`json_build_object(
    'id', ${alias}.id, 'ownerId', ${alias}.owner_id,
    'value', ${alias}.value, 'currency', ${alias}.currency,
    'isAvailable', ${alias}.status = 'active' and ${alias}.deck_tier <> ${DECK_TIERS.excluded})`;
}

/** Lists the mutual pairs of `itemIds` by smallest difference in value, then oldest want, then id. */
export async function listMutualPairs(
  transaction: Database,
  itemIds: string[],
): Promise<MutualPair[]> {
  const { rows } = await transaction.execute<MutualPair>(sql`
    select ${buildPairItem(sql`item`)} as item, ${buildPairItem(sql`other_item`)} as "otherItem"
    from items item
    cross join lateral (
      select swiper_id, created_at from swipes
      where item_id = item.id and direction = 'want'
      offset 0
    ) incoming
    cross join lateral (
      select item_id, created_at from swipes
      where owner_id = incoming.swiper_id and swiper_id = item.owner_id and direction = 'want'
      offset 0
    ) outgoing
    cross join lateral (select * from items where id = outgoing.item_id offset 0) other_item
    where item.id = any(${sql.param(itemIds)}) and item.status = 'active'
      and other_item.status not in ('swapped', 'deleted')
    order by abs(item.value - other_item.value),
      least(incoming.created_at, outgoing.created_at),
      greatest(incoming.created_at, outgoing.created_at),
      other_item.id, item.id`);
  return rows;
}
