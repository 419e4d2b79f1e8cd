import { getFairRange } from '@fairsies/contract';
import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import type { PageRequest } from '../../infrastructure/database/pagination';
import { FULL_MASK, getCategoryMask, getValueMask } from './cellMasks';
import {
  buildEligibilityCondition,
  buildOfferRelation,
  type DeckCriteria,
  type OfferedItem,
} from './deckConditions';
import { DECK_TIERS } from './deckIndexRepository';
import { buildDeckSegments, WOULD_MATCH_RANK, type DeckSegment } from './deckOrder';
import {
  COLUMN_COUNT,
  convertSquaredChordToKm,
  getGridBounds,
  getSquaredChord,
  getUnitVector,
  type GridBounds,
  type Position,
} from './grid';

/** A card's sort key. */
export type DeckPosition = [rank: number, squaredChord: number, cellId: number, itemId: string];
export type DeckEntry = { itemId: string; position: DeckPosition };

interface Ring extends GridBounds, Omit<DeckSegment, 'condition'> {
  /** The squared chord and cell id that the ring starts at. */
  minChord: number;
  minCellId: number;
  maxChord: number;
}

export const START_POSITION: DeckPosition = [
  WOULD_MATCH_RANK,
  0,
  -1,
  '00000000-0000-0000-0000-000000000000',
];
const FIRST_RING_WIDTH_KM = 2;
const RING_GROWTH_FACTOR = 2.5;

/** Returns the squared chord from `center` to the unit vector in the columns `x`, `y` and `z`. */
export function buildChordExpression(center: Position): SQL {
  const { x, y, z } = getUnitVector(center);
  return sql`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z})`;
}

/** Splits the rest of the deck after `position` into concentric rings, for each segment in turn. */
function buildRings(
  { center, radiusKm }: DeckCriteria,
  segments: DeckSegment[],
  position: DeckPosition,
): Ring[] {
  const rings: Ring[] = [];
  for (const { rank, deckTier } of segments) {
    if (rank < position[0]) continue;
    let [, minChord, minCellId] = rank === position[0] ? position : START_POSITION;
    let outerKm = convertSquaredChordToKm(minChord);
    for (
      let widthKm = FIRST_RING_WIDTH_KM;
      minChord < getSquaredChord(radiusKm);
      widthKm *= RING_GROWTH_FACTOR
    ) {
      outerKm = Math.min(outerKm + widthKm, radiusKm);
      const maxChord = getSquaredChord(outerKm);
      rings.push({
        rank,
        deckTier,
        minChord,
        minCellId,
        maxChord,
        ...getGridBounds(center, outerKm),
      });
      [minChord, minCellId] = [maxChord, -1];
    }
  }
  return rings;
}

