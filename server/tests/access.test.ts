import { randomUUID } from 'node:crypto';

import { API_ROUTES, ERROR_STATUSES } from '@fairsies/contract';
import { createSampleFixture } from '@fairsies/dev/testing/sampleFixture';
import { buildSampleRequests, sendRawRequest } from '@fairsies/dev/testing/sampleRequests';
import {
  createTestMember,
  createTestModerator,
  signInTestMember,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const ROLES = ['signed-out', 'unrelated', 'blocked', 'suspended', 'moderator'];

// The status for each role, in the order of ROLES. Requests name the item, photo and match of one
// owner. The blocked and the suspended caller are the other member of that match. Rows run in order.
const EXPECTED_STATUSES = {
  'socket handshake': [401, 200, 200, 403, 200],
  'message:send': [401, 404, 409, 403, 404],
  getHealth: [200, 200, 200, 200, 200],
  getOpenApiDocument: [200, 200, 200, 200, 200],
  getAppleAssociation: [200, 200, 200, 200, 200],
  getAndroidAssociation: [200, 200, 200, 200, 200],
  startEmailSignIn: [204, 204, 204, 204, 204],
  verifyEmailSignIn: [400, 400, 400, 400, 400],
  startPasskeyRegistration: [401, 200, 200, 403, 200],
  verifyPasskeyRegistration: [401, 400, 400, 403, 400],
  startPasskeySignIn: [200, 200, 200, 200, 200],
  verifyPasskeySignIn: [400, 400, 400, 400, 400],
  getMe: [401, 200, 200, 200, 200],
  updateMe: [401, 200, 200, 403, 200],
  setPushHandle: [401, 204, 204, 403, 204],
  searchCities: [401, 200, 200, 403, 200],
  uploadPhoto: [401, 200, 200, 403, 200],
  getPhoto: [200, 200, 200, 200, 200],
  suggestItem: [401, 404, 404, 403, 404],
  createItem: [401, 404, 404, 403, 404],
  listItems: [401, 200, 200, 403, 200],
  updateItem: [401, 404, 404, 403, 404],
  deleteItem: [401, 404, 404, 403, 404],
  getDeck: [401, 200, 200, 403, 200],
  getWiderRadius: [401, 200, 200, 403, 200],
  getFairCount: [401, 200, 200, 403, 200],
  recordSwipes: [401, 200, 200, 403, 200],
  listWants: [401, 200, 200, 403, 200],
  getListingHint: [401, 200, 200, 403, 200],
  deleteSwipe: [401, 204, 204, 403, 204],
  listMatches: [401, 200, 200, 403, 200],
  getMatchSummary: [401, 200, 200, 403, 200],
  getMatch: [401, 404, 200, 403, 404],
  markMatchSeen: [401, 404, 204, 403, 404],
  markMatchRead: [401, 404, 204, 403, 404],
  markMatchSwapped: [401, 404, 409, 403, 404],
  cancelMatch: [401, 404, 200, 403, 404],
  listMessages: [401, 404, 200, 403, 404],
  sendMessage: [401, 404, 409, 403, 404],
  createBlock: [401, 204, 204, 403, 204],
  listBlocks: [401, 200, 200, 403, 200],
  deleteBlock: [401, 204, 204, 403, 204],
  createReport: [401, 204, 204, 403, 204],
  listReports: [401, 403, 403, 403, 200],
  dismissReport: [401, 403, 403, 403, 204],
  hideItem: [401, 403, 403, 403, 204],
  restoreItem: [401, 403, 403, 403, 204],
  suspendMember: [401, 403, 403, 403, 204],
  reinstateMember: [401, 403, 403, 403, 204],
  deleteSession: [401, 204, 204, 204, 204],
  deleteMe: [401, 204, 204, 204, 204],
};

const CALLER_LOCATION = { lat: 52.45, lng: 13.3 };
const server = await startTestServer();
afterAll(() => server.close());

async function createCaller(role, { firstMember, secondMember }) {
  if (role === 'signed-out') return undefined;
  const moderator = await createTestModerator(server);
  const caller = { unrelated: await createTestMember(server), moderator }[role] ?? secondMember;
  await caller.api.updateMe({ body: CALLER_LOCATION });
  if (role === 'blocked') await firstMember.api.createBlock({ body: { blockedId: caller.id } });
  if (role === 'suspended') await moderator.api.suspendMember({ params: caller });
  return caller;
}

async function sendSocketRequest(token, name, matchId) {
  const toResponse = (body, code) => ({
    statusCode: ERROR_STATUSES[code] ?? 200,
    text: JSON.stringify(body),
  });
  try {
    const socket = await connectTestSocket(server, token);
    const acknowledgement =
      name === 'message:send'
        ? await socket.emitWithAck(name, { matchId, clientId: randomUUID(), body: 'Hello' })
        : {};
    socket.close();
    return toResponse(acknowledgement, acknowledgement.error?.code);
  } catch (error) {
    return toResponse(error.data, error.data.code);
  }
}

async function listPrivateValues(exceptMemberId) {
  const rows = await server.queryRows(
    'select email, lng from members where email is not null and id is distinct from $1',
    [exceptMemberId],
  );
  return rows.flatMap(({ email, lng }) => [email, String(lng)]);
}

it('has a row for every route that the server registers', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );

  expect(operationIds.sort()).toEqual(Object.keys(API_ROUTES).sort());
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(
    [...operationIds, 'message:send', 'socket handshake'].sort(),
  );
});

