import { eq } from 'drizzle-orm';

import { isAnyOf, type Database } from '../../infrastructure/database/database';
import { items, members, photos } from '../../infrastructure/database/schema';
import { PUBLIC_ITEM_COLUMNS, type PublicItemRow } from '../items/itemRepository';
import { PUBLIC_MEMBER_COLUMNS, type PublicMemberRow } from '../members/memberRepository';
import type { Position } from './grid';

export interface CardRow {
  item: PublicItemRow;
  location: Position;
  owner: PublicMemberRow;
}

export function listCardRows(database: Database, itemIds: readonly string[]): Promise<CardRow[]> {
  return database
    .select({
      item: PUBLIC_ITEM_COLUMNS,
      location: { lat: items.lat, lng: items.lng },
      owner: PUBLIC_MEMBER_COLUMNS,
    })
    .from(items)
    .innerJoin(photos, eq(photos.key, items.photoKey))
    .innerJoin(members, eq(members.id, items.ownerId))
    .where(isAnyOf(items.id, itemIds));
}
