import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { withWorkerProcess } from '@fairsies/server/infrastructure/workerProcess';

import { DATA_DIRECTORY } from '../directories';
import type * as IllustrationWorker from './illustrationWorker';

export const ILLUSTRATION_DIRECTORY = path.join(DATA_DIRECTORY, 'illustrations');
const RENDER_TIMEOUT_MS = 600_000;

/** Renders the files among `photoPaths` that are missing from `ILLUSTRATION_DIRECTORY`. */
export async function ensureIllustrations(
  photoPaths: string[],
  signal?: AbortSignal,
): Promise<void> {
  const missingPaths = photoPaths.filter(
    (photoPath) => path.dirname(photoPath) === ILLUSTRATION_DIRECTORY && !existsSync(photoPath),
  );
  if (missingPaths.length === 0) return;
  await mkdir(ILLUSTRATION_DIRECTORY, { recursive: true });
  // The server blocks sharp's SVG loader in this process.
  await withWorkerProcess<typeof IllustrationWorker, void>(
    { workerName: 'illustrationWorker', parentUrl: import.meta.url, signal },
    (worker) => worker.call('renderIllustrations', missingPaths, RENDER_TIMEOUT_MS),
  );
}
