import { ApiError } from '@fairsies/contract';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { DriverContract } from 'flydrive/types';

import type { StorageConfig } from '../config';

/** Each method throws STORAGE_UNAVAILABLE when the store fails. */
export interface PhotoStore {
  writeFile(key: string, bytes: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
}

async function createDriver(config: StorageConfig): Promise<DriverContract> {
  if ('directory' in config)
    return new FSDriver({ location: config.directory, visibility: 'private' });
  // Imported on demand: the AWS SDK costs memory that a directory store does not need.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    ...config,
    forcePathStyle: config.endpoint !== undefined,
    supportsACL: false,
    visibility: 'private',
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 2000, socketTimeout: 4000 },
  });
}

function throwStorageError(cause: unknown): never {
  // flydrive's own message holds the photo key; its cause is the driver's error.
  throw new ApiError(
    'STORAGE_UNAVAILABLE',
    "Photos aren't available right now. Try again in a minute.",
    {
      cause: (cause as Error).cause ?? cause,
    },
  );
}

export async function createPhotoStore(config: StorageConfig): Promise<PhotoStore> {
  const disk = new Disk(await createDriver(config));
  return {
    writeFile: (key, bytes) => disk.put(key, bytes).catch(throwStorageError),
    readFile: (key) => disk.getBytes(key).then((bytes) => Buffer.from(bytes), throwStorageError),
    deleteFile: (key) => disk.delete(key).catch(throwStorageError),
  };
}
