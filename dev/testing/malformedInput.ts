import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  API_ROUTES,
  errorBodySchema,
  outgoingMessageSchema,
  type OutgoingMessage,
  type RouteDefinition,
  type RouteName,
} from '@fairsies/contract';
import { grantModerator } from '@fairsies/server/modules/moderation/moderationRepository';
import fc from 'fast-check';

import { dumpTables } from './databaseDump';
import { createSampleFixture } from './sampleFixture';
import { buildSampleRequests, sendRawRequest, type RawRequest } from './sampleRequests';
import type { TestServer } from './testServer';
import { connectTestSocket } from './testSocket';

type MutatedInput = { isMalformed: boolean } & (
  { name: RouteName; request: RawRequest } | { name: 'message:send'; payload: unknown }
);

export interface MalformedInputReport {
  malformedCount: number;
  /** Mutations that the schemas still accept. They may change rows, but must not cause a 5xx. */
  wellFormedCount: number;
  failures: string[];
  changedTables: string[];
}

const JSON_TYPE = 'application/json';

const hostileValue: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown>(
    undefined,
    null,
    true,
    '',
    ' ',
    'a\0b',
    'ab\ud800',
    '\udc00ab',
    "'; drop table items; --",
    '../../etc',
    'x'.repeat(5000),
    -1,
    0,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    '1e400',
    'NaN',
    [],
    {},
    JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
  ),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

const hostileBody = fc.constantFrom(
  { contentType: JSON_TYPE, text: '{"truncated":' },
  { contentType: JSON_TYPE, text: '{"__proto__":{"isModerator":true}}' },
  { contentType: JSON_TYPE, text: '['.repeat(30_000) + ']'.repeat(30_000) },
  { contentType: JSON_TYPE, text: JSON.stringify({ body: 'x'.repeat(70_000) }) },
  { contentType: JSON_TYPE, text: '\0' },
  { contentType: JSON_TYPE, text: '' },
  { contentType: 'text/plain', text: 'hello' },
  { contentType: 'application/xml', text: '<a/>' },
  { contentType: 'multipart/form-data', text: 'no boundary' },
  {
    contentType: 'multipart/form-data; boundary=b',
    text: '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ntruncated',
  },
);

/** Replaces `value`, or one value nested in it, with a hostile one. */
function mutateValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return hostileValue;
  const childMutations = Object.entries(value).map(([key, child]) =>
    mutateValue(child).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return fc.oneof(hostileValue, ...childMutations);
}

function mutateRequest(name: RouteName, request: RawRequest): fc.Arbitrary<MutatedInput>[] {
  const route: RouteDefinition = API_ROUTES[name];
  const toInput = (part: 'params' | 'query' | 'body', value: unknown): MutatedInput => ({
    name,
    request: { ...request, [part]: value },
    isMalformed: !route[part]?.safeParse(value).success,
  });
  // A URL carries only well-formed text.
  const urlValue = hostileValue.map((value) =>
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
  );
  const mutations = (['params', 'query'] as const).flatMap((part) =>
    Object.keys(request[part] ?? {}).map((key) =>
      urlValue.map((value) => toInput(part, { ...request[part], [key]: value })),
    ),
  );
  if (route.body)
    mutations.push(
      ...Array(4).fill(mutateValue(request.body).map((body) => toInput('body', body))),
    );
  if (route.body || route.fileField)
    mutations.push(
      hostileBody.map((rawBody) => ({ name, request: { ...request, rawBody }, isMalformed: true })),
    );
  return mutations;
}

/** Sends seeded mutations of every route's request and of the socket event, until `malformedCount` were malformed. */
export async function sendMalformedInput(
  server: TestServer,
  malformedCount: number,
  seed: number,
): Promise<MalformedInputReport> {
  const fixture = await createSampleFixture(server);
  const { email, token } = fixture.firstMember;
  await grantModerator(server.context.database, email);
  const socket = await connectTestSocket(server, token);

  const socketMutation = mutateValue({
    matchId: fixture.matchId,
    clientId: randomUUID(),
    body: 'Hello',
  }).map((payload): MutatedInput => ({
    name: 'message:send',
    payload,
    isMalformed: !outgoingMessageSchema.safeParse(payload).success,
  }));
  const routeMutations = Object.entries(buildSampleRequests(fixture)).flatMap(([name, request]) =>
    mutateRequest(name as RouteName, request),
  );
  const inputs = fc.sample(fc.oneof({ arbitrary: socketMutation, weight: 10 }, ...routeMutations), {
    seed,
    numRuns: Math.ceil(malformedCount * 1.5),
  });
  const malformedInputs = inputs.filter(({ isMalformed }) => isMalformed).slice(0, malformedCount);
  const wellFormedInputs = inputs.filter(({ isMalformed }) => !isMalformed);

  const failures: string[] = [];
  async function sendInput(input: MutatedInput): Promise<void> {
    let isExpected: boolean;
    let response: unknown;
    if (input.name === 'message:send') {
      const acknowledgement = (response = await socket
        .timeout(10_000)
        .emitWithAck(input.name, input.payload as OutgoingMessage));
      isExpected = acknowledgement.ok
        ? !input.isMalformed
        : acknowledgement.error.code === 'INVALID_REQUEST';
    } else {
      const { statusCode, text } = (response = await sendRawRequest(
        server,
        token,
        input.name,
        input.request,
      ));
      isExpected =
        statusCode < 400
          ? !input.isMalformed
          : statusCode < 500 && errorBodySchema.safeParse(JSON.parse(text)).success;
    }
    if (!isExpected)
      failures.push(
        `${JSON.stringify(input).slice(0, 300)} -> ${JSON.stringify(response).slice(0, 200)}`,
      );
  }

  const dumpBefore = await dumpTables(server);
  for (const input of malformedInputs) await sendInput(input);
  const dumpAfter = await dumpTables(server);
  for (const input of wellFormedInputs) await sendInput(input);
  socket.close();

  // A refused request still counts toward a rate limit, and periodic jobs run at any time.
  const changedTables = Object.keys(dumpAfter).filter(
    (table) =>
      !/^(rate_limits|graphile_worker)/.test(table) &&
      !isDeepStrictEqual(dumpBefore[table], dumpAfter[table]),
  );
  return {
    malformedCount: malformedInputs.length,
    wellFormedCount: wellFormedInputs.length,
    failures,
    changedTables,
  };
}
