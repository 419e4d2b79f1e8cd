import { setTimeout } from 'node:timers/promises';

import { exportWebApp, hashSources } from './webExport';

const POLL_INTERVAL_MS = 1500;

export interface WebBuild {
  /** The latest successful export. */
  directory?: string;
  isRunning: boolean;
  error?: string;
}

/** Exports the app, and again whenever its sources change, until `signal` aborts. The result is live. */
export function watchWebBuild(signal: AbortSignal): Readonly<WebBuild> {
  const build: WebBuild = { isRunning: true };

  async function runBuild(): Promise<void> {
    Object.assign(build, { isRunning: true, error: undefined });
    try {
      build.directory = await exportWebApp(signal);
      console.log('The app is ready.');
    } catch (error) {
      build.error = (error as Error).message;
      if (!signal.aborted) console.error(build.error);
    }
    build.isRunning = false;
  }

  async function pollSources(): Promise<void> {
    let builtHash: string | undefined;
    while (!signal.aborted) {
      // Hashing fails when an editor replaces a file meanwhile; the next poll sees the new file.
      const hash = await hashSources().catch(() => builtHash);
      if (hash !== builtHash) await runBuild();
      builtHash = hash;
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }

  void pollSources();
  return build;
}
