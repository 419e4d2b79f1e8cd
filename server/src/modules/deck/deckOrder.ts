import { sql, type SQL } from 'drizzle-orm';

import { buildOfferRelation, type OfferedItem } from './deckConditions';
import { DECK_TIERS } from './deckIndexRepository';

/** A run of the deck, ordered by distance: the items of one stored tier that meet `condition`. */
export interface DeckSegment {
  /** The first sort key. */
  rank: number;
  deckTier: number;
  /** On the alias `item`. */
  condition: SQL;
}

/** Items whose owner wants an offered item that is fair for them. They have their own query. */
export const WOULD_MATCH_RANK = 0;

const IS_FAIR_OFFER = sql`offer.currency = item.currency
  and item.value between offer.min_value and offer.max_value`;

/** Returns the segments that follow the would-match items, in order. */
export function buildDeckSegments(
  viewerId: string,
  offeredItems: readonly OfferedItem[],
): DeckSegment[] {
  const recentSegment = { rank: 1, deckTier: DECK_TIERS.recentOwner, condition: sql`true` };
  const idleSegment = { rank: 3, deckTier: DECK_TIERS.idleOwner, condition: sql`true` };
  if (offeredItems.length === 0) return [recentSegment, idleSegment];

  // OFFSET 0 keeps each subquery a filter that runs last, on the rows that pass cheaper conditions.
  const offers = buildOfferRelation(offeredItems);
  const wouldMatch = sql`exists (
    select from swipes want join ${offers} using (item_id)
    where want.owner_id = ${viewerId} and want.swiper_id = item.owner_id and want.direction = 'want'
      and ${IS_FAIR_OFFER}
    offset 0)`;
  // An item cannot match while its owner has passed on every offered item that is fair for it.
  const canMatch = sql`exists (
    select from ${offers}
    where ${IS_FAIR_OFFER} and not exists (
      select from swipes
      where swiper_id = item.owner_id and item_id = offer.item_id and direction = 'pass'
      offset 0)
    offset 0)`;
  return [
    { ...recentSegment, condition: sql`not ${wouldMatch} and ${canMatch}` },
    { ...recentSegment, rank: 2, condition: sql`not ${canMatch}` },
    { ...idleSegment, condition: sql`not ${wouldMatch}` },
  ];
}
