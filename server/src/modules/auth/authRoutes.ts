import ipaddr from 'ipaddr.js';

import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { loadMemberView } from '../members/memberViews';
import { sendSignInCode, verifySignInCode } from './emailSignInService';
import {
  startPasskeyRegistration,
  startPasskeySignIn,
  verifyPasskeyRegistration,
  verifyPasskeySignIn,
} from './passkeyService';
import { createSession, deleteSession } from './sessionService';

/** One IPv6 subscriber controls a whole /64 prefix, so rate limits count the prefix. */
function getNetworkId(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

export function createAuthRoutes(
  context: ServerContext,
): RouteHandlers<
  | 'startEmailSignIn'
  | 'verifyEmailSignIn'
  | 'startPasskeyRegistration'
  | 'verifyPasskeyRegistration'
  | 'startPasskeySignIn'
  | 'verifyPasskeySignIn'
  | 'deleteSession'
> {
  const { rateLimiter } = context;
  return {
    async startEmailSignIn({ body, request }) {
      await rateLimiter.consumeQuota('codesPerNetwork', getNetworkId(request.ip));
      await sendSignInCode(context, body.email);
    },
    async verifyEmailSignIn({ body, request }) {
      await rateLimiter.consumeQuota('signInsPerNetwork', getNetworkId(request.ip));
      return createSession(
        context,
        await verifySignInCode(context, body.email, body.code),
        body.platform,
      );
    },
    async startPasskeyRegistration({ member, request }) {
      await rateLimiter.consumeQuota('signInsPerNetwork', getNetworkId(request.ip));
      return startPasskeyRegistration(context, member);
    },
    async verifyPasskeyRegistration({ member, body }) {
      await verifyPasskeyRegistration(context, member.id, body);
      return loadMemberView(context, member);
    },
    async startPasskeySignIn({ request }) {
      await rateLimiter.consumeQuota('signInsPerNetwork', getNetworkId(request.ip));
      return startPasskeySignIn(context);
    },
    verifyPasskeySignIn: async ({ body }) =>
      createSession(context, await verifyPasskeySignIn(context, body), body.platform),
    deleteSession: ({ deviceId }) => deleteSession(context, deviceId),
  };
}
