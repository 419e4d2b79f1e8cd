import { randomUUID } from 'node:crypto';

import {
  createApiClient,
  type ApiClient,
  type Item,
  type Match,
  type NewItem,
  type ProfileUpdate,
  type SwipeDirection,
  type SwipeResult,
} from '@fairsies/contract';
import { getOnlyRow } from '@fairsies/server/infrastructure/database/database';
import { grantModerator } from '@fairsies/server/modules/moderation/moderationRepository';
import sharp from 'sharp';

import type { TestServer } from './testServer';

export type ServerAddress = Pick<TestServer, 'url' | 'inbox'>;

export interface TestMember {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

export interface TestMatch {
  firstMember: TestMember;
  secondMember: TestMember;
  firstItem: Item;
  secondItem: Item;
  /** As `firstMember` sees it. */
  match: Match;
}

const DEFAULT_PROFILE = {
  displayName: 'Ana',
  country: 'DE',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.405,
};

/** Signs in on a new device with an e-mailed code, and leaves the profile as it is. */
export async function signInTestMember(server: ServerAddress, email: string): Promise<TestMember> {
  const publicApi = createApiClient({ baseUrl: server.url });
  await publicApi.startEmailSignIn({ body: { email } });
  const { token, member } = await publicApi.verifyEmailSignIn({
    body: { email, code: server.inbox.getLatestCode(email), platform: 'web' },
  });
  return {
    id: member.id,
    email,
    token,
    api: createApiClient({ baseUrl: server.url, getToken: () => token }),
  };
}

export async function createTestMember(
  server: ServerAddress,
  { email = `${randomUUID()}@example.com`, ...profile }: ProfileUpdate & { email?: string } = {},
): Promise<TestMember> {
  const member = await signInTestMember(server, email);
  await member.api.updateMe({ body: { ...DEFAULT_PROFILE, ...profile } });
  return member;
}

export async function createTestModerator(server: TestServer): Promise<TestMember> {
  const moderator = await createTestMember(server, { displayName: 'Mo' });
  await grantModerator(server.context.database, moderator.email);
  return moderator;
}

export function createTestPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 48, height: 64, channels: 3, background: '#4477aa' } })
    .jpeg()
    .toBuffer();
}

export async function uploadTestPhoto(
  member: Pick<TestMember, 'api'>,
  photo?: Buffer,
): ReturnType<ApiClient['uploadPhoto']> {
  return member.api.uploadPhoto({
    file: new Blob([new Uint8Array(photo ?? (await createTestPhoto()))]),
  });
}

export async function createTestItem(
  member: Pick<TestMember, 'api'>,
  { photo, ...fields }: Partial<NewItem> & { photo?: Buffer } = {},
): Promise<Item> {
  const photoKey = fields.photoKey ?? (await uploadTestPhoto(member, photo)).photoKey;
  return member.api.createItem({
    body: {
      clientId: randomUUID(),
      photoKey,
      title: 'Wool coat',
      category: 'clothes',
      condition: 'good',
      value: 80,
      ...fields,
    },
  });
}

export async function swipeItem(
  member: Pick<TestMember, 'api'>,
  item: { id: string },
  direction: SwipeDirection = 'want',
): Promise<SwipeResult> {
  const { results } = await member.api.recordSwipes({
    body: { swipes: [{ itemId: item.id, direction, clientId: randomUUID() }] },
  });
  return getOnlyRow(results);
}

/** Matches Ana's coat, valued 80, with Ben's boots, valued 60. */
export async function createTestMatch(
  server: ServerAddress,
  profile: ProfileUpdate = {},
): Promise<TestMatch> {
  const [firstMember, secondMember] = await Promise.all([
    createTestMember(server, profile),
    createTestMember(server, { ...profile, displayName: 'Ben' }),
  ]);
  const firstItem = await createTestItem(firstMember);
  const secondItem = await createTestItem(secondMember, {
    title: 'Leather boots',
    category: 'shoes',
    value: 60,
  });
  await swipeItem(secondMember, firstItem);
  const { match } = await swipeItem(firstMember, secondItem);
  if (!match) throw new Error(`Items ${firstItem.id} and ${secondItem.id} did not match`);
  return { firstMember, secondMember, firstItem, secondItem, match };
}
