import { outgoingMessageSchema, type MessageAcknowledgement } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { reportError } from '../../infrastructure/errorResponse';
import { parseInput } from '../../infrastructure/parseInput';
import { authorizeSession } from '../auth/sessionService';
import { sendMessage } from './chatService';

async function handleMessageSend(
  context: ServerContext,
  token: unknown,
  payload: unknown,
): Promise<MessageAcknowledgement> {
  try {
    // The session is checked for each event, because it can end while the socket is open.
    const { member } = await authorizeSession(context, token, 'member');
    return {
      ok: true,
      message: await sendMessage(context, member.id, parseInput(outgoingMessageSchema, payload)),
    };
  } catch (error) {
    const { code, message } = reportError(error, context.logger);
    return { ok: false, error: { code, message } };
  }
}

export function registerSocketHandlers(context: ServerContext): void {
  const { socketServer } = context.realtime;

  socketServer.use(async (socket, next) => {
    try {
      const { member, deviceId } = await authorizeSession(
        context,
        socket.handshake.auth.token,
        'active',
      );
      await socket.join([member.id, deviceId]);
      next();
    } catch (error) {
      const { statusCode, code, message } = reportError(error, context.logger);
      // A client retries after a closed transport, but not after a refused handshake.
      if (statusCode >= 500) socket.conn.close();
      else next(Object.assign(new Error(message), { data: { code, message } }));
    }
  });

  socketServer.on('connection', (socket) => {
    socket.on('message:send', async (payload, acknowledge) => {
      const acknowledgement = await handleMessageSend(
        context,
        socket.handshake.auth.token,
        payload,
      );
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
  });
}
