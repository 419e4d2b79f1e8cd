import { randomUUID } from 'node:crypto';

import {
  createTestItem,
  createTestMember,
  uploadTestPhoto,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

const FAILURE_MESSAGE = "Couldn't read the photo — fill in the details.";
const SUGGESTION_LIMIT = 4;

const recognizeItem = vi.fn();
let server, member, recognition;

async function requestSuggestion(requester = member) {
  const { photoKey } = await uploadTestPhoto(requester);
  return {
    photoKey,
    ...(await requester.api.suggestItem({ body: { photoKey }, timeoutMs: 50_000 })),
  };
}

beforeAll(async () => {
  server = await startTestServer({
    itemSuggester: { recognizeItem },
    rateLimits: { suggestions: SUGGESTION_LIMIT },
  });
});
afterAll(() => server.close());

beforeEach(async () => {
  member = await createTestMember(server, { country: 'US' });
  recognition = {
    typeId: randomUUID(),
    title: 'Grey sofa',
    category: 'furniture',
    valueUsd: 101,
    alternatives: [{ typeId: 'pet-bed', title: 'Pet bed', category: 'other', valueUsd: 16.2 }],
  };
  recognizeItem.mockReset().mockImplementation(async () => recognition);
});

it('returns the rounded suggestion with its alternatives', async () => {
  const { photoKey, ...suggestion } = await requestSuggestion();

  expect(suggestion).toEqual({
    typeId: recognition.typeId,
    title: 'Grey sofa',
    category: 'furniture',
    value: 100,
    alternatives: [{ typeId: 'pet-bed', title: 'Pet bed', category: 'other', value: 16 }],
  });
  expect(recognizeItem.mock.calls[0][0]).toEqual(
    await server.context.photoStore.readFile(photoKey),
  );
});

it.each([
  ['AE', 350],
  ['VN', 2500],
])('converts to the currency and value unit of %s', async (country, expectedValue) => {
  const { value } = await requestSuggestion(await createTestMember(server, { country }));

  expect(value).toBe(expectedValue);
});

it('records the suggestion on the item that is posted with other fields', async () => {
  const { photoKey } = await requestSuggestion();

  expect(await createTestItem(member, { photoKey })).toMatchObject({
    title: 'Wool coat',
    aiTitle: 'Grey sofa',
    aiCategory: 'furniture',
    aiValue: 100,
  });
});

it("returns 404 for an unknown photo and for another member's", async () => {
  const upload = await uploadTestPhoto(await createTestMember(server));

  for (const photoKey of [upload.photoKey, 'unknown.webp']) {
    await expect(member.api.suggestItem({ body: { photoKey } })).rejects.toMatchObject({
      statusCode: 404,
      code: 'PHOTO_NOT_FOUND',
    });
  }
  expect(recognizeItem).not.toHaveBeenCalled();
});

it('returns 429 past the rate limit', async () => {
  await Promise.all(Array.from({ length: SUGGESTION_LIMIT }, () => requestSuggestion()));

  await expect(requestSuggestion()).rejects.toMatchObject({ statusCode: 429 });
});

it.each([
  [422, 'finds no item', async () => null],
  [503, 'fails', () => Promise.reject(new Error('The inference queue is full'))],
  [503, 'hangs', () => new Promise(() => {})],
])('returns %i when the suggester %s, and manual posting works', async (statusCode, _, fault) => {
  recognizeItem.mockImplementationOnce(fault);
  const { photoKey } = await uploadTestPhoto(member);

  await expect(
    member.api.suggestItem({ body: { photoKey }, timeoutMs: 50_000 }),
  ).rejects.toMatchObject({ statusCode, message: FAILURE_MESSAGE });

  expect(await createTestItem(member, { photoKey })).toMatchObject({
    status: 'active',
    aiTitle: null,
  });
  expect(await requestSuggestion()).toMatchObject({ title: 'Grey sofa' });
});

describe('posted values', () => {
  function createMembers(memberCount, country = 'US') {
    return Promise.all(
      Array.from({ length: memberCount }, () => createTestMember(server, { country })),
    );
  }

  function postItems(owners, fields) {
    return Promise.all(
      owners.map((owner) =>
        createTestItem(owner, { typeId: recognition.typeId, category: 'furniture', ...fields }),
      ),
    );
  }

  it('blends in the median from the tenth member in that currency, counting each once', async () => {
    const owners = await createMembers(9);
    await postItems(owners, { value: 25 });
    await postItems(Array(12).fill(owners[0]), { value: 9000 });
    await postItems(await createMembers(1, 'DE'), { value: 25 });
    expect((await requestSuggestion()).value).toBe(100);

    const [tenthItem] = await postItems([member], { value: 25 });
    expect((await requestSuggestion()).value).toBe(50);

    await member.api.deleteItem({ params: { id: tenthItem.id } });
    expect((await requestSuggestion()).value).toBe(100);
  });

  it('removes the condition and the brand from posted values', async () => {
    const plainRecognition = recognition;
    recognition = { ...plainRecognition, valueUsd: 400, valueFactor: 4 };
    for (const owner of await createMembers(10)) {
      const { photoKey } = await requestSuggestion(owner);
      await postItems([owner], { photoKey, condition: 'new', value: 150 });
    }

    expect((await requestSuggestion()).value).toBe(200);
    recognition = plainRecognition;
    expect((await requestSuggestion()).value).toBe(50);
  });
});
