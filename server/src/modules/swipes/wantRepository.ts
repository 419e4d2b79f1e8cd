import type { ItemStatus, ItemValue } from '@fairsies/contract';
import { sql } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  buildKeysetClauses,
  type KeysetPosition,
  type PageRequest,
} from '../../infrastructure/database/pagination';
import { swipes } from '../../infrastructure/database/schema';
import { DECK_TIERS } from '../deck/deckIndexRepository';
import { LISTED_STATUSES } from '../items/itemStatuses';
import { IS_WANT } from './swipeRepository';

export type WantRow = Pick<ItemValue, 'value' | 'currency'> & {
  itemId: string;
  status: ItemStatus;
  position: KeysetPosition;
};

/** Lists, newest first, the member's wants on items that can still be swapped. */
export async function listWantRows(
  database: Database,
  swiperId: string,
  { after, limit }: PageRequest,
): Promise<WantRow[]> {
  const { position, condition, order } = buildKeysetClauses(
    swipes.createdAt,
    swipes.itemId,
    'desc',
    after,
  );
  const { rows } = await database.execute<WantRow>(sql`
    select item_id as "itemId", item.*, ${position} as position
    from swipes
    cross join lateral (
      select value, currency, status from items
      where id = swipes.item_id and status = any(${sql.param(LISTED_STATUSES)})
        and deck_tier <> ${DECK_TIERS.excluded}
      offset 0
    ) item
    where swiper_id = ${swiperId} and ${IS_WANT} and ${condition ?? sql`true`}
    order by ${sql.join(order, sql`, `)}
    limit ${limit}`);
  return rows;
}
