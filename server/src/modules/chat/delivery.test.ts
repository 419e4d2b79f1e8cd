import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createTestEnvironment } from '@fairsies/dev/testing/testEnvironment';
import { createTestMatch, signInTestMember } from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

const MESSAGE_COUNT = 1000;

/** Appends the next live message, and catches up by `since` after a gap or a reconnect. */
async function connectRecipientDevice(server, device, match) {
  const socket = await connectTestSocket(server, device.token);
  const bodies = [];
  let pendingWork = Promise.resolve();

  async function fetchMissedMessages() {
    const { messages, hasMore } = await device.api.listMessages({
      params: match,
      query: { since: bodies.length },
    });
    bodies.push(...messages.map(({ body }) => body));
    if (hasMore) await fetchMissedMessages();
  }
  function handleMessage(message) {
    pendingWork = pendingWork.then(async () => {
      if (message?.sequence === bodies.length + 1) bodies.push(message.body);
      // A fetch fails only while the server is down, and the reconnect repeats it.
      else if (!message || message.sequence > bodies.length)
        await Promise.allSettled([fetchMissedMessages()]);
    });
  }
  socket.on('message:new', handleMessage).on('connect', handleMessage);
  return { socket, bodies };
}

it(
  'delivers 1,000 messages once and in order to two devices, across disconnects and a restart',
  { timeout: 240_000 },
  async () => {
    const sharedEnvironment = await createTestEnvironment();
    let server = await startTestServer({ sharedEnvironment });
    const { firstMember, secondMember, match } = await createTestMatch(server);
    const senderSocket = await connectTestSocket(server, firstMember.token);
    const devices = [
      await connectRecipientDevice(server, secondMember, match),
      await connectRecipientDevice(
        server,
        await signInTestMember(server, secondMember.email),
        match,
      ),
    ];
    const sockets = [senderSocket, ...devices.map(({ socket }) => socket)];
    onTestFinished(async () => {
      sockets.forEach((socket) => socket.close());
      await server.close();
      await sharedEnvironment.close();
    });

    async function sendUntilAcknowledged(message) {
      for (;;) {
        const [{ value }] = await Promise.allSettled([
          senderSocket.timeout(5000).emitWithAck('message:send', message),
        ]);
        if (value?.ok) return;
        await setTimeout(10);
      }
    }

    const expectedBodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index}`);
    const socketIndexes = fc.sample(fc.nat(50), {
      seed: 7,
      numRuns: MESSAGE_COUNT,
      unbiased: true,
    });
    for (const [index, body] of expectedBodies.entries()) {
      const delivery = sendUntilAcknowledged({ matchId: match.id, clientId: randomUUID(), body });
      sockets[socketIndexes[index]]?.io.engine.close();
      if (index === MESSAGE_COUNT / 2) {
        await server.close();
        server = await startTestServer({
          sharedEnvironment,
          environment: { PORT: new URL(server.url).port },
        });
      }
      await delivery;
    }

    for (const { bodies } of devices) await expect.poll(() => bodies).toEqual(expectedBodies);
  },
);
