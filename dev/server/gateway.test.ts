import { createApiClient } from '@fairsies/contract';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { uploadTestPhoto } from '../testing/testMember';
import { startTestServer, type TestServer } from '../testing/testServer';
import { fixedSuggester } from './fixedSuggester';
import { createGateway } from './gateway';
import { createSwitchableSuggester } from './switchableSuggester';

let server: TestServer;
let gateway: FastifyInstance;
let gatewayUrl: string;

function postToPanel(route: string, name: string, options = {}) {
  return gateway.inject({ method: 'POST', url: `/panel/${route}`, body: { name }, ...options });
}

async function signInTestLogin(name: string) {
  const { token } = (await postToPanel('sessions', name)).json();
  return createApiClient({ baseUrl: gatewayUrl, getToken: () => token });
}

beforeAll(async () => {
  const suggester = createSwitchableSuggester(fixedSuggester);
  server = await startTestServer({ itemSuggester: suggester });
  gateway = await createGateway({
    server,
    suggester,
    build: { isRunning: true },
    modelSuggester: {
      ...fixedSuggester,
      getStatus: () => ({ state: 'unavailable', reason: 'no network' }),
    },
    community: { synchronize: async () => undefined, close: async () => undefined },
  });
  gatewayUrl = await gateway.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await gateway.close();
  await server.close();
});

it("shows members' codes and why the model is unavailable", async () => {
  const api = await signInTestLogin('Mo');
  await api.startEmailSignIn({ body: { email: 'new@example.com' } });

  expect((await gateway.inject('/panel/state')).json()).toMatchObject({
    codes: [{ to: 'new@example.com', code: server.inbox.getLatestCode('new@example.com') }],
    model: { description: expect.stringContaining('no network') },
  });
});

it('switches the suggester', async () => {
  const api = await signInTestLogin('Mo');
  const body = await uploadTestPhoto({ api });

  await postToPanel('suggester', 'error');
  await expect(api.suggestItem({ body })).rejects.toMatchObject({ code: 'SUGGESTER_UNAVAILABLE' });
  await postToPanel('suggester', 'fixed');
  expect((await api.suggestItem({ body })).title).toBe('Denim jacket');
});

it('keeps a test login working after its account is deleted', async () => {
  await (await signInTestLogin('Mo')).deleteMe();

  expect(await (await signInTestLogin('Mo')).getMe()).toMatchObject({
    email: 'mo1@fairsies.test',
    isModerator: true,
  });
});

it.each([{ remoteAddress: '192.0.2.1' }, { headers: { host: 'example.com' } }])(
  'gives no test login to a request with %j',
  async (options) => {
    expect((await postToPanel('sessions', 'Mo', options)).statusCode).toBe(303);
  },
);
