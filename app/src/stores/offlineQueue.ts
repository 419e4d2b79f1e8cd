import {
  MAX_SWIPE_BATCH_SIZE,
  type ApiClient,
  type ApiError,
  type Message,
  type OutgoingMessage,
  type Swipe,
  type SwipeResult,
} from '@fairsies/contract';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { AccountStorage } from '../services/accountStorage';
import { hasErrorCode, isRefusal, isSessionEnded } from '../services/apiErrors';
import type { ConnectionManager } from '../services/connectionManager';
import { createEventEmitter, type Subscribe } from '../utils/eventEmitter';
import { createRetryTimer } from '../utils/retryTimer';

export type QueuedSwipe = Swipe & { kind: 'swipe'; clientId: string };
export type QueuedUndo = { kind: 'undo'; clientId: string; itemId: string };
export type QueuedMessage = OutgoingMessage & {
  kind: 'message';
  queuedAt: string;
  /** The server's member-facing reason, once it has refused the message. */
  refusalReason?: string;
};
export type QueueEntry = QueuedSwipe | QueuedUndo | QueuedMessage;

export interface QueueState {
  entries: QueueEntry[];
  refusedMessages: QueuedMessage[];
}

export interface QueueEvents {
  swipesRecorded: SwipeResult[];
  undoRecorded: QueuedUndo;
  messageSent: Message;
  refused: { entry: QueueEntry; error: ApiError };
}

export interface OfflineQueue {
  store: StoreApi<QueueState>;
  /** Each event is emitted just before its entries leave the store. */
  on: Subscribe<QueueEvents>;
  enqueueSwipe(swipe: Omit<Swipe, 'clientId'>): void;
  enqueueUndo(itemId: string): void;
  enqueueMessage(matchId: string, body: string): void;
  discardRefusedMessage(clientId: string): void;
  /** Sends without waiting for the backoff. Resolves when the queue is empty or an attempt fails. */
  flush(): Promise<void>;
  start(): void;
  stop(): void;
}

interface QueueOptions {
  api: Pick<ApiClient, 'recordSwipes' | 'deleteSwipe' | 'sendMessage'>;
  connection: Pick<ConnectionManager, 'isConnected' | 'sendMessage'>;
  storage: AccountStorage;
}

/** Maps each item id in the queue to the kind of its last entry. */
export function getQueuedActions({ entries }: QueueState): Map<string, 'swipe' | 'undo'> {
  const itemEntries = entries.filter((entry) => entry.kind !== 'message');
  return new Map(itemEntries.map(({ itemId, kind }) => [itemId, kind]));
}

function getLeadingSwipes(entries: QueueEntry[]): QueuedSwipe[] {
  const swipes: QueuedSwipe[] = [];
  for (const entry of entries) {
    if (entry.kind !== 'swipe' || swipes.length === MAX_SWIPE_BATCH_SIZE) break;
    swipes.push(entry);
  }
  return swipes;
}

/**
 * Loads the persisted FIFO queue of offline writes. One request is in flight at a time, and an
 * entry leaves only when the server has answered it. Client ids make a repeated request harmless.
 */
export async function loadOfflineQueue(options: QueueOptions): Promise<OfflineQueue> {
  const { api, connection, storage } = options;
  const storedState = await storage.read<QueueState>('queue');
  const store = createStore<QueueState>(() => storedState ?? { entries: [], refusedMessages: [] });
  store.subscribe((state) => void storage.write('queue', state));

  const emitter = createEventEmitter<QueueEvents>();
  const retryTimer = createRetryTimer(() => void startDrain());
  let activeDrain = Promise.resolve();
  let isDraining = false;
  let isStarted = false;

  async function sendSwipes(swipes: QueuedSwipe[]): Promise<void> {
    const body = { swipes: swipes.map(({ kind, ...swipe }) => swipe) };
    emitter.emit('swipesRecorded', (await api.recordSwipes({ body })).results);
  }

  async function sendUndo(undo: QueuedUndo): Promise<void> {
    await api.deleteSwipe({ params: { itemId: undo.itemId }, query: { clientId: undo.clientId } });
    emitter.emit('undoRecorded', undo);
  }

  async function sendMessage({ matchId, clientId, body }: QueuedMessage): Promise<void> {
    // Without the HTTP route, a network that blocks WebSockets would stall the whole queue.
    const message = connection.isConnected()
      ? await connection.sendMessage({ matchId, clientId, body })
      : await api.sendMessage({ params: { id: matchId }, body: { clientId, body } });
    emitter.emit('messageSent', message);
  }

  /** Sends `entry`, with the swipes that follow a swipe. Returns false if it must be retried. */
  async function sendHead(entry: QueueEntry): Promise<boolean> {
    const swipes = getLeadingSwipes(store.getState().entries);
    let refusedMessage: QueuedMessage | undefined;
    try {
      if (entry.kind === 'swipe') await sendSwipes(swipes);
      else if (entry.kind === 'undo') await sendUndo(entry);
      else await sendMessage(entry);
    } catch (error) {
      // After an access error the entry stays, to be sent on the next sign-in or reinstatement.
      const isAccessError = isSessionEnded(error) || hasErrorCode(error, 'ACCOUNT_SUSPENDED');
      if (isAccessError || !isRefusal(error)) return false;
      if (entry.kind === 'message') refusedMessage = { ...entry, refusalReason: error.message };
      emitter.emit('refused', { entry, error });
    }
    store.setState(({ entries, refusedMessages }) => ({
      entries: entries.slice(Math.max(swipes.length, 1)),
      refusedMessages: refusedMessage ? [...refusedMessages, refusedMessage] : refusedMessages,
    }));
    return true;
  }

  async function drainEntries(): Promise<void> {
    isDraining = true;
    try {
      while (isStarted) {
        const [entry] = store.getState().entries;
        if (!entry) return;
        if (!(await sendHead(entry))) break;
        retryTimer.reset();
      }
      if (isStarted) retryTimer.schedule();
    } finally {
      isDraining = false;
    }
  }

  function startDrain(): Promise<void> {
    if (!isDraining) activeDrain = drainEntries();
    return activeDrain;
  }

  function flush(): Promise<void> {
    retryTimer.reset();
    return startDrain();
  }

  function enqueueEntry(entry: QueueEntry): void {
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    if (!retryTimer.isScheduled()) void startDrain();
  }

  return {
    store,
    on: emitter.on,
    enqueueSwipe: (swipe) => enqueueEntry({ kind: 'swipe', clientId: randomUUID(), ...swipe }),
    enqueueUndo: (itemId) => enqueueEntry({ kind: 'undo', clientId: randomUUID(), itemId }),
    enqueueMessage(matchId, body) {
      const queuedAt = new Date().toISOString();
      enqueueEntry({ kind: 'message', clientId: randomUUID(), matchId, body, queuedAt });
    },
    discardRefusedMessage(clientId) {
      store.setState(({ refusedMessages }) => ({
        refusedMessages: refusedMessages.filter((message) => message.clientId !== clientId),
      }));
    },
    flush,
    start() {
      isStarted = true;
      void flush();
    },
    stop() {
      isStarted = false;
      retryTimer.reset();
    },
  };
}
