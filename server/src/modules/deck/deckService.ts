import {
  DECK_PAGE_SIZE,
  MAX_NEARBY_COUNT,
  RADIUS_STEPS_KM,
  type DeckFilter,
  type DeckPage,
  type DeckQuery,
  type ItemValue,
  type WiderRadius,
} from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { loadPage } from '../../infrastructure/cursor';
import { listActiveItems } from '../items/itemRepository';
import type { ProfiledMember } from '../members/memberGuards';
import { loadCards } from './cardViews';
import type { DeckCriteria } from './deckConditions';
import { buildDeckSegments } from './deckOrder';
import { listDeckEntries, listNearbyEntries, type DeckEntry } from './deckRepository';

function buildCriteria(
  viewer: ProfiledMember,
  { category, radius }: DeckFilter,
  offeredValues: readonly ItemValue[],
): DeckCriteria {
  return {
    viewerId: viewer.id,
    center: viewer,
    radiusKm: radius ?? viewer.radiusKm,
    category,
    offeredValues,
  };
}

async function countNearbyItems(
  { database }: ServerContext,
  criteria: DeckCriteria,
): Promise<number> {
  const segments = buildDeckSegments(criteria.viewerId, []);
  const page = { after: undefined, limit: MAX_NEARBY_COUNT };
  return (await listNearbyEntries(database, criteria, segments, page)).length;
}

export async function listDeckCards(
  context: ServerContext,
  viewer: ProfiledMember,
  query: DeckQuery,
): Promise<DeckPage> {
  const { config, database } = context;
  const offeredItems = await listActiveItems(database, viewer.id);
  const { rows, nextCursor } = await loadPage<DeckEntry>(
    {
      secretKey: config.secretKey,
      listName: `deck:${viewer.id}`,
      cursor: query.cursor,
      pageSize: DECK_PAGE_SIZE,
    },
    (page) =>
      listDeckEntries(database, buildCriteria(viewer, query, offeredItems), offeredItems, page),
  );
  const cards = await loadCards(context, viewer, offeredItems, rows);
  return { cards: rows.flatMap(({ itemId }) => cards.get(itemId) ?? []), nextCursor };
}

export async function findWiderRadius(
  context: ServerContext,
  viewer: ProfiledMember,
  filter: DeckFilter,
): Promise<WiderRadius | null> {
  const criteria = buildCriteria(
    viewer,
    filter,
    await listActiveItems(context.database, viewer.id),
  );
  for (const radiusKm of RADIUS_STEPS_KM.filter((step) => step > criteria.radiusKm)) {
    const itemCount = await countNearbyItems(context, { ...criteria, radiusKm });
    if (itemCount > 0) return { radiusKm, itemCount };
  }
  return null;
}

export function countFairItems(
  context: ServerContext,
  viewer: ProfiledMember,
  offeredValue: ItemValue,
): Promise<number> {
  return countNearbyItems(context, {
    ...buildCriteria(viewer, {}, [offeredValue]),
    includesSwiped: true,
  });
}
