import type { TestServer } from './testServer';

// Written from the rules, without the server's queries or its denormalized columns.
const VIOLATION_QUERIES = {
  unfairMatch: `
    select from matches
    join items a on a.id = item_a_id join items b on b.id = item_b_id
    where matches.status <> 'cancelled'
      and (a.currency <> b.currency or 2 * least(a.value, b.value) < greatest(a.value, b.value))`,
  itemInTwoOpenMatches: `
    select from matches, unnest(array[item_a_id, item_b_id]) item_id
    where status = 'open' group by item_id having count(*) > 1`,
  statusDisagreesWithMatch: `
    select from items
    left join (
      select item_id, status from matches, unnest(array[item_a_id, item_b_id]) item_id
      where status <> 'cancelled'
    ) match on match.item_id = items.id
    where case match.status
      when 'open' then items.status <> 'matched'
      when 'swapped' then items.status not in ('swapped', 'hidden', 'deleted')
      else items.status in ('matched', 'swapped') end`,
  openMatchWithoutWants: `
    select from matches where status = 'open' and 2 <> (
      select count(*) from swipes where direction = 'want'
        and (swiper_id, item_id) in ((member_a_id, item_b_id), (member_b_id, item_a_id)))`,
  missedMatch: `
    with want as materialized (
      select swiper_id, items.owner_id, value, items.currency from swipes
      join items on items.id = item_id join members on members.id = items.owner_id
      where direction = 'want' and items.status = 'active' and members.status = 'active')
    select from want a join want b on a.swiper_id = b.owner_id and b.swiper_id = a.owner_id
    where a.currency = b.currency and 2 * least(a.value, b.value) >= greatest(a.value, b.value)`,
};

/** Returns the row count of each violated matching invariant; an empty object when all hold. */
export async function findInvariantViolations({
  queryRows,
}: Pick<TestServer, 'queryRows'>): Promise<Record<string, number>> {
  const violations: Record<string, number> = {};
  for (const [name, query] of Object.entries(VIOLATION_QUERIES)) {
    const rowCount = (await queryRows(query)).length;
    if (rowCount > 0) violations[name] = rowCount;
  }
  return violations;
}
