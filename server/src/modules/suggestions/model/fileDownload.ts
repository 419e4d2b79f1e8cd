import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

export interface RemoteFile {
  url: string;
  byteLength: number;
  sha256: string;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives the downloaded share, from 0 to 1, at most once for each percent. */
  onProgress?: (progress: number) => void;
}

export async function hashFile(path: string, signal?: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { signal })) hash.update(chunk);
  return hash.digest('hex');
}

async function downloadRemainingBytes(
  file: RemoteFile,
  partialPath: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const partialLength = existsSync(partialPath) ? (await stat(partialPath)).size : 0;
  if (partialLength >= file.byteLength) return;

  const headers = partialLength > 0 ? { range: `bytes=${partialLength}-` } : undefined;
  const response = await fetch(file.url, { headers, signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`HTTP status ${response.status}`);
  }
  const isResumed = response.status === 206;

  async function* reportProgress(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    let byteCount = isResumed ? partialLength : 0;
    let reportedPercent = -1;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > file.byteLength) throw new Error(`body exceeds ${file.byteLength} bytes`);
      const percent = Math.floor((100 * byteCount) / file.byteLength);
      if (percent > reportedPercent) onProgress?.(percent / 100);
      reportedPercent = percent;
      yield chunk;
    }
  }
  const output = createWriteStream(partialPath, { flags: isResumed ? 'a' : 'w' });
  await pipeline(reportProgress(response.body), output, { signal });
}

/**
 * Makes `path` hold `file`, and resumes an interrupted download.
 * Nothing is renamed to `path` before its hash is verified.
 */
export async function ensureFile(
  file: RemoteFile,
  path: string,
  options: DownloadOptions = {},
): Promise<void> {
  if (existsSync(path) && (await hashFile(path, options.signal)) === file.sha256) return;

  const partialPath = `${path}.partial`;
  await downloadRemainingBytes(file, partialPath, options).catch((error: Error) => {
    const detail = error.cause instanceof Error ? ` (${error.cause.message})` : '';
    throw new Error(`Download of ${file.url} failed: ${error.message}${detail}`, { cause: error });
  });
  const sha256 = await hashFile(partialPath, options.signal);
  if (sha256 !== file.sha256) {
    await rm(partialPath);
    throw new Error(`Download of ${file.url} has SHA-256 ${sha256}, expected ${file.sha256}`);
  }
  await rename(partialPath, path);
}
