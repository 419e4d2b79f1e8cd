import { and, eq, lt, not, type SQL } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import { photos, type PhotoRow } from '../../infrastructure/database/schema';

export type PhotoFilter = { photoKey: string } | { ownerId: string } | { unattachedBefore: Date };

function buildCondition(filter: PhotoFilter): SQL | undefined {
  if ('photoKey' in filter) return eq(photos.key, filter.photoKey);
  if ('ownerId' in filter) return eq(photos.ownerId, filter.ownerId);
  return and(not(photos.isAttached), lt(photos.createdAt, filter.unattachedBefore));
}

export async function insertPhoto(
  database: Database,
  photo: typeof photos.$inferInsert,
): Promise<void> {
  await database.insert(photos).values(photo);
}

export async function findPhoto(
  database: Database,
  photoKey: string,
): Promise<PhotoRow | undefined> {
  const [photo] = await database.select().from(photos).where(eq(photos.key, photoKey));
  return photo;
}

/** Returns false when the photo is already attached or no longer exists. */
export async function markPhotoAttached(database: Database, photoKey: string): Promise<boolean> {
  const { rowCount } = await database
    .update(photos)
    .set({ isAttached: true })
    .where(and(eq(photos.key, photoKey), not(photos.isAttached)));
  return rowCount === 1;
}

export async function deletePhotoRows(database: Database, filter: PhotoFilter): Promise<string[]> {
  const rows = await database
    .delete(photos)
    .where(buildCondition(filter))
    .returning({ key: photos.key });
  return rows.map(({ key }) => key);
}
