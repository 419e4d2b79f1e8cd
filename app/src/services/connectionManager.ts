import {
  ApiError,
  ConnectionError,
  type ClientEvents,
  type ErrorBody,
  type Message,
  type OutgoingMessage,
  type ServerEvents,
} from '@fairsies/contract';
import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand';

import { createEventEmitter, type Subscribe } from '../utils/eventEmitter';
import { createRetryTimer } from '../utils/retryTimer';
import type { DeviceStore } from './deviceMonitor';

const SOCKET_TIMEOUT_MS = 10_000;

export type ConnectionEvents = {
  [Name in keyof ServerEvents]: Parameters<ServerEvents[Name]>[0];
} & {
  /** The socket connected or reconnected. Events sent before this moment were missed. */
  connected: undefined;
};

export interface ConnectionManager {
  store: StoreApi<{ isOffline: boolean }>;
  on: Subscribe<ConnectionEvents>;
  isConnected(): boolean;
  /** Resolves on the acknowledgement. Rejects with `ApiError` or `ConnectionError`. */
  sendMessage(message: OutgoingMessage): Promise<Message>;
  start(): void;
  stop(): void;
}

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  deviceStore: DeviceStore;
  /** Called when the server refuses the handshake. */
  onError(error: ApiError): void;
}

/** Once started, keeps one socket connected while the app is in the foreground and has a network. */
export function createConnectionManager(options: ConnectionOptions): ConnectionManager {
  const { deviceStore } = options;
  const store = createStore(() => ({ isOffline: false }));
  const emitter = createEventEmitter<ConnectionEvents>();
  // Socket.IO's own reconnection stops after a server-side disconnect or a refused handshake.
  const socket: Socket<ServerEvents, ClientEvents> = io(options.apiUrl, {
    auth: { token: options.token },
    transports: ['websocket'],
    timeout: SOCKET_TIMEOUT_MS,
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  const retryTimer = createRetryTimer(() => socket.connect());
  let unsubscribeDevice: (() => void) | undefined;

  function applyDeviceState(): void {
    const { isForeground, hasNetwork, isServerReachable } = deviceStore.getState();
    const isIdle = !socket.active || retryTimer.isScheduled();
    retryTimer.reset();
    if (!hasNetwork || (isServerReachable === false && !socket.connected)) {
      store.setState({ isOffline: true });
    }
    if (!isForeground || !hasNetwork) socket.disconnect();
    else if (isIdle) socket.connect();
  }

  socket.onAny(emitter.emit);
  socket.on('connect', () => {
    retryTimer.reset();
    store.setState({ isOffline: false });
    emitter.emit('connected', undefined);
  });
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') retryTimer.schedule();
  });
  socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
    store.setState({ isOffline: true });
    retryTimer.schedule();
    if (data?.code) options.onError(new ApiError(data.code, data.message));
  });

  return {
    store,
    on: emitter.on,
    isConnected: () => socket.connected,
    async sendMessage(message) {
      const acknowledgement = await socket
        .timeout(SOCKET_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch((error: unknown) => {
          // A socket that times out while it reports a connection is half-open.
          if (socket.connected) socket.disconnect().connect();
          throw new ConnectionError(error);
        });
      if (acknowledgement.ok) return acknowledgement.message;
      throw new ApiError(acknowledgement.error.code, acknowledgement.error.message);
    },
    start() {
      unsubscribeDevice ??= deviceStore.subscribe(applyDeviceState);
      applyDeviceState();
    },
    stop() {
      unsubscribeDevice?.();
      unsubscribeDevice = undefined;
      socket.disconnect();
      retryTimer.reset();
    },
  };
}
