import type { ErrorBody } from './errors';
import type { Match } from './schemas/matches';
import type { Message, OutgoingMessage } from './schemas/messages';

export type MessageAcknowledgement =
  { ok: true; message: Message } | { ok: false; error: ErrorBody };

/**
 * Events sent to every device of a member. The handshake is `auth: { token }` over the WebSocket
 * transport; a refused handshake carries an `ErrorBody` in the `data` of `connect_error`. The
 * server disconnects a socket on sign-out, suspension and account deletion.
 */
export interface ServerEvents {
  'match:new': (match: Match) => void;
  /** One member marked the match swapped, or a block made its chat read-only. */
  'match:updated': (match: Match) => void;
  'match:closed': (match: Match) => void;
  'message:new': (message: Message) => void;
}

export interface ClientEvents {
  'message:send': (
    message: OutgoingMessage,
    acknowledge: (acknowledgement: MessageAcknowledgement) => void,
  ) => void;
}
