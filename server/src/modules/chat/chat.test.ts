import { randomUUID } from 'node:crypto';

import { createTestMatch, signInTestMember } from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

let sender, recipient, match;
beforeEach(async () => {
  ({ firstMember: sender, secondMember: recipient, match } = await createTestMatch(server));
});

const sendMessage = (body, clientId = randomUUID()) =>
  sender.api.sendMessage({ params: match, body: { clientId, body } });
const listMessages = (query) => recipient.api.listMessages({ params: match, query });

it('acknowledges message:send and emits it to every device of both members', async () => {
  const devices = [
    sender,
    recipient,
    await signInTestMember(server, sender.email),
    await signInTestMember(server, recipient.email),
  ];
  const sockets = await Promise.all(devices.map(({ token }) => connectTestSocket(server, token)));
  onTestFinished(() => sockets.forEach((socket) => socket.close()));
  const clientId = randomUUID();

  const acknowledgement = await sockets[0].emitWithAck('message:send', {
    matchId: match.id,
    clientId,
    body: 'Hello',
  });

  expect(acknowledgement).toMatchObject({
    ok: true,
    message: { clientId, sequence: 1, body: 'Hello' },
  });
  for (const { events } of sockets)
    await expect
      .poll(() => events)
      .toEqual([{ name: 'message:new', payload: acknowledgement.message }]);
});

it('stores one message per clientId, and confirms a replay after the match closed', async () => {
  const clientId = randomUUID();
  const [message] = await Promise.all([
    sendMessage('Hello', clientId),
    sendMessage('Hello', clientId),
  ]);
  await recipient.api.cancelMatch({ params: match });

  expect(await sendMessage('Hello', clientId)).toEqual(message);
  await expect(sendMessage('Again')).rejects.toMatchObject({
    statusCode: 409,
    message: 'This match is closed',
  });
  expect((await listMessages()).messages).toEqual([message]);
});

it('keeps a swapped chat writable until a block, and read-only after unblocking', async () => {
  for (const { api } of [sender, recipient]) await api.markMatchSwapped({ params: match });
  expect((await sendMessage('Thanks')).sequence).toBe(1);

  await recipient.api.createBlock({ body: { blockedId: sender.id } });
  await recipient.api.deleteBlock({ params: { blockedId: sender.id } });

  await expect(sendMessage('Again')).rejects.toMatchObject({ code: 'MATCH_CLOSED' });
});

it.each(['👩‍👩‍👧 🇩🇪', 'שלום עולם', `"it's" <script>alert(1)</script>\n$1 \\`, '😀'.repeat(1000)])(
  'returns message %# as typed',
  async (body) => {
    await sendMessage(body);

    expect((await listMessages()).messages[0].body).toBe(body);
  },
);

it.each([
  ['x'.repeat(1001), 'A message can have at most 1,000 characters'],
  [' \n ', "A message can't be empty"],
])('returns 400 for invalid message %#', async (body, message) => {
  await expect(sendMessage(body)).rejects.toMatchObject({ statusCode: 400, message });
});

it('delivers a message with a payment phrase and flags it for both members', async () => {
  expect((await sendMessage('I could pay 20')).hasMoneyReminder).toBe(true);
  await sendMessage('Meet at 5');

  expect((await listMessages()).messages.map(({ hasMoneyReminder }) => hasMoneyReminder)).toEqual([
    true,
    false,
  ]);
});

it('numbers parallel messages without gaps, and pages in both directions', async () => {
  for (let batch = 0; batch < 21; batch++)
    await Promise.all(Array.from({ length: 10 }, () => sendMessage('Hello')));
  const describePage = async (query) => {
    const { messages, hasMore } = await listMessages(query);
    return [messages[0]?.sequence, messages.length, hasMore];
  };

  expect(await describePage()).toEqual([161, 50, true]);
  expect(await describePage({ before: 51 })).toEqual([1, 50, false]);
  expect(await describePage({ since: 0 })).toEqual([1, 200, true]);
  expect(await describePage({ since: 200 })).toEqual([201, 10, false]);
  expect(await describePage({ since: 2 ** 31 - 1 })).toEqual([undefined, 0, false]);
});

it('counts unread messages for the recipient only, and never raises the count on a stale read', async () => {
  for (const body of ['One', 'Two', 'Three']) await sendMessage(body);
  const readUpTo = async (sequence) => {
    await recipient.api.markMatchRead({ params: match, body: { sequence } });
    return (await recipient.api.getMatch({ params: match })).unreadCount;
  };

  expect((await sender.api.listMatches()).matches).toMatchObject([
    { unreadCount: 0, lastMessage: { body: 'Three' } },
  ]);
  expect([await readUpTo(0), await readUpTo(2), await readUpTo(1), await readUpTo(3)]).toEqual([
    3, 1, 1, 0,
  ]);
});
