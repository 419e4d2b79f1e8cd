import type { ClientEvents, ServerEvents } from '@fairsies/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { createPool } from './database/pool';
import { MAX_JSON_BYTES } from './errorResponse';

const POOL_SIZE = 3;

export type SocketServer = Server<ClientEvents, ServerEvents>;

export interface Realtime {
  socketServer: SocketServer;
  emitToMember<Event extends keyof ServerEvents>(
    memberId: string,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Disconnects the sockets of a member id or a device id, in every server process. */
  disconnectSockets(memberOrDeviceId: string): void;
  /** Refuses new connections, and drops the open ones in a way that makes the clients reconnect. */
  stopConnections(): void;
  close(): Promise<void>;
}

/** Creates the Socket.IO server. Each socket joins two rooms, named by its member id and device id. */
export function createRealtime(databaseUrl: string, logger: Logger): Realtime {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  let isSubscribed = false;

  // When its LISTEN connection ends, the adapter reconnects, but it neither releases the old client
  // nor reports the events that it missed. Clients must reconnect afterwards in order to catch up.
  pool.on('connect', (client) => {
    (client as NodeJS.EventEmitter).on('newListener', (eventName) => {
      if (eventName !== 'notification') return;
      isSubscribed = true;
      client.once('end', () => {
        client.release(true);
        isSubscribed = false;
        for (const socket of socketServer.of('/').sockets.values()) socket.conn.close();
      });
    });
  });

  const socketServer: SocketServer = new Server({
    // Without HTTP polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    allowRequest: (_request, callback) => callback(null, isSubscribed),
    adapter: createAdapter(pool, {
      errorHandler: (err) => logger.warn({ err }, 'Socket event fan-out failed'),
    }),
  });

  return {
    socketServer,
    emitToMember(memberId, event, ...payload) {
      (socketServer as Server).to(memberId).emit(event as string, ...payload);
    },
    disconnectSockets: (memberOrDeviceId) =>
      socketServer.in(memberOrDeviceId).disconnectSockets(true),
    stopConnections: () => socketServer.engine?.close(),
    async close() {
      await socketServer.of('/').adapter.close();
      await pool.end();
    },
  };
}
