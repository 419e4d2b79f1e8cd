import { randomUUID } from 'node:crypto';

import {
  API_ROUTES,
  buildRequestPath,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
} from '@fairsies/contract';

/** The rows that sample requests refer to. `itemId`, `matchId` and `photoKey` belong to one member. */
export interface SampleFixture {
  itemId: string;
  matchId: string;
  photoKey: string;
  otherMemberId: string;
  otherItemId: string;
  reportId: string;
  photo: Buffer;
}

export interface RawRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  file?: Blob;
  /** Sent in place of `body` and `file`. */
  rawBody?: { contentType: string; text: string };
}

export interface RawResponse {
  statusCode: number;
  text: string;
}

/** Returns one schema-valid request, with every optional field but cursors, for each route. */
export function buildSampleRequests(fixture: SampleFixture): {
  [Name in RouteName]: RouteRequest<Name> & RawRequest;
} {
  const { photoKey, otherMemberId, otherItemId } = fixture;
  const item = { params: { id: fixture.itemId } };
  const match = { params: { id: fixture.matchId } };
  const otherItem = { params: { id: otherItemId } };
  const otherMember = { params: { id: otherMemberId } };
  const passkey = { challengeId: randomUUID(), credential: { id: 'unknown' } };
  const itemFields = {
    title: 'Desk lamp',
    category: 'homeware',
    condition: 'worn',
    value: 80,
    description: 'Works.',
  } as const;
  return {
    getHealth: {},
    getOpenApiDocument: {},
    getAppleAssociation: {},
    getAndroidAssociation: {},
    startEmailSignIn: { body: { email: 'sample@example.com' } },
    verifyEmailSignIn: { body: { email: 'unknown@example.com', code: '123456', platform: 'ios' } },
    startPasskeyRegistration: {},
    verifyPasskeyRegistration: { body: passkey },
    startPasskeySignIn: {},
    verifyPasskeySignIn: { body: { ...passkey, platform: 'ios' } },
    deleteSession: {},
    getMe: {},
    updateMe: {
      body: {
        displayName: 'Sam',
        avatarKey: null,
        country: 'DE',
        lat: 52.52,
        lng: 13.405,
        city: 'Berlin',
        radiusKm: 25,
        notifyOnMatch: true,
        notifyOnMessage: true,
      },
    },
    deleteMe: {},
    setPushHandle: { body: { pushHandle: randomUUID() } },
    searchCities: { query: { query: 'ber', country: 'DE' } },
    uploadPhoto: { file: new Blob([new Uint8Array(fixture.photo)]) },
    getPhoto: { params: { key: photoKey } },
    suggestItem: { body: { photoKey } },
    createItem: { body: { ...itemFields, clientId: randomUUID(), photoKey, typeId: 'desk_lamp' } },
    listItems: {},
    updateItem: { ...item, body: itemFields },
    deleteItem: item,
    getDeck: { query: { category: 'shoes', radius: 25, cursor: undefined } },
    getWiderRadius: { query: { category: 'shoes', radius: 25 } },
    getFairCount: { query: { value: 80, currency: 'EUR' } },
    recordSwipes: {
      body: {
        swipes: [
          { itemId: otherItemId, direction: 'want', clientId: randomUUID(), seenValue: 1_000_000 },
        ],
      },
    },
    deleteSwipe: { params: { itemId: otherItemId }, query: { clientId: randomUUID() } },
    listWants: { query: { cursor: undefined } },
    getListingHint: {},
    listMatches: { query: { cursor: undefined } },
    getMatchSummary: {},
    getMatch: match,
    markMatchSeen: match,
    markMatchRead: { ...match, body: { sequence: 10_000 } },
    markMatchSwapped: match,
    cancelMatch: match,
    listMessages: { ...match, query: { since: undefined, before: 5000 } },
    sendMessage: { ...match, body: { clientId: randomUUID(), body: 'Hello' } },
    createBlock: { body: { blockedId: otherMemberId } },
    listBlocks: {},
    deleteBlock: { params: { blockedId: otherMemberId } },
    createReport: {
      body: {
        targetMemberId: otherMemberId,
        targetItemId: otherItemId,
        reason: 'spam',
        note: 'Note',
      },
    },
    listReports: { query: { status: 'open', cursor: undefined } },
    dismissReport: { params: { id: fixture.reportId } },
    hideItem: otherItem,
    restoreItem: otherItem,
    suspendMember: otherMember,
    reinstateMember: otherMember,
  };
}

/** Sends a request without the typed client's checks, and returns the response whatever its status. */
export async function sendRawRequest(
  server: { url: string },
  token: string | undefined,
  name: RouteName,
  request: RawRequest,
): Promise<RawResponse> {
  const route: RouteDefinition = API_ROUTES[name];
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  const rawBody =
    request.rawBody ??
    ('body' in request
      ? { contentType: 'application/json', text: JSON.stringify(request.body) }
      : undefined);
  let body: string | FormData | undefined = rawBody?.text;
  if (rawBody) headers.set('content-type', rawBody.contentType);
  else if (request.file && route.fileField) {
    body = new FormData();
    body.append(route.fileField, request.file);
  }
  const response = await fetch(server.url + buildRequestPath(route, request), {
    method: route.method,
    headers,
    body,
  });
  return { statusCode: response.status, text: await response.text() };
}
