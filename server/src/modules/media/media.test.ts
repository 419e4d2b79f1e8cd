import { readdir } from 'node:fs/promises';

import { waitForJobs } from '@fairsies/dev/testing/databaseDump';
import {
  createTestItem,
  createTestMember,
  uploadTestPhoto,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, expect, it } from 'vitest';

import { deleteUnusedUploads } from './mediaService';

const server = await startTestServer({ rateLimits: { uploads: 3 } });
afterAll(() => server.close());

async function listStoredFiles() {
  await waitForJobs(server);
  return readdir(server.context.config.storage.directory);
}

it('serves the photo and its thumbnail as immutable WebP', async () => {
  const { photoKey, photoUrl, thumbUrl } = await uploadTestPhoto(await createTestMember(server));

  expect(photoKey).toMatch(/^[\da-f]{32}\.webp$/);
  for (const url of [photoUrl, thumbUrl]) {
    const response = await fetch(url);
    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 8, 12)).toBe('WEBP');
  }
});

it.each([
  ['an empty file', Buffer.alloc(0), 'PHOTO_INVALID'],
  ['a text file', Buffer.from('hello'), 'PHOTO_INVALID'],
  ['a file of 20 MB and one byte', Buffer.alloc(20 * 1024 * 1024 + 1), 'PHOTO_TOO_LARGE'],
  ['a file of 60 MB', Buffer.alloc(60 * 1024 * 1024), 'PHOTO_TOO_LARGE'],
])('refuses %s and stores nothing', async (_description, bytes, code) => {
  const member = await createTestMember(server);
  const filesBefore = await listStoredFiles();

  await expect(uploadTestPhoto(member, bytes)).rejects.toMatchObject({ code });

  expect(await listStoredFiles()).toEqual(filesBefore);
});

it('returns 400 for a key that leaves the photo directory', async () => {
  expect((await fetch(`${server.url}/media/..%2Fsecret`)).status).toBe(400);
});

it('deletes both files with their item', async () => {
  const member = await createTestMember(server);
  const item = await createTestItem(member);

  await member.api.deleteItem({ params: item });

  expect((await fetch(item.thumbUrl)).status).toBe(404);
  expect((await listStoredFiles()).filter((file) => file.includes(item.photoKey))).toEqual([]);
});

it('deletes only uploads that backed nothing for 24 hours', async () => {
  const member = await createTestMember(server);
  const oldUpload = await uploadTestPhoto(member);
  const item = await createTestItem(member);
  await server.queryRows("update photos set created_at = now() - interval '25 hours'");
  const newUpload = await uploadTestPhoto(member);

  await deleteUnusedUploads(server.context);

  expect((await listStoredFiles()).sort()).toEqual(
    [item.photoKey, item.thumbKey, newUpload.photoKey, newUpload.thumbKey].sort(),
  );
  await expect(createTestItem(member, { photoKey: oldUpload.photoKey })).rejects.toMatchObject({
    code: 'PHOTO_NOT_FOUND',
  });
});

it('returns 429 past the upload limit', async () => {
  const member = await createTestMember(server);
  for (let index = 0; index < 3; index++) await uploadTestPhoto(member);

  await expect(uploadTestPhoto(member)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});
