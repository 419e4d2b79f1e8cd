import { findInvariantViolations } from '@fairsies/dev/testing/matchingInvariants';
import {
  createTestItem,
  createTestMatch,
  createTestMember,
  createTestModerator,
  signInTestMember,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(async () => expect(await findInvariantViolations(server)).toEqual({}));
const moderator = await createTestModerator(server);
const reporters = await Promise.all([1, 2, 3, 4].map(() => createTestMember(server)));

let owner, partner, item, match;
beforeEach(async () => {
  await server.queryRows('delete from reports');
  ({
    firstMember: owner,
    secondMember: partner,
    firstItem: item,
    match,
  } = await createTestMatch(server));
});

const reportItem = ({ api }) =>
  api.createReport({
    body: {
      targetMemberId: owner.id,
      targetItemId: item.id,
      reason: 'asking_for_money',
      note: 'Wants €20',
    },
  });
const getItemStatus = async (itemId = item.id) =>
  (await server.queryRows('select status from items where id = $1', [itemId]))[0].status;
const listReports = async (status) =>
  (await moderator.api.listReports({ query: { status } })).reports;
const listMatchStatuses = async () =>
  (await partner.api.listMatches()).matches.map(({ status }) => status);

describe('block', () => {
  it('cancels the match and deletes the wants, so that unblocking forms no match', async () => {
    await partner.api.createBlock({ body: { blockedId: owner.id } });
    expect((await partner.api.listBlocks()).blocks).toMatchObject([
      { member: { id: owner.id, displayName: 'Ana' } },
    ]);
    expect((await owner.api.listBlocks()).blocks).toEqual([]);

    await partner.api.deleteBlock({ params: { blockedId: owner.id } });

    expect(await listMatchStatuses()).toEqual(['cancelled']);
    expect((await owner.api.listItems()).items).toMatchObject([{ status: 'active', wantCount: 0 }]);
    expect((await owner.api.listWants()).wants).toEqual([]);
  });

  it('refuses the own id and an unknown id', async () => {
    await expect(owner.api.createBlock({ body: { blockedId: owner.id } })).rejects.toMatchObject({
      statusCode: 400,
    });
    await expect(owner.api.createBlock({ body: { blockedId: item.id } })).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

describe('reports', () => {
  it('lists a report with its member, item, reason and note', async () => {
    await reportItem(partner);

    expect(await listReports()).toMatchObject([
      {
        reason: 'asking_for_money',
        note: 'Wants €20',
        targetMember: { displayName: 'Ana', status: 'active' },
        targetItem: { title: 'Wool coat' },
      },
    ]);
  });

  it('returns 404 when the item belongs to another member than the target', async () => {
    await expect(
      partner.api.createReport({
        body: { targetMemberId: moderator.id, targetItemId: item.id, reason: 'spam' },
      }),
    ).rejects.toMatchObject({ statusCode: 404 });
  });

  it('hides an item at three distinct reporters, and its owner cannot unhide it', async () => {
    await Promise.all([0, 0, 0, 1].map((index) => reportItem(reporters[index])));
    expect(await getItemStatus()).toBe('matched');

    await reportItem(reporters[2]);

    expect(await getItemStatus()).toBe('hidden');
    expect(await partner.api.getMatch({ params: match })).toMatchObject({
      status: 'cancelled',
      theirItem: null,
    });
    await expect(
      owner.api.updateItem({ params: item, body: { status: 'active' } }),
    ).rejects.toMatchObject({ code: 'ITEM_LOCKED' });
  });

  it('restores and matches an auto-hidden item once fewer than three reports are open', async () => {
    await Promise.all(reporters.map(reportItem));
    const [firstReport, secondReport] = await listReports();

    await moderator.api.dismissReport({ params: firstReport });
    expect(await getItemStatus()).toBe('hidden');
    await moderator.api.dismissReport({ params: secondReport });

    expect(await listMatchStatuses()).toEqual(['open', 'cancelled']);
    await expect(moderator.api.dismissReport({ params: firstReport })).rejects.toMatchObject({
      code: 'REPORT_CLOSED',
    });
  });
});

describe('moderator actions', () => {
  it('keeps a hidden item hidden through a later dismissal, until it is restored', async () => {
    await reportItem(reporters[0]);
    await moderator.api.hideItem({ params: item });
    await reportItem(reporters[1]);
    await moderator.api.dismissReport({ params: (await listReports())[0] });
    expect(await listReports('actioned')).toMatchObject([{ targetItem: { status: 'hidden' } }]);

    await moderator.api.restoreItem({ params: item });

    expect(await getItemStatus()).toBe('matched');
  });

  it('restores paused and swapped items to those statuses', async () => {
    for (const { api } of [owner, partner]) await api.markMatchSwapped({ params: match });
    const pausedItem = await owner.api.updateItem({
      params: await createTestItem(owner),
      body: { status: 'paused' },
    });

    for (const params of [item, pausedItem]) {
      await moderator.api.hideItem({ params });
      await moderator.api.hideItem({ params });
      await moderator.api.restoreItem({ params });
    }

    expect([await getItemStatus(), await getItemStatus(pausedItem.id)]).toEqual([
      'swapped',
      'paused',
    ]);
  });

  it('suspends a member, and matches their items again on reinstatement', async () => {
    const socket = await connectTestSocket(server, owner.token);
    await reportItem(partner);

    await moderator.api.suspendMember({ params: owner });

    await expect.poll(() => socket.connected).toBe(false);
    expect((await (await signInTestMember(server, owner.email)).api.getMe()).status).toBe(
      'suspended',
    );
    expect(await listMatchStatuses()).toEqual(['cancelled']);
    expect(await listReports()).toEqual([]);

    await moderator.api.reinstateMember({ params: owner });
    expect(await listMatchStatuses()).toEqual(['open', 'cancelled']);
  });
});
