import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import { createApiClient } from '@fairsies/contract';
import { fixedSuggester } from '@fairsies/dev/server/fixedSuggester';
import { createTestEnvironment, findFreePort } from '@fairsies/dev/testing/testEnvironment';
import {
  createTestMatch,
  createTestMember,
  signInTestMember,
  uploadTestPhoto,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

describe('two servers that migrate one database together', async () => {
  const sharedEnvironment = await createTestEnvironment();
  const servers = await Promise.all(
    [1, 2].map(() => startTestServer({ sharedEnvironment, rateLimits: { codesPerAddress: 2 } })),
  );
  const [firstServer, secondServer] = servers;
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await sharedEnvironment.close();
  });
  const sendMessage = ({ firstMember, match }) =>
    firstMember.api.sendMessage({ params: match, body: { clientId: randomUUID(), body: 'Hello' } });

  it('share events, photos and sign-out', async () => {
    const testMatch = await createTestMatch(firstServer);
    const socket = await connectTestSocket(secondServer, testMatch.secondMember.token);

    await sendMessage(testMatch);
    await expect.poll(() => socket.events.at(-1)).toMatchObject({ name: 'message:new' });
    expect((await fetch(`${secondServer.url}/media/${testMatch.firstItem.photoKey}`)).status).toBe(
      200,
    );

    await testMatch.secondMember.api.deleteSession();
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('share rate limits', async () => {
    for (const server of servers) await signInTestMember(server, 'limited@example.com');

    await expect(signInTestMember(firstServer, 'limited@example.com')).rejects.toMatchObject({
      statusCode: 429,
    });
  });

  it('make sockets reconnect and deliver events again, each time the database connections end', async () => {
    const testMatch = await createTestMatch(firstServer);
    const socket = await connectTestSocket(secondServer, testMatch.secondMember.token);
    onTestFinished(() => void socket.close());

    // More rounds than the fan-out pool has connections, which a leak would exhaust.
    for (let round = 0; round < 4; round++) {
      const reconnection = new Promise((resolve) => socket.once('connect', resolve));
      await firstServer.queryRows(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      await reconnection;

      const message = await sendMessage(testMatch);
      await expect.poll(() => socket.events.at(-1)?.payload).toEqual(message);
    }
  });
});

it('finishes a request in progress during shutdown, and does not wait for an unused connection', async () => {
  let finishRecognition;
  const itemSuggester = {
    recognizeItem: () => new Promise((resolve) => (finishRecognition = resolve)),
  };
  const server = await startTestServer({ itemSuggester });
  await once(connect(new URL(server.url).port, '127.0.0.1'), 'connect');
  const member = await createTestMember(server);
  const suggestion = member.api.suggestItem({ body: await uploadTestPhoto(member) });
  await expect.poll(() => finishRecognition).toBeDefined();

  const shutdown = server.close();
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        () => 'accepted',
        () => 'refused',
      ),
    )
    .toBe('refused');
  finishRecognition(fixedSuggester.recognizeItem());

  expect((await suggestion).title).toBe('Denim jacket');
  await shutdown;
});

describe('a configured server', async () => {
  const metricsPort = await findFreePort();
  const fingerprint = Array(32).fill('AB').join(':');
  const server = await startTestServer({
    environment: {
      METRICS_PORT: String(metricsPort),
      IOS_APP_IDS: 'TEAMID1234.app.fairsies',
      ANDROID_PACKAGE_NAME: 'app.fairsies',
      ANDROID_CERTIFICATE_FINGERPRINTS: ` ${fingerprint.toLowerCase()}, `,
    },
  });
  afterAll(() => server.close());

  it('serves metrics only on the metrics port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
    await fetch(`${server.url}/health`);

    await expect
      .poll(async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text())
      .toContain('route="/health",status="200"');
  });

  it('logs each request with the id that its response carries', async () => {
    const requestId = (await fetch(`${server.url}/health`)).headers.get('x-request-id');

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ reqId: requestId, req: { method: 'GET', route: '/health' } }),
    );
  });

  it('serves the passkey association files', async () => {
    const api = createApiClient({ baseUrl: server.url });

    expect(await api.getAppleAssociation()).toEqual({
      webcredentials: { apps: ['TEAMID1234.app.fairsies'] },
    });
    expect(await api.getAndroidAssociation()).toMatchObject([
      { target: { package_name: 'app.fairsies', sha256_cert_fingerprints: [fingerprint] } },
    ]);
  });

  it('accepts a JSON content type with an empty body', async () => {
    const response = await fetch(`${server.url}/auth/passkey/sign-in/start`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    });

    expect(response.status).toBe(200);
  });
});
