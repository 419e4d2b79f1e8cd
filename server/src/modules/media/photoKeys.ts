import { randomBytes } from 'node:crypto';

import type { Upload } from '@fairsies/contract';

import type { ServerContext } from '../../context';

const THUMBNAIL_PREFIX = 'thumb-';

/** The key's 128 random bits are all that protects the photo's URL. */
export function generatePhotoKey(): string {
  return `${randomBytes(16).toString('hex')}.webp`;
}

/** Returns the key of the photo that `fileKey`, a photo key or a thumbnail key, belongs to. */
export function getPhotoKey(fileKey: string): string {
  return fileKey.startsWith(THUMBNAIL_PREFIX) ? fileKey.slice(THUMBNAIL_PREFIX.length) : fileKey;
}

export function describePhoto({ config }: ServerContext, photoKey: string): Upload {
  const thumbKey = THUMBNAIL_PREFIX + photoKey;
  return {
    photoKey,
    thumbKey,
    photoUrl: `${config.publicUrl}/media/${photoKey}`,
    thumbUrl: `${config.publicUrl}/media/${thumbKey}`,
  };
}
