import { randomUUID } from 'node:crypto';

import {
  createTestItem,
  createTestMatch,
  createTestMember,
  swipeItem,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

let swiper, owner, item;
beforeEach(async () => {
  [swiper, owner] = await Promise.all([createTestMember(server), createTestMember(server)]);
  item = await createTestItem(owner);
});

const createWant = (itemId, fields) => ({
  itemId,
  direction: 'want',
  clientId: randomUUID(),
  ...fields,
});
const sendSwipes = async (...swipes) =>
  (await swiper.api.recordSwipes({ body: { swipes } })).results;
const listWantIds = async () => (await swiper.api.listWants()).wants.map(({ id }) => id);

describe('POST /swipes', () => {
  it('returns one result per swipe, and unavailable items do not fail the batch', async () => {
    const ownItem = await createTestItem(swiper);
    const deletedItem = await createTestItem(owner);
    await owner.api.deleteItem({ params: deletedItem });
    const blocker = await createTestMember(server);
    const blockedItem = await createTestItem(blocker);
    await blocker.api.createBlock({ body: { blockedId: swiper.id } });

    const results = await sendSwipes(
      ...[ownItem.id, deletedItem.id, blockedItem.id, randomUUID(), item.id, item.id].map((id) =>
        createWant(id),
      ),
    );

    expect(results.map(({ status }) => status)).toEqual([
      ...Array(4).fill('unavailable'),
      'recorded',
      'duplicate',
    ]);
    expect(await listWantIds()).toEqual([item.id]);
  });

  it('reports the same match for a replay, also after a cancellation', async () => {
    await swipeItem(owner, await createTestItem(swiper));
    const want = createWant(item.id, { clientId: undefined });
    const [{ match }] = await sendSwipes(want);

    expect(await sendSwipes(want)).toMatchObject([
      { status: 'duplicate', match: { id: match.id, status: 'open' } },
    ]);
    await swiper.api.cancelMatch({ params: match });
    expect(await sendSwipes(want)).toMatchObject([
      { status: 'duplicate', match: { id: match.id, status: 'cancelled' } },
    ]);
    expect((await swiper.api.listMatches()).matches).toHaveLength(1);
  });

  it('matches the wants of one batch in their order', async () => {
    await swipeItem(owner, await createTestItem(swiper, { value: 80 }));
    const fartherItem = await createTestItem(owner, { value: 150 });

    const results = await sendSwipes(createWant(fartherItem.id), createWant(item.id));

    expect(results.map(({ match }) => match?.theirItem.value)).toEqual([150, undefined]);
  });

  it('does not record a queued want whose item has more than doubled in value', async () => {
    expect(await sendSwipes(createWant(item.id, { seenValue: 39 }))).toMatchObject([
      { status: 'unavailable' },
    ]);
    expect(await sendSwipes(createWant(item.id, { seenValue: 40 }))).toMatchObject([
      { status: 'recorded' },
    ]);

    await owner.api.updateItem({ params: item, body: { value: 81 } });
    expect(await listWantIds()).toEqual([]);
  });

  it('returns 400 for 101 swipes and records none', async () => {
    await expect(sendSwipes(...Array(101).fill(createWant(item.id)))).rejects.toMatchObject({
      statusCode: 400,
      message: 'A batch can have at most 100 swipes',
    });
    expect(await listWantIds()).toEqual([]);
  });
});

describe('DELETE /swipes/:itemId', () => {
  it('ignores a late replay of the undone swipe, and of the undo', async () => {
    const want = createWant(item.id);
    const undo = { params: { itemId: item.id }, query: { clientId: randomUUID() } };
    await sendSwipes(want);
    await swiper.api.deleteSwipe(undo);

    await sendSwipes(want);
    expect(await listWantIds()).toEqual([]);

    await sendSwipes(createWant(item.id));
    await swiper.api.deleteSwipe(undo);
    expect(await listWantIds()).toEqual([item.id]);
  });

  it('returns 409 for a want in an open match', async () => {
    const { firstMember, secondItem, match } = await createTestMatch(server);

    await expect(
      firstMember.api.deleteSwipe({ params: { itemId: secondItem.id } }),
    ).rejects.toMatchObject({ code: 'WANT_MATCHED' });
    expect((await firstMember.api.listWants()).wants).toMatchObject([
      { id: secondItem.id, isAvailable: false, openMatchId: match.id },
    ]);
  });
});

describe('wants', () => {
  it('pages the wants of one batch newest first', async () => {
    const itemIds = [item.id];
    while (itemIds.length < 35) itemIds.push((await createTestItem(owner)).id);
    await sendSwipes(...itemIds.map((id) => createWant(id)));

    const firstPage = await swiper.api.listWants();
    const secondPage = await swiper.api.listWants({ query: { cursor: firstPage.nextCursor } });

    expect([...firstPage.wants, ...secondPage.wants].map(({ id }) => id)).toEqual(
      itemIds.toReversed(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  it('hints at the value that is fair for the most uncovered wants', async () => {
    await createTestItem(swiper, { value: 5 });
    for (const value of [4, 5, 6, 7, 8, 30, 60, 120, 900])
      await swipeItem(swiper, await createTestItem(owner, { value }));

    expect((await swiper.api.getListingHint()).hint).toEqual({
      value: 60,
      currency: 'EUR',
      wantCount: 3,
    });
    await createTestItem(swiper, { value: 60 });
    expect((await swiper.api.getListingHint()).hint).toEqual({
      value: 900,
      currency: 'EUR',
      wantCount: 1,
    });
    await createTestItem(swiper, { value: 900 });
    expect((await swiper.api.getListingHint()).hint).toBeNull();
  });
});
