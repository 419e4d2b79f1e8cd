import type { RunningServer } from '@fairsies/server/server';

import type { ServerAddress } from '../../testing/testMember';
import type { CatalogEntry } from './catalog';
import { createSessionCache } from './demoAccounts';
import { answerChats } from './demoChat';
import { listActiveItems, listActiveMembers } from './demoRepository';
import { createWantUpdater } from './demoWants';
import { ensureIllustrations } from './illustrations';
import { formatNeighborhoodKey, listRequiredCenters, seedNeighborhood } from './neighborhoods';

const POLL_INTERVAL_MS = 700;

export type DemoServer = ServerAddress & Pick<RunningServer, 'context'>;

export interface DemoCommunity {
  /** Resolves once the demo members have reacted to everything that happened before the call. */
  synchronize(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Runs the demo members. Each pass reads the database and makes up what is missing through the
 * API, so an interrupted pass or a restart loses nothing.
 */
export function startDemoCommunity(server: DemoServer, catalog: CatalogEntry[]): DemoCommunity {
  const { database } = server.context;
  const abortController = new AbortController();
  const { signal } = abortController;
  const getSession = createSessionCache(server);
  const updateWants = createWantUpdater(catalog, getSession);
  const seededKeys = new Set<string>();
  let lastPass = Promise.resolve();
  let isPassQueued = false;
  let lastErrorMessage = '';

  async function runPass(): Promise<void> {
    isPassQueued = false;
    signal.throwIfAborted();
    await ensureIllustrations(
      catalog.map((entry) => entry.photoPath),
      signal,
    );
    for (const center of listRequiredCenters(await listActiveMembers(database))) {
      const key = formatNeighborhoodKey(center);
      if (!seededKeys.has(key)) await seedNeighborhood(center, catalog, getSession, signal);
      seededKeys.add(key);
    }
    const members = await listActiveMembers(database);
    await updateWants(members, await listActiveItems(database));
    for (const { email, isDemo, hasWritableChat } of members) {
      if (isDemo && hasWritableChat) await answerChats(await getSession(email));
    }
  }

  function logError({ message }: Error): void {
    if (!signal.aborted && message !== lastErrorMessage)
      console.warn(`Demo members failed and will retry: ${message}`);
    lastErrorMessage = message;
  }

  function synchronize(): Promise<void> {
    if (!isPassQueued) lastPass = lastPass.then(runPass).catch(logError);
    isPassQueued = true;
    return lastPass;
  }

  const timer = setInterval(synchronize, POLL_INTERVAL_MS);

  return {
    synchronize,
    close() {
      clearInterval(timer);
      abortController.abort();
      return lastPass;
    },
  };
}
