import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { listMessages, markMatchRead, sendMessage } from './chatService';

export function createChatRoutes(
  context: ServerContext,
): RouteHandlers<'listMessages' | 'sendMessage' | 'markMatchRead'> {
  return {
    listMessages: ({ member, params, query }) => listMessages(context, member.id, params.id, query),
    sendMessage: ({ member, params, body }) =>
      sendMessage(context, member.id, { ...body, matchId: params.id }),
    markMatchRead: ({ member, params, body }) =>
      markMatchRead(context, member.id, params.id, body.sequence),
  };
}
