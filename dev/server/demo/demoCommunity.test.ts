import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { CATEGORIES, type DeckCard } from '@fairsies/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  createTestItem,
  createTestMember,
  swipeItem,
  type TestMember,
} from '../../testing/testMember';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { REPOSITORY_DIRECTORY } from '../directories';
import { loadCatalog } from './catalog';
import { startDemoCommunity, type DemoCommunity } from './demoCommunity';

const JAKARTA = { country: 'ID', lat: -6.21, lng: 106.85 };

// One small photo keeps seeding quick. The last test renders real illustrations.
const photoPath = path.join(REPOSITORY_DIRECTORY, 'app/assets/notification-icon.png');
const catalog = (await loadCatalog()).map((entry) => ({ ...entry, photoPath }));

let server: TestServer;
let community: DemoCommunity;

async function listAllCards(member: TestMember, cursor?: string): Promise<DeckCard[]> {
  const { cards, nextCursor } = await member.api.getDeck({ query: { cursor } });
  return nextCursor ? [...cards, ...(await listAllCards(member, nextCursor))] : cards;
}

beforeAll(async () => {
  server = await startTestServer();
  community = startDemoCommunity(server, catalog);
  await createTestMember(server, JAKARTA);
  await community.synchronize();
});

afterAll(async () => {
  await community.close();
  await server.close();
});

it("seeds 60 items of all categories in the member's currency, once for neighbors and restarts", async () => {
  await community.close();
  community = startDemoCommunity(server, catalog);
  const neighbor = await createTestMember(server, { ...JAKARTA, lat: -6.24 });
  await community.synchronize();

  const cards = await listAllCards(neighbor);

  expect(cards).toHaveLength(60);
  expect(new Set(cards.map((card) => card.category))).toEqual(new Set(CATEGORIES));
  expect(new Set(cards.map((card) => card.currency))).toEqual(new Set(['IDR']));
});

it.each([1, 700, 1_000_000])('matches an item valued %i with the first card', async (value) => {
  const member = await createTestMember(server, { ...JAKARTA, radiusKm: 5 });
  const item = await createTestItem(member, { value });
  await community.synchronize();

  const { match } = await swipeItem(member, (await member.api.getDeck()).cards[0]);

  expect(match?.myItem?.id).toBe(item.id);
});

it('matches after passes, greets, answers and confirms the swap', async () => {
  const member = await createTestMember(server, JAKARTA);
  await createTestItem(member, { value: 500 });
  await community.synchronize();
  const cards = await listAllCards(member);
  for (const card of cards.slice(0, -1)) await swipeItem(member, card, 'pass');
  await swipeItem(member, cards.at(-1));
  await community.synchronize();
  const params = { id: (await member.api.listMatches()).matches[0].id };
  const pollLastMessage = () =>
    expect.poll(async () => (await member.api.getMatch({ params })).lastMessage?.body, {
      timeout: 20_000,
    });

  await pollLastMessage().toContain('Wool coat');
  await member.api.sendMessage({ params, body: { clientId: randomUUID(), body: 'Yes!' } });
  await pollLastMessage().toContain('Saturday');
  await member.api.markMatchSwapped({ params });
  await community.synchronize();

  expect((await member.api.getMatch({ params })).status).toBe('swapped');
});

it('seeds across the antimeridian', async () => {
  await community.close();
  community = startDemoCommunity(server, (await loadCatalog()).slice(0, 4));
  const member = await createTestMember(server, { country: 'FJ', lat: -16.8, lng: 179.999 });
  await community.synchronize();

  expect((await listAllCards(member)).map((card) => card.currency)).toEqual(Array(4).fill('FJD'));
});
