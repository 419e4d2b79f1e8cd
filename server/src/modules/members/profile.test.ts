import {
  createTestItem,
  createTestMatch,
  createTestMember,
  uploadTestPhoto,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { importCities } from '../cities/cityService';

const server = await startTestServer();
afterAll(() => server.close());

describe('PATCH /me', () => {
  it('stores two nearby positions as one grid position', async () => {
    const { api } = await createTestMember(server);

    const first = await api.updateMe({ body: { lat: 48.13743, lng: 11.57549 } });
    const second = await api.updateMe({ body: { lat: 48.13701, lng: 11.57561 } });

    expect(first.lat).toBe(48.135);
    expect(first.lng).not.toBe(11.57549);
    expect([second.lat, second.lng]).toEqual([first.lat, first.lng]);
  });

  it('sets the currency from the country and leaves posted items in theirs', async () => {
    const member = await createTestMember(server);
    await createTestItem(member);

    expect((await member.api.updateMe({ body: { country: 'gb' } })).currency).toBe('GBP');
    await createTestItem(member);
    expect((await member.api.listItems()).items.map(({ currency }) => currency)).toEqual([
      'GBP',
      'EUR',
    ]);
  });

  it('moves unswapped items with the member', async () => {
    const { firstMember, secondMember, match } = await createTestMatch(server);
    for (const { api } of [firstMember, secondMember])
      await api.markMatchSwapped({ params: match });
    const activeItem = await createTestItem(firstMember);
    const viewer = await createTestMember(server, { lat: 40, lng: 20 });

    await firstMember.api.updateMe({ body: { lat: 40, lng: 20 } });

    expect((await viewer.api.getDeck()).cards.map(({ id }) => id)).toEqual([activeItem.id]);
    expect(
      await server.queryRows('select status, lat from items where owner_id = $1 order by lat', [
        firstMember.id,
      ]),
    ).toEqual([
      { status: 'active', lat: 40.005 },
      { status: 'swapped', lat: 52.525 },
    ]);
  });

  it.each(['😀'.repeat(30), 'سارة', `O'Neil "<script>"`])(
    'returns the name %s as typed',
    async (displayName) => {
      const { api } = await createTestMember(server, { displayName: ` ${displayName} ` });

      expect((await api.getMe()).displayName).toBe(displayName);
    },
  );

  it.each([
    [{ displayName: ' A ' }, 'Your name needs at least 2 characters'],
    [{ displayName: '😀'.repeat(31) }, 'Your name can have at most 30 characters'],
    [{ radiusKm: 400 }, 'The radius must be a whole number from 5 to 200 km'],
    [{ country: 'ZZ' }, 'Choose a country'],
    [{ lat: 10 }, 'A location needs both lat and lng'],
    [{ lat: 91, lng: 0 }, 'lat: Too big: expected number to be <=90'],
  ])('returns 400 for %j', async (body, message) => {
    const { api } = await createTestMember(server);

    await expect(api.updateMe({ body })).rejects.toMatchObject({ statusCode: 400, message });
  });

  it('ignores isModerator, status and email', async () => {
    const { api, email } = await createTestMember(server);

    const member = await api.updateMe({
      body: { isModerator: true, status: 'suspended', email: 'x@example.com' },
    });

    expect(member).toMatchObject({ isModerator: false, status: 'active', email });
  });

  it('deletes the previous avatar when it is replaced', async () => {
    const member = await createTestMember(server);
    const setAvatar = async () =>
      (await member.api.updateMe({ body: { avatarKey: (await uploadTestPhoto(member)).photoKey } }))
        .avatarUrl;

    const avatarUrls = [await setAvatar(), await setAvatar()];

    expect(await Promise.all(avatarUrls.map(async (url) => (await fetch(url)).status))).toEqual([
      404, 200,
    ]);
  });
});

describe('cities', async () => {
  const { api } = await createTestMember(server);
  beforeAll(async () => {
    await Promise.all([importCities(server.context), importCities(server.context)]);
  });

  it.each([
    ['munchen', 'DE', 2867714],
    [' MÜNCHEN ', undefined, 2867714],
    ['sao paulo', 'BR', 3448439],
    ['st louis', 'US', 4407066],
    ['東京', 'JP', 1850147],
    ['Paris, France', undefined, 2988507],
    ['ber', 'DE', 2950159],
  ])('ranks the expected city first for %j', async (query, country, expectedId) => {
    expect((await api.searchCities({ query: { query, country } })).cities[0].id).toBe(expectedId);
  });

  it('distinguishes cities that share a name', async () => {
    const { cities } = await api.searchCities({ query: { query: 'Springfield', country: 'US' } });

    expect(cities.slice(0, 3).map(({ region }) => region)).toEqual(['MO', 'MA', 'IL']);
  });

  it('treats LIKE wildcards as text', async () => {
    expect((await api.searchCities({ query: { query: '%_' } })).cities).toEqual([]);
  });

  it('names the nearest city for a position, and none in the ocean', async () => {
    expect((await api.updateMe({ body: { lat: 38.72, lng: -9.14 } })).city).toBe('Lisbon');
    expect((await api.updateMe({ body: { lat: -40, lng: -130 } })).city).toBeNull();
  });
});
