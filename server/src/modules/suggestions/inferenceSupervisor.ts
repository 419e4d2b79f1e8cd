import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

import {
  withWorkerProcess,
  type WorkerLocation,
  type WorkerProcess,
} from '../../infrastructure/workerProcess';
import type * as inferenceWorker from './inferenceWorker';
import type { ItemSuggester } from './itemSuggester';
import type { DownloadOptions } from './model/fileDownload';

const LOAD_TIMEOUT_MS = 120_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 300_000;

export type ModelStatus =
  /** `progress` runs from 0 to 1. */
  | { state: 'downloading'; progress: number }
  | { state: 'loading' }
  | { state: 'ready' }
  | { state: 'unavailable'; reason: string };

export interface ModelSuggester extends ItemSuggester {
  getStatus(): ModelStatus;
  /** Returns the id of the inference process while the model is ready. */
  getProcessId(): number | undefined;
  close(): Promise<void>;
}

interface SupervisorOptions {
  workerLocation: WorkerLocation;
  /** Resolves to the path that the worker loads. */
  prepareModel(options: DownloadOptions): Promise<string>;
  inferenceTimeoutMs: number;
  maxQueueLength: number;
  onStatusChange?: (status: ModelStatus) => void;
}

type InferenceProcess = WorkerProcess<typeof inferenceWorker>;

/** Keeps one inference process running, and restarts it with backoff after any failure. */
export function superviseInference(options: SupervisorOptions): ModelSuggester {
  const shutdown = new AbortController();
  const queue = pLimit(1);
  let status: ModelStatus = { state: 'loading' };
  let readyWorker: InferenceProcess | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function setStatus(nextStatus: ModelStatus): void {
    status = nextStatus;
    if (!shutdown.signal.aborted) options.onStatusChange?.(status);
  }

  async function serveUntilFailure(): Promise<never> {
    const { signal } = shutdown;
    const modelPath = await options.prepareModel({
      signal,
      onProgress: (progress) =>
        setStatus(progress < 1 ? { state: 'downloading', progress } : { state: 'loading' }),
    });
    if (status.state !== 'loading') setStatus({ state: 'loading' });
    return withWorkerProcess(
      { ...options.workerLocation, signal },
      async (worker: InferenceProcess) => {
        await worker.call('loadModel', modelPath, LOAD_TIMEOUT_MS);
        readyWorker = worker;
        retryDelayMs = MIN_RETRY_DELAY_MS;
        setStatus({ state: 'ready' });
        throw await worker.stopped;
      },
    );
  }

  async function serveUntilClosed(): Promise<void> {
    while (!shutdown.signal.aborted) {
      const failure = await serveUntilFailure().catch((error: Error) => error);
      readyWorker = undefined;
      setStatus({ state: 'unavailable', reason: failure.message });
      await sleep(retryDelayMs, undefined, { signal: shutdown.signal }).catch(() => undefined);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }
  const closed = serveUntilClosed();

  return {
    getStatus: () => status,
    getProcessId: () => readyWorker?.processId,
    async recognizeItem(photo, signal) {
      const worker = readyWorker;
      if (!worker) throw new Error(`The model's state is ${status.state}, expected ready`);
      if (queue.pendingCount >= options.maxQueueLength) {
        throw new Error(`The inference queue is at its limit of ${options.maxQueueLength} photos`);
      }
      return queue(() => {
        signal?.throwIfAborted();
        return worker.call('recognizeItem', photo, options.inferenceTimeoutMs);
      });
    },
    async close() {
      shutdown.abort();
      await closed;
    },
  };
}
