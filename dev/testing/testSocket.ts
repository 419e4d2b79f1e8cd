import type { ClientEvents, Match, Message, ServerEvents } from '@fairsies/contract';
import { io, type Socket } from 'socket.io-client';

export type TestSocket = Socket<ServerEvents, ClientEvents> & {
  /** Every event received, oldest first. */
  events: { name: keyof ServerEvents; payload: Match | Message }[];
};

/** Resolves once connected, or rejects with the server's refusal. The socket reconnects by itself. */
export function connectTestSocket(server: { url: string }, token: unknown): Promise<TestSocket> {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 20,
    reconnectionDelayMax: 200,
  });
  const testSocket: TestSocket = Object.assign(socket, { events: [] });
  socket.onAny((name, payload) => testSocket.events.push({ name, payload }));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(testSocket));
    socket.on('connect_error', (error) => {
      if (!socket.active) reject(error);
    });
  });
}
