import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import lockfile from 'proper-lockfile';

import { ensureFile, hashFile, type DownloadOptions, type RemoteFile } from './fileDownload';

const LOCK_POLL_INTERVAL_MS = 500;
const LOCK_STALE_MS = 15_000;

/** Published weights, and how they become the file that the server loads. */
export interface ModelSource {
  weights: RemoteFile;
  convertedFileName: string;
  convertWeights(
    paths: { weightsPath: string; outputPath: string },
    signal: AbortSignal,
  ): Promise<void>;
}

/** Returns `modelDirectory`, or else `fairsies/model` in the user's cache directory. */
export function resolveModelDirectory(modelDirectory: string | undefined): string {
  const cacheDirectory =
    process.env.XDG_CACHE_HOME || process.env.LOCALAPPDATA || join(homedir(), '.cache');
  return modelDirectory || join(cacheDirectory, 'fairsies', 'model');
}

export function getWeightsPath(modelDirectory: string): string {
  return join(modelDirectory, 'model.safetensors');
}

/** Waits for the lock on `directory`, which expires when its holder dies, and returns its release. */
async function lockDirectory(
  directory: string,
  signal: AbortSignal,
  onCompromised: (error: Error) => void,
): Promise<() => Promise<void>> {
  const options = { lockfilePath: join(directory, '.lock'), stale: LOCK_STALE_MS, onCompromised };
  for (;;) {
    try {
      return await lockfile.lock(directory, options);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      await sleep(LOCK_POLL_INTERVAL_MS, undefined, { signal });
    }
  }
}

/**
 * Returns the path of the verified, converted model, after downloading and converting whatever is
 * missing or corrupt. Processes may share `modelDirectory`, and a complete one may be read-only.
 */
export async function prepareModel(
  source: ModelSource,
  modelDirectory: string,
  options: DownloadOptions = {},
): Promise<string> {
  const lockLoss = new AbortController();
  const signal = AbortSignal.any([lockLoss.signal, ...(options.signal ? [options.signal] : [])]);
  const modelPath = join(modelDirectory, source.convertedFileName);
  const hashPath = `${modelPath}.sha256`;
  const isModelValid = async (): Promise<boolean> =>
    existsSync(modelPath) &&
    existsSync(hashPath) &&
    (await hashFile(modelPath, signal)) === (await readFile(hashPath, 'utf8'));

  if (await isModelValid()) return modelPath;

  await mkdir(modelDirectory, { recursive: true });
  const releaseLock = await lockDirectory(modelDirectory, signal, (error) => lockLoss.abort(error));
  try {
    if (await isModelValid()) return modelPath;
    const weightsPath = getWeightsPath(modelDirectory);
    await ensureFile(source.weights, weightsPath, { ...options, signal });
    // ONNX Runtime chooses the output format by the extension, so the marker is a prefix.
    const outputPath = join(modelDirectory, `partial-${source.convertedFileName}`);
    await source.convertWeights({ weightsPath, outputPath }, signal);
    await writeFile(hashPath, await hashFile(outputPath, signal));
    await rename(outputPath, modelPath);
    return modelPath;
  } finally {
    if (!lockLoss.signal.aborted) await releaseLock();
  }
}
