import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Tinypool } from 'tinypool';

type WorkerModule = Record<string, (input: never) => Promise<unknown>>;

/** The call failed because of the process, and not in the worker's function. */
export class WorkerStoppedError extends Error {}

/** One child process that runs the functions that a `*Worker.ts` module exports. */
export interface WorkerProcess<Module extends WorkerModule> {
  readonly processId: number | undefined;
  /** Resolves with the cause when the process has crashed, timed out or been closed. */
  readonly stopped: Promise<Error>;
  /** Calls an exported function. The process is killed when the call exceeds `timeoutMs`. */
  call<Name extends keyof Module & string>(
    name: Name,
    input: Parameters<Module[Name]>[0],
    timeoutMs: number,
  ): Promise<Awaited<ReturnType<Module[Name]>>>;
  close(): Promise<void>;
}

/** The module `workerName` is beside `parentUrl`, in the source tree and in the flat build. */
export interface WorkerLocation {
  workerName: string;
  parentUrl: string;
}

function startWorkerProcess<Module extends WorkerModule>({
  workerName,
  parentUrl,
}: WorkerLocation): WorkerProcess<Module> {
  const extension = extname(new URL(parentUrl).pathname);
  const pool = new Tinypool({
    filename: new URL(workerName + extension, parentUrl).href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 1,
    maxThreads: 1,
    execArgv:
      extension === '.ts'
        ? ['--import', pathToFileURL(createRequire(parentUrl).resolve('tsx')).href]
        : [],
  });

  let stopCause: Error | undefined;
  let stopProcess: (cause: Error) => void;
  const stopped = new Promise<Error>((resolve) => {
    stopProcess = (cause) => {
      if (stopCause) return;
      stopCause = new WorkerStoppedError(cause.message);
      const resolveWithCause = (): void => resolve(cause);
      pool.destroy().then(resolveWithCause, resolveWithCause);
    };
    pool.on('error', stopProcess);
    pool.threads[0]?.once('exit', () => stopProcess(new Error(`${workerName} exited`)));
  });

  return {
    processId: pool.threads[0]?.threadId,
    stopped,
    async call(name, input, timeoutMs) {
      if (stopCause) throw stopCause;
      const timer = setTimeout(
        () => stopProcess(new Error(`${workerName}.${name} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
      try {
        return await pool.run(input, { name });
      } catch (error) {
        // Tinypool delivers the child's errors as plain objects.
        throw stopCause ?? Object.assign(new Error((error as Error).message), error);
      } finally {
        clearTimeout(timer);
      }
    },
    async close() {
      stopProcess(new Error(`${workerName} was closed`));
      await stopped;
    },
  };
}

/** Passes a new worker process to `callback`, and ends it afterwards or when `signal` aborts. */
export async function withWorkerProcess<Module extends WorkerModule, Result>(
  { signal, ...location }: WorkerLocation & { signal?: AbortSignal },
  callback: (worker: WorkerProcess<Module>) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  const worker = startWorkerProcess<Module>(location);
  signal?.addEventListener('abort', worker.close);
  try {
    return await callback(worker);
  } finally {
    signal?.removeEventListener('abort', worker.close);
    await worker.close();
  }
}