/** Reads occupied cells in order of distance, and each cell's items in order of id, up to `limit`. */
export async function listNearbyEntries(
  database: Database,
  criteria: DeckCriteria,
  segments: DeckSegment[],
  { after = START_POSITION, limit }: PageRequest<DeckPosition>,
): Promise<DeckEntry[]> {
  const { category, offeredValues } = criteria;
  const categoryMask = category ? getCategoryMask([category]) : FULL_MASK;
  const valueMask =
    getValueMask(offeredValues.map(({ value }) => getFairRange(value))) || FULL_MASK;
  // Implied by the mask test, but a comparison is checked inside the index, which is cheaper.
  const lowestValueBit = valueMask & -valueMask;
  const [afterRank, , afterCellId, afterItemId] = after;
  const segmentCases = segments.map(({ rank, condition }) => sql`when ${rank} then ${condition}`);

  // Lateral joins run as nested loops, which keep the order of their outer rows and stop at the
  // LIMIT. An outer ORDER BY would instead read every ring.
  const { rows } = await database.execute<DeckEntry>(sql`
    select item.id as "itemId",
      json_build_array(ring.rank, cell.chord, cell.id, item.id) as position
    from json_to_recordset(${JSON.stringify(buildRings(criteria, segments, after))}) as ring (
      rank int, "deckTier" smallint, "minChord" float8, "minCellId" int, "maxChord" float8,
      "firstRow" int, "lastRow" int, "firstColumn" int, "lastColumn" int
    )
    cross join lateral (
      select cell.id, cell.chord
      from generate_series("firstRow", "lastRow") row_index
      cross join lateral (
        select cell.id, ${buildChordExpression(criteria.center)} as chord
        from deck_cells cell
        where cell.id between row_index * ${COLUMN_COUNT} + "firstColumn"
            and row_index * ${COLUMN_COUNT} + "lastColumn"
          and cell.value_mask >= ${lowestValueBit}
          and cell.value_mask & ${valueMask} <> 0 and cell.category_mask & ${categoryMask} <> 0
        offset 0
      ) cell
      where (cell.chord, cell.id) >= ("minChord", "minCellId") and cell.chord < "maxChord"
      order by cell.chord, cell.id
    ) cell
    cross join lateral (
      select item.id from items item
      where item.cell_id = cell.id and item.deck_tier = "deckTier"
        and item.id > case when ring.rank = ${afterRank} and cell.id = ${afterCellId}
          then ${afterItemId}::uuid else ${START_POSITION[3]}::uuid end
        and ${buildEligibilityCondition(criteria)}
        and case ring.rank ${sql.join(segmentCases, sql` `)} end
      order by item.id
      limit ${limit}
    ) item
    limit ${limit}`);
  return rows;
}

/** Lists the items whose owner wants one of `offeredItems` that is fair for them. */
async function listWouldMatchEntries(
  database: Database,
  criteria: DeckCriteria,
  offeredItems: readonly OfferedItem[],
  { after = START_POSITION, limit }: PageRequest<DeckPosition>,
): Promise<DeckEntry[]> {
  const [afterRank, afterChord, afterCellId, afterItemId] = after;
  if (afterRank !== WOULD_MATCH_RANK || offeredItems.length === 0) return [];
  // Candidates are few, so probing for each one's swipe is cheaper than hashing all of the viewer's.
  const { rows } = await database.execute<DeckEntry>(sql`
    select id as "itemId", json_build_array(${afterRank}::int, chord, cell_id, id) as position
    from (
      select item.id, item.cell_id,
        (select ${buildChordExpression(criteria.center)}
          from deck_cells cell where cell.id = item.cell_id) as chord
      from (
        select want.swiper_id, offer.currency,
          range_agg(int4range(offer.min_value, offer.max_value, '[]')) as fair_values
        from ${buildOfferRelation(offeredItems)}
        cross join lateral (
          select swiper_id from swipes where item_id = offer.item_id and direction = 'want' offset 0
        ) want
        group by want.swiper_id, offer.currency
      ) demand
      cross join lateral (
        select item.id, item.cell_id from items item
        where item.owner_id = demand.swiper_id and item.deck_tier <> ${DECK_TIERS.excluded}
          and item.currency = demand.currency and item.value <@ demand.fair_values
          and ${buildEligibilityCondition({ ...criteria, offeredValues: [], includesSwiped: true })}
          and not exists (
            select from swipes where swiper_id = ${criteria.viewerId} and item_id = item.id offset 0)
        offset 0
      ) item
      offset 0
    ) candidate
    where chord < ${getSquaredChord(criteria.radiusKm)}
      and (chord, cell_id, id) > (${afterChord}, ${afterCellId}, ${afterItemId})
    order by chord, cell_id, id
    limit ${limit}`);
  return rows;
}

/** Lists a page of the deck in its final order. `listNearby` reads the segments. */
export async function listDeckEntries(
  database: Database,
  criteria: DeckCriteria,
  offeredItems: readonly OfferedItem[],
  page: PageRequest<DeckPosition>,
  listNearby = listNearbyEntries,
): Promise<DeckEntry[]> {
  const entries = await listWouldMatchEntries(database, criteria, offeredItems, page);
  const limit = page.limit - entries.length;
  if (limit === 0) return entries;
  const segments = buildDeckSegments(criteria.viewerId, offeredItems);
  return entries.concat(await listNearby(database, criteria, segments, { ...page, limit }));
}
