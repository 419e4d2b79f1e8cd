import { findInvariantViolations } from '@fairsies/dev/testing/matchingInvariants';
import {
  createTestItem,
  createTestMatch,
  createTestMember,
  swipeItem,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(async () => expect(await findInvariantViolations(server)).toEqual({}));

const createMembers = (count) =>
  Promise.all(Array.from({ length: count }, () => createTestMember(server)));
const listItemStatuses = async ({ api }) =>
  (await api.listItems()).items.map(({ status }) => status);
const listOpenMatches = async ({ api }) =>
  (await api.listMatches()).matches.filter(({ status }) => status === 'open');
const updateItem = ({ api }, item, body) => api.updateItem({ params: item, body });

async function createMutualWants([firstMember, secondMember], firstValue, secondValue) {
  const firstItem = await createTestItem(firstMember, { value: firstValue });
  const secondItem = await createTestItem(secondMember, { value: secondValue });
  await swipeItem(firstMember, secondItem);
  const { match } = await swipeItem(secondMember, firstItem);
  return { firstItem, secondItem, match };
}

describe('formation', () => {
  it('emits match:new to both members, each from their own viewpoint', async () => {
    const members = await createMembers(2);
    const sockets = await Promise.all(members.map(({ token }) => connectTestSocket(server, token)));
    onTestFinished(() => sockets.forEach((socket) => socket.close()));

    await createMutualWants(members, 80, 60);

    await expect
      .poll(() => sockets.map(({ events }) => events))
      .toMatchObject([
        [
          {
            name: 'match:new',
            payload: {
              myItem: { value: 80 },
              theirItem: { value: 60 },
              otherMember: { id: members[1].id },
            },
          },
        ],
        [
          {
            name: 'match:new',
            payload: {
              myItem: { value: 60 },
              theirItem: { value: 80 },
              otherMember: { id: members[0].id },
            },
          },
        ],
      ]);
  });

  it.each([
    [100, 50, true],
    [100, 200, true],
    [101, 50, false],
    [80, 5, false],
  ])('values %i and %i match: %s', async (firstValue, secondValue, expected) => {
    const { match } = await createMutualWants(await createMembers(2), firstValue, secondValue);

    expect(match !== null).toBe(expected);
  });

  it('never matches across currencies', async () => {
    const members = [
      await createTestMember(server),
      await createTestMember(server, { country: 'CH' }),
    ];

    expect((await createMutualWants(members, 80, 80)).match).toBeNull();
  });

  it.each([
    [[40, 120, 70], 70],
    [[90, 70], 90],
    [[70, 90], 70],
  ])('for a value of 80 and wants on %j, picks %i', async (wantedValues, expectedValue) => {
    const [firstMember, secondMember] = await createMembers(2);
    for (const value of wantedValues)
      await swipeItem(secondMember, await createTestItem(firstMember, { value }));

    const { match } = await swipeItem(
      firstMember,
      await createTestItem(secondMember, { value: 80 }),
    );

    expect(match.myItem.value).toBe(expectedValue);
  });

  it('matches when a value edit makes the pair fair', async () => {
    const members = await createMembers(2);
    const { firstItem } = await createMutualWants(members, 30, 100);

    expect((await updateItem(members[0], firstItem, { value: 60 })).status).toBe('matched');
  });

  it('deletes a want when the value passes twice the wanted value, also in steps', async () => {
    const members = await createMembers(2);
    const { firstItem } = await createMutualWants(members, 5, 80);

    expect((await updateItem(members[0], firstItem, { value: 10 })).wantCount).toBe(1);
    for (const value of [20, 40, 80])
      expect(await updateItem(members[0], firstItem, { value })).toMatchObject({
        status: 'active',
        wantCount: 0,
      });
    expect((await members[1].api.getDeck()).cards[0].id).toBe(firstItem.id);
  });

  it('has a database constraint against a second open match on either side', async () => {
    const { match, firstMember } = await createTestMatch(server);
    const spareItem = await createTestItem(firstMember);

    await expect(
      server.queryRows(
        'insert into matches (member_a_id, item_a_id, member_b_id, item_b_id) select member_b_id, $2, member_a_id, item_a_id from matches where id = $1',
        [match.id, spareItem.id],
      ),
    ).rejects.toMatchObject({ constraint: 'open_match_items_pkey' });
  });
});

describe('closure', () => {
  it('becomes swapped when both members mark it', async () => {
    const { firstMember, secondMember, firstItem, match } = await createTestMatch(server);

    await firstMember.api.markMatchSwapped({ params: match });
    expect(await firstMember.api.markMatchSwapped({ params: match })).toMatchObject({
      status: 'open',
      swappedByMe: true,
      swappedByOther: false,
    });
    expect((await secondMember.api.markMatchSwapped({ params: match })).status).toBe('swapped');

    expect([await listItemStatuses(firstMember), await listItemStatuses(secondMember)]).toEqual([
      ['swapped'],
      ['swapped'],
    ]);
    await expect(firstMember.api.cancelMatch({ params: match })).rejects.toMatchObject({
      code: 'MATCH_CLOSED',
    });
    await expect(updateItem(firstMember, firstItem, { status: 'active' })).rejects.toMatchObject({
      code: 'ITEM_LOCKED',
    });
  });

  it("cancels over one member's mark, and turns the canceller's want into a pass", async () => {
    const { firstMember, secondMember, match } = await createTestMatch(server);
    await firstMember.api.markMatchSwapped({ params: match });

    expect((await secondMember.api.cancelMatch({ params: match })).status).toBe('cancelled');

    expect([await listItemStatuses(firstMember), await listItemStatuses(secondMember)]).toEqual([
      ['active'],
      ['active'],
    ]);
    expect((await secondMember.api.listWants()).wants).toEqual([]);
    expect((await firstMember.api.listWants()).wants).toHaveLength(1);
    await expect(secondMember.api.markMatchSwapped({ params: match })).rejects.toMatchObject({
      message: 'This match is closed',
    });
  });

  it.each([
    ['cancel', ({ secondMember, match }) => secondMember.api.cancelMatch({ params: match })],
    [
      'block',
      ({ secondMember, firstMember }) =>
        secondMember.api.createBlock({ body: { blockedId: firstMember.id } }),
    ],
    [
      'item deletion',
      ({ secondMember, secondItem }) => secondMember.api.deleteItem({ params: secondItem }),
    ],
    ['account deletion', ({ secondMember }) => secondMember.api.deleteMe()],
  ])('matches the freed item again after %s', async (_description, closeMatch) => {
    const testMatch = await createTestMatch(server);
    const { firstMember, firstItem, match } = testMatch;
    const thirdMember = await createTestMember(server);
    await swipeItem(thirdMember, firstItem);
    await swipeItem(firstMember, await createTestItem(thirdMember));

    await closeMatch(testMatch);

    expect((await firstMember.api.getMatch({ params: match })).status).toBe('cancelled');
    expect(await listOpenMatches(firstMember)).toMatchObject([
      { otherMember: { id: thirdMember.id } },
    ]);
  });
});

describe('concurrent requests', () => {
  it.each([
    [
      'wants',
      async (members, items) =>
        members.map((member, index) => () => swipeItem(member, items[1 - index])),
    ],
    [
      'resumes',
      async (members, items) => {
        for (const [index, member] of members.entries()) {
          await updateItem(member, items[index], { status: 'paused' });
          await swipeItem(member, items[1 - index]);
        }
        return members.map(
          (member, index) => () => updateItem(member, items[index], { status: 'active' }),
        );
      },
    ],
    [
      'value edits',
      async (members, items) => {
        for (const [index, member] of members.entries())
          await updateItem(member, items[index], { value: [1000, 5000][index] });
        for (const [index, member] of members.entries()) await swipeItem(member, items[1 - index]);
        return members.map(
          (member, index) => () => updateItem(member, items[index], { value: 100 }),
        );
      },
    ],
  ])('forms exactly one match from two simultaneous %s', async (_description, prepareRequests) => {
    const members = await createMembers(2);

    for (let round = 0; round < 20; round++) {
      const requests = await prepareRequests(
        members,
        await Promise.all(members.map((member) => createTestItem(member))),
      );
      await Promise.all(requests.map((sendRequest) => sendRequest()));
    }

    expect(await listOpenMatches(members[0])).toHaveLength(20);
  });

  it('gives a contested item to one of eight members', async () => {
    const [owner, ...rivals] = await createMembers(9);
    const item = await createTestItem(owner);
    for (const rival of rivals) await swipeItem(owner, await createTestItem(rival));

    const results = await Promise.all(rivals.map((rival) => swipeItem(rival, item)));

    expect(results.filter(({ match }) => match)).toHaveLength(1);
  });
});

it('lists a match as unseen until one device marks it, and counts it until the chat opens', async () => {
  const { firstMember, secondMember, match } = await createTestMatch(server);
  expect(await firstMember.api.getMatchSummary()).toMatchObject({
    badgeCount: 1,
    unseenMatches: [{ id: match.id }],
  });

  await firstMember.api.markMatchSeen({ params: match });
  expect(await firstMember.api.getMatchSummary()).toEqual({ badgeCount: 1, unseenMatches: [] });

  await firstMember.api.markMatchRead({ params: match, body: { sequence: 0 } });
  expect((await firstMember.api.getMatchSummary()).badgeCount).toBe(0);
  expect((await secondMember.api.getMatchSummary()).unseenMatches).toHaveLength(1);
});
