import {
  createTestItem,
  createTestMember,
  createTestModerator,
  swipeItem,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { markIdleMembers } from '../members/activityService';

const server = await startTestServer();
afterAll(() => server.close());

// Each test has its own longitude, over 200 km from the others.
let lng = -170;
beforeEach(() => {
  lng += 10;
});

const createMemberAt = (northKm, profile) =>
  createTestMember(server, { lat: 0.005 + northKm / 111.195, lng, ...profile });

async function createItemAt(northKm, title, fields, profile) {
  const owner = await createMemberAt(northKm, profile);
  return { ...(await createTestItem(owner, { title, ...fields })), owner };
}

async function listTitles(viewer, query) {
  return (await viewer.api.getDeck({ query })).cards.map(({ title }) => title);
}

it('shows every value and currency to a viewer without an active item', async () => {
  const viewer = await createMemberAt(0);
  await viewer.api.updateItem({ params: await createTestItem(viewer), body: { status: 'paused' } });
  await createItemAt(1, 'Keyring', { value: 1 });
  await createItemAt(10, 'Piano', { value: 5000 }, { country: 'US', displayName: 'Ben' });

  expect((await viewer.api.getDeck()).cards).toMatchObject([
    { title: 'Keyring', distanceKm: 1, fairFor: null },
    { title: 'Piano', distanceKm: 10, currency: 'USD', owner: { displayName: 'Ben' } },
  ]);
});

it('shows only fair items, each with the closest own item', async () => {
  const viewer = await createMemberAt(0);
  const owner = await createMemberAt(1);
  for (const value of [80, 100, 1000]) await createTestItem(viewer, { value });
  for (const value of [39, 40, 95, 200, 201, 499, 500]) await createTestItem(owner, { value });
  await createItemAt(1, 'Other currency', { value: 80 }, { country: 'US' });

  const { cards } = await viewer.api.getDeck();

  expect(Object.fromEntries(cards.map(({ value, fairFor }) => [value, fairFor.value]))).toEqual({
    40: 80,
    95: 100,
    200: 100,
    500: 1000,
  });
});

it('excludes own, swiped, paused, blocked and suspended items', async () => {
  const viewer = await createMemberAt(0);
  await createTestItem(viewer);
  const [swiped, paused, blocked, blocking, suspended] = await Promise.all(
    ['Swiped', 'Paused', 'Blocked', 'Blocking', 'Suspended', 'Visible'].map((title) =>
      createItemAt(1, title),
    ),
  );
  await swipeItem(viewer, swiped, 'pass');
  await paused.owner.api.updateItem({ params: paused, body: { status: 'paused' } });
  await viewer.api.createBlock({ body: { blockedId: blocked.owner.id } });
  await blocking.owner.api.createBlock({ body: { blockedId: viewer.id } });
  await (await createTestModerator(server)).api.suspendMember({ params: suspended.owner });

  expect(await listTitles(viewer)).toEqual(['Visible']);
});

it('filters by category and radius, also after an edit', async () => {
  const viewer = await createMemberAt(0);
  await createItemAt(3, 'Near coat');
  await createItemAt(40, 'Far boots', { category: 'shoes' });
  const editedItem = await createItemAt(20, 'Edited');
  await editedItem.owner.api.updateItem({
    params: editedItem,
    body: { category: 'shoes', value: 9000 },
  });

  expect(await listTitles(viewer)).toEqual(['Near coat', 'Edited']);
  expect(await listTitles(viewer, { radius: 5 })).toEqual(['Near coat']);
  expect(await listTitles(viewer, { radius: 50, category: 'shoes' })).toEqual([
    'Edited',
    'Far boots',
  ]);
  await createTestItem(viewer, { value: 9000 });
  expect(await listTitles(viewer)).toEqual(['Edited']);
});

it('orders would-match cards, then recent owners, then idle owners, without marking them', async () => {
  const viewer = await createMemberAt(0);
  const ownItem = await createTestItem(viewer);
  const idleItem = await createItemAt(1, 'Idle');
  await createItemAt(9, 'Recent far');
  await createItemAt(4, 'Recent near');
  await swipeItem((await createItemAt(20, 'Would match')).owner, ownItem);
  await server.queryRows(
    "update members set last_active_at = now() - interval '8 days' where id = $1",
    [idleItem.owner.id],
  );
  await markIdleMembers(server.context);

  const { cards } = await viewer.api.getDeck();
  expect(cards.map(({ title }) => title)).toEqual([
    'Would match',
    'Recent near',
    'Recent far',
    'Idle',
  ]);
  expect(Object.keys(cards[0])).toEqual(Object.keys(cards[1]));

  await idleItem.owner.api.listItems();
  expect(await listTitles(viewer)).toEqual(['Would match', 'Idle', 'Recent near', 'Recent far']);
});

it("moves an item behind the other recent ones while its owner has passed on all the viewer's fair items", async () => {
  const viewer = await createMemberAt(0);
  const fairItems = [await createTestItem(viewer), await createTestItem(viewer)];
  await createTestItem(viewer, { value: 5000 });
  const { owner } = await createItemAt(1, 'Near');
  await createItemAt(9, 'Far');

  await swipeItem(owner, fairItems[0], 'pass');
  expect(await listTitles(viewer)).toEqual(['Near', 'Far']);
  await swipeItem(owner, fairItems[1], 'pass');
  expect(await listTitles(viewer)).toEqual(['Far', 'Near']);
  await createTestItem(viewer);
  expect(await listTitles(viewer)).toEqual(['Near', 'Far']);
});

it('gives equal whole distances, from three positions, for two homes in one cell', async () => {
  const viewer = await createMemberAt(0);
  await createItemAt(0, 'First home', {}, { lat: 0.0501, lng: lng + 0.0001 });
  await createItemAt(0, 'Second home', {}, { lat: 0.0599, lng: lng + 0.0099 });

  for (const [lat, lngOffset, expectedKm] of [
    [0.001, 0.001, 6],
    [0.121, 0.051, 10],
    [0.051, -0.079, 9],
  ]) {
    await viewer.api.updateMe({ body: { lat, lng: lng + lngOffset } });
    const { cards } = await viewer.api.getDeck();
    expect(cards.map(({ distanceKm }) => distanceKm)).toEqual([expectedKm, expectedKm]);
    expect(JSON.stringify(cards)).not.toMatch(/"(lat|lng|cellId|city)"/);
  }
});

it('finds the next radius step that has cards', async () => {
  const viewer = await createMemberAt(0);
  await Promise.all([70, 90, 150].map((northKm) => createItemAt(northKm, 'Coat')));

  expect(await viewer.api.getWiderRadius()).toEqual({
    widerRadius: { radiusKm: 100, itemCount: 2 },
  });
  expect(await viewer.api.getWiderRadius({ query: { category: 'toys' } })).toEqual({
    widerRadius: null,
  });
});

it('counts the nearby items that are fair for a value, swiped ones too', async () => {
  const viewer = await createMemberAt(0);
  const [wantedItem] = await Promise.all(
    [40, 160, 161].map((value) => createItemAt(2, 'Coat', { value })),
  );
  await swipeItem(viewer, wantedItem);

  expect(await viewer.api.getFairCount({ query: { value: 80 } })).toEqual({ itemCount: 2 });
});

it.each([
  [{ cursor: 'abc' }, 'cursor'],
  [{ category: 'cars' }, 'category'],
  [{ radius: 4 }, 'radius'],
  [{ radius: 201 }, 'radius'],
  [{ radius: 'far' }, 'radius'],
])('returns 400 that names the cause for %j', async (query, expectedWord) => {
  const viewer = await createMemberAt(0);

  await expect(viewer.api.getDeck({ query })).rejects.toMatchObject({
    statusCode: 400,
    message: expect.stringContaining(expectedWord),
  });
});
