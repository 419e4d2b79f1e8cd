import { ApiError, UNUSED_UPLOAD_LIFETIME_HOURS, type Upload } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction, type Database } from '../../infrastructure/database/database';
import type { PhotoRow } from '../../infrastructure/database/schema';
import { enqueueJob } from '../../infrastructure/jobs';
import {
  deletePhotoRows,
  findPhoto,
  insertPhoto,
  markPhotoAttached,
  type PhotoFilter,
} from './mediaRepository';
import { describePhoto, generatePhotoKey, getPhotoKey } from './photoKeys';

export async function storePhoto(
  context: ServerContext,
  ownerId: string,
  bytes: Buffer,
): Promise<Upload> {
  const { photo, thumbnail, thumbHash, width, height } =
    await context.photoProcessor.processPhoto(bytes);
  const upload = describePhoto(context, generatePhotoKey());
  // The row comes first: if a write fails, the cleanup of unused uploads finds the other file by it.
  await insertPhoto(context.database, { key: upload.photoKey, ownerId, thumbHash, width, height });
  await Promise.all([
    context.photoStore.writeFile(upload.photoKey, photo),
    context.photoStore.writeFile(upload.thumbKey, thumbnail),
  ]);
  return upload;
}

export async function readPhotoFile(context: ServerContext, fileKey: string): Promise<Buffer> {
  // A job deletes the files; the row decides whether the photo still exists.
  if (!(await findPhoto(context.database, getPhotoKey(fileKey))))
    throw new ApiError('PHOTO_NOT_FOUND', 'That photo no longer exists');
  return context.photoStore.readFile(fileKey);
}

export async function getOwnedPhoto(
  database: Database,
  ownerId: string,
  photoKey: string,
): Promise<PhotoRow> {
  const photo = await findPhoto(database, photoKey);
  if (photo?.ownerId !== ownerId)
    throw new ApiError('PHOTO_NOT_FOUND', "We can't find that photo. Add it again.");
  return photo;
}

/** Reserves an upload for one item or avatar. */
export async function attachPhoto(
  transaction: Database,
  ownerId: string,
  photoKey: string,
): Promise<PhotoRow> {
  const photo = await getOwnedPhoto(transaction, ownerId, photoKey);
  if (!(await markPhotoAttached(transaction, photoKey)))
    throw new ApiError('PHOTO_IN_USE', 'That photo is already in use. Add another one.');
  return photo;
}

export async function deletePhotos(transaction: Database, filter: PhotoFilter): Promise<void> {
  const photoKeys = await deletePhotoRows(transaction, filter);
  if (photoKeys.length > 0) await enqueueJob(transaction, 'deletePhotoFiles', { photoKeys });
}

export async function deletePhotoFiles(context: ServerContext, photoKeys: string[]): Promise<void> {
  for (const photoKey of photoKeys) {
    await context.photoStore.deleteFile(photoKey);
    await context.photoStore.deleteFile(describePhoto(context, photoKey).thumbKey);
  }
}

export function deleteUnusedUploads(context: ServerContext): Promise<void> {
  const unattachedBefore = new Date(Date.now() - UNUSED_UPLOAD_LIFETIME_HOURS * 3_600_000);
  return runTransaction(context.database, (transaction) =>
    deletePhotos(transaction, { unattachedBefore }),
  );
}
