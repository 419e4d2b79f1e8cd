import { createTestItem, createTestMember, swipeItem } from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { markIdleMembers } from '../members/activityService';

const OWNER_COUNT = 12;
const server = await startTestServer();
afterAll(() => server.close());
const [viewer, ...owners] = await Promise.all(
  Array.from({ length: OWNER_COUNT + 1 }, () => createTestMember(server)),
);
const viewerItem = await createTestItem(viewer);

beforeAll(async () => {
  await Promise.all(
    owners.map(async (owner) => {
      for (const [index, value] of [20, 40, 50, 60, 70, 80, 90, 100, 160, 300].entries()) {
        await createTestItem(owner, { value, category: index % 3 === 0 ? 'toys' : 'shoes' });
      }
    }),
  );
});

function computeHaversineKm(first, second) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lng - first.lng) / 2) ** 2;
  return 2 * 6371.0088 * Math.asin(Math.sqrt(haversine));
}

/** Returns the tier and distance of each eligible item, by item id, from a scan of all items. */
async function computeExpectedDeck({ radius, category, viewerValue }, location) {
  const rows = await server.queryRows(
    `select items.*, members.is_idle,
       (select direction from swipes where swiper_id = members.id and item_id = $1)
     from items join members on members.id = items.owner_id`,
    [viewerItem.id],
  );
  const eligibleRows = rows.filter(
    (row) =>
      row.status === 'active' &&
      row.owner_id !== viewer.id &&
      (!category || row.category === category) &&
      2 * Math.min(row.value, viewerValue) >= Math.max(row.value, viewerValue) &&
      computeHaversineKm(location, row) <= radius,
  );
  return new Map(
    eligibleRows.map((row) => [
      row.id,
      {
        tier: [
          row.direction === 'want',
          !row.is_idle && !row.direction,
          !row.is_idle,
          true,
        ].indexOf(true),
        distanceKm: computeHaversineKm(location, row),
      },
    ]),
  );
}

async function postAndMatch(firstOwner, secondOwner) {
  const [firstItem, secondItem] = [
    await createTestItem(firstOwner),
    await createTestItem(secondOwner),
  ];
  await createTestItem(firstOwner);
  await swipeItem(firstOwner, secondItem);
  await swipeItem(secondOwner, firstItem);
}

// Few distinct offsets, so that owners share cells and lie at equal distances.
const offset = fc.constantFrom(0, 0, 0.01, -0.01, 0.04, -0.04, 0.3, -0.3, 1.2, -1.2);
const scenario = fc.record({
  radius: fc.constantFrom(5, 25, 60, 200, 200),
  category: fc.constantFrom(undefined, undefined, 'shoes'),
  viewerValue: fc.constantFrom(35, 80, 150),
  ownerStates: fc.array(
    fc.record({
      latOffset: offset,
      lngOffset: offset,
      isIdle: fc.boolean(),
      direction: fc.constantFrom(undefined, 'want', 'pass'),
    }),
    { minLength: OWNER_COUNT, maxLength: OWNER_COUNT },
  ),
});

it.each([
  ['a mid latitude', 52.52, 13.4, 1],
  ['the antimeridian from the west', -16.8, 179.995, 1],
  ['the antimeridian from the east', 65, -179.99, 2],
  ['the North Pole', 89.98, 10, 140],
  ['the South Pole', -89.2, 170, 60],
])(
  'pages like a brute-force filter at %s while others post and match',
  async (_description, lat, lng, lngScale) => {
    const location = await viewer.api.updateMe({ body: { lat, lng } });
    let laterPageCount = 0;

    await fc.assert(
      fc.asyncProperty(scenario, async (parameters) => {
        await server.queryRows('delete from swipes where item_id = $1', [viewerItem.id]);
        await viewer.api.updateItem({
          params: viewerItem,
          body: { value: parameters.viewerValue },
        });
        await Promise.all(
          parameters.ownerStates.map(async ({ latOffset, lngOffset, isIdle, direction }, index) => {
            const owner = owners[index];
            await owner.api.updateMe({
              body: {
                lat: Math.max(-90, Math.min(90, lat + latOffset)),
                lng: ((lng + lngOffset * lngScale + 540) % 360) - 180,
              },
            });
            if (direction) await swipeItem(owner, viewerItem, direction);
            // The first two owners post between pages, which would raise an idle owner's tier.
            if (isIdle && index > 1)
              await server.queryRows(
                "update members set last_active_at = '2020-01-01' where id = $1",
                [owner.id],
              );
          }),
        );
        await markIdleMembers(server.context);
        const initialDeck = await computeExpectedDeck(parameters, location);

        const cardIds = [];
        let cursor;
        do {
          const page = await viewer.api.getDeck({
            query: { radius: parameters.radius, category: parameters.category, cursor },
          });
          cardIds.push(...page.cards.map(({ id }) => id));
          cursor = page.nextCursor;
          if (cursor) {
            laterPageCount += 1;
            await postAndMatch(owners[0], owners[1]);
          }
        } while (cursor);

        const finalDeck = await computeExpectedDeck(parameters, location);
        expect(new Set(cardIds).size).toBe(cardIds.length);
        expect([...initialDeck.keys()].filter((id) => !cardIds.includes(id))).toEqual([]);
        expect(cardIds.filter((id) => !finalDeck.has(id))).toEqual([]);
        const sortKeys = cardIds
          .map((id) => finalDeck.get(id))
          .map(({ tier, distanceKm }) => tier * 1000 + Number(distanceKm.toFixed(4)));
        expect(sortKeys).toEqual(sortKeys.toSorted((first, second) => first - second));
      }),
      { seed: Math.round(lat), numRuns: 8, endOnFailure: true },
    );
    expect(laterPageCount).toBeGreaterThan(3);
  },
);
