import { randomUUID } from 'node:crypto';

import { waitForJobs } from '@fairsies/dev/testing/databaseDump';
import {
  createTestItem,
  createTestMatch,
  createTestMember,
  swipeItem,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

const pushGateway = { register: vi.fn(), unregister: vi.fn(), send: vi.fn() };
const server = await startTestServer({ pushGateway });
afterAll(() => server.close());

let sender, recipient, match, target;
beforeEach(async () => {
  vi.resetAllMocks();
  ({ firstMember: sender, secondMember: recipient, match } = await createTestMatch(server));
  target = { platform: 'web', pushHandle: randomUUID() };
  await recipient.api.setPushHandle({ body: target });
});

/** Sends a message and forms a second match, and returns the titles that were pushed. */
async function triggerNotifications() {
  await sender.api.sendMessage({ params: match, body: { clientId: randomUUID(), body: 'Hello' } });
  await swipeItem(recipient, await createTestItem(sender));
  await swipeItem(sender, await createTestItem(recipient));
  await waitForJobs(server);
  return pushGateway.send.mock.calls.map(([, { title }]) => title).sort();
}

it.each([
  [{}, ['Ana', "It's a match!"]],
  [{ notifyOnMatch: false }, ['Ana']],
  [{ notifyOnMessage: false }, ["It's a match!"]],
])('with the settings %j pushes %j', async (settings, expectedTitles) => {
  await recipient.api.updateMe({ body: settings });

  expect(await triggerNotifications()).toEqual(expectedTitles);
  expect(pushGateway.register.mock.calls).toEqual([[target]]);
});

it('unregisters the handle on sign-out', async () => {
  await recipient.api.deleteSession();
  await sender.api.sendMessage({ params: match, body: { clientId: randomUUID(), body: 'Hello' } });
  await waitForJobs(server);

  expect(pushGateway.unregister.mock.calls).toEqual([[target]]);
  expect(pushGateway.send).not.toHaveBeenCalled();
});

it('stops pushing to a phone that another account has registered', async () => {
  await (await createTestMember(server)).api.setPushHandle({ body: target });

  expect(await triggerNotifications()).toEqual([]);
});

it('still matches and delivers when the gateway fails', async () => {
  pushGateway.send.mockRejectedValue(new Error('Gateway unavailable'));

  await triggerNotifications();

  expect(pushGateway.send).toHaveBeenCalledWith(target, {
    title: 'Ana',
    body: 'Hello',
    data: { matchId: match.id },
  });
  expect((await recipient.api.listMatches()).matches).toMatchObject([
    { status: 'open' },
    { unreadCount: 1 },
  ]);
});