it.each(ROLES)('answers a %s caller as the table says, and leaks nothing', async (role) => {
  const fixture = await createSampleFixture(server);
  const ownerSocket = await connectTestSocket(server, fixture.firstMember.token);
  onTestFinished(() => void ownerSocket.close());
  await fixture.secondMember.api.sendMessage({
    params: fixture.match,
    body: { clientId: randomUUID(), body: 'Hi' },
  });
  await fixture.secondMember.api.markMatchSwapped({ params: fixture.match });
  let caller = await createCaller(role, fixture);
  const [hiddenFromCaller, hiddenFromOwner, hiddenFromLogs] = await Promise.all(
    [caller?.id, fixture.firstMember.id, null].map(listPrivateValues),
  );
  const requests = { ...buildSampleRequests(fixture), updateMe: { body: CALLER_LOCATION } };
  const tokens = [fixture.firstMember.token, caller?.token ?? []].flat();

  const statuses = {};
  let responseText = '';
  for (const name of Object.keys(EXPECTED_STATUSES)) {
    if (name === 'deleteMe' && caller) caller = await signInTestMember(server, caller.email);
    const response = await (name in requests
      ? sendRawRequest(server, caller?.token, name, requests[name])
      : sendSocketRequest(caller?.token, name, fixture.matchId));
    statuses[name] = response.statusCode;
    responseText += response.text;
  }

  expect(statuses).toEqual(
    Object.fromEntries(
      Object.entries(EXPECTED_STATUSES).map(([name, row]) => [name, row[ROLES.indexOf(role)]]),
    ),
  );
  expect(hiddenFromCaller.filter((value) => responseText.includes(value))).toEqual([]);
  expect(ownerSocket.events.length).toBeGreaterThanOrEqual(2);
  expect(
    hiddenFromOwner.filter((value) => JSON.stringify(ownerSocket.events).includes(value)),
  ).toEqual([]);
  const logText = server.logLines.join('');
  expect(logText).toContain('"route":"/auth/email/verify"');
  expect([...hiddenFromLogs, ...tokens].filter((value) => logText.includes(value))).toEqual([]);
  expect(
    server.inbox.messages.filter(({ code }) => new RegExp(`["\\s]${code}\\b`).test(logText)),
  ).toEqual([]);
});
