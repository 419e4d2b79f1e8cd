import { availableParallelism } from 'node:os';

import { ApiError, MAX_PHOTO_BYTES } from '@fairsies/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import {
  withWorkerProcess,
  WorkerStoppedError,
  type WorkerProcess,
} from '../../infrastructure/workerProcess';
import { encodePhoto, type ProcessedPhoto } from './photoEncoding';
import { createDamagedPhotoError, readPhotoHeader } from './photoHeader';
import type * as photoWorker from './photoWorker';

const MAX_IN_PROCESS_PIXELS = 4_000_000;
const MAX_QUEUED_BYTES = 4 * MAX_PHOTO_BYTES;
const WORKER_TIMEOUT_MS = 45_000;

export interface PhotoProcessor {
  /**
   * Converts an upload to an upright sRGB WebP without metadata, a thumbnail and a ThumbHash.
   * Rejects with an `ApiError` when `bytes` is invalid or too large, or the queue is full.
   */
  processPhoto(bytes: Buffer): Promise<ProcessedPhoto>;
  close(): Promise<void>;
}

type PhotoEncoder = (bytes: Buffer) => Promise<ProcessedPhoto>;

/** Only a baseline JPEG is always decoded in strips; other formats can need the whole bitmap. */
function isCheapToDecode({ format, isProgressive, width, height }: Metadata): boolean {
  if (format === 'jpeg' && !isProgressive) return true;
  return ['jpeg', 'png', 'webp'].includes(format) && width * height <= MAX_IN_PROCESS_PIXELS;
}

/** Uses a process for each photo, because a WebAssembly heap never shrinks. */
async function encodeInWorker(bytes: Buffer, signal: AbortSignal): Promise<ProcessedPhoto> {
  const result = await withWorkerProcess(
    { workerName: 'photoWorker', parentUrl: import.meta.url, signal },
    (worker: WorkerProcess<typeof photoWorker>) =>
      worker.call('processPhoto', bytes, WORKER_TIMEOUT_MS),
  );
  // Structured cloning turns a Buffer into a Uint8Array.
  return { ...result, photo: Buffer.from(result.photo), thumbnail: Buffer.from(result.thumbnail) };
}

function createBusyError(cause?: unknown): ApiError {
  return new ApiError('SERVICE_UNAVAILABLE', "We're busy with photos. Try again in a moment.", {
    cause,
  });
}

function createBoundedQueue(
  encode: PhotoEncoder,
  { concurrency, maxLength }: { concurrency: number; maxLength: number },
): PhotoEncoder {
  const limit = pLimit(concurrency);
  let queuedBytes = 0;
  return async (bytes) => {
    if (limit.pendingCount >= maxLength || queuedBytes + bytes.length > MAX_QUEUED_BYTES) {
      throw createBusyError();
    }
    queuedBytes += bytes.length;
    try {
      return await limit(encode, bytes);
    } finally {
      queuedBytes -= bytes.length;
    }
  };
}

export function createPhotoProcessor(): PhotoProcessor {
  // Both settings are process-wide. No upload is decoded twice, so a cache would only hold memory.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  sharp.cache(false);

  const shutdown = new AbortController();
  // Separate queues keep the app's resized photos from waiting behind a slow original. At most two
  // of libuv's four threads encode, which leaves the others to file and DNS requests.
  const enqueueInProcess = createBoundedQueue(encodePhoto, {
    concurrency: availableParallelism() > 2 ? 2 : 1,
    maxLength: 250,
  });
  const enqueueInWorker = createBoundedQueue((bytes) => encodeInWorker(bytes, shutdown.signal), {
    concurrency: 1,
    maxLength: 24,
  });

  return {
    async processPhoto(bytes) {
      const header = await readPhotoHeader(bytes);
      try {
        return await (isCheapToDecode(header) ? enqueueInProcess : enqueueInWorker)(bytes);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        const isServerFault = shutdown.signal.aborted || error instanceof WorkerStoppedError;
        throw isServerFault ? createBusyError(error) : createDamagedPhotoError(error);
      }
    },
    async close() {
      shutdown.abort();
    },
  };
}
