import type { ListingHint, RouteResponse } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { loadPage } from '../../infrastructure/cursor';
import { loadCards } from '../deck/cardViews';
import { listActiveItems } from '../items/itemRepository';
import { listMatchesForWants } from '../matching/matchRepository';
import { getItemIds } from '../matching/matchSides';
import type { ProfiledMember } from '../members/memberGuards';
import { computeListingHint } from './listingHint';
import { listWantRows, type WantRow } from './wantRepository';

const WANT_PAGE_SIZE = 30;
const HINT_WANT_LIMIT = 300;

export async function listWants(
  context: ServerContext,
  member: ProfiledMember,
  cursor: string | undefined,
): Promise<RouteResponse<'listWants'>> {
  const { config, database } = context;
  const { rows, nextCursor } = await loadPage<WantRow>(
    { secretKey: config.secretKey, listName: 'wants', cursor, pageSize: WANT_PAGE_SIZE },
    (page) => listWantRows(database, member.id, page),
  );
  const cards = await loadCards(context, member, await listActiveItems(database, member.id), rows);
  const matches = await listMatchesForWants(
    database,
    member.id,
    rows.map(({ itemId }) => itemId),
  );

  const wants = rows.flatMap(({ itemId, status }) => {
    const card = cards.get(itemId);
    const openMatch = matches.find(
      (match) => match.status === 'open' && getItemIds(match).includes(itemId),
    );
    return card
      ? { ...card, isAvailable: status === 'active', openMatchId: openMatch?.id ?? null }
      : [];
  });
  return { wants, nextCursor };
}

export async function getListingHint(
  { database }: ServerContext,
  member: ProfiledMember,
): Promise<ListingHint | null> {
  const [wantedItems, offeredItems] = await Promise.all([
    listWantRows(database, member.id, { after: undefined, limit: HINT_WANT_LIMIT }),
    listActiveItems(database, member.id),
  ]);
  return computeListingHint(
    wantedItems.filter(({ status }) => status === 'active'),
    offeredItems,
    member.currency,
  );
}
