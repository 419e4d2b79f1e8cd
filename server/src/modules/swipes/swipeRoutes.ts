import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { deleteSwipe, recordSwipes } from './swipeService';
import { getListingHint, listWants } from './wantService';

export function createSwipeRoutes(
  context: ServerContext,
): RouteHandlers<'recordSwipes' | 'deleteSwipe' | 'listWants' | 'getListingHint'> {
  return {
    recordSwipes: async ({ member, body }) => ({
      results: await recordSwipes(context, member.id, body.swipes),
    }),
    deleteSwipe: ({ member, params, query }) =>
      deleteSwipe(context, member.id, params.itemId, query.clientId),
    listWants: ({ member, query }) => listWants(context, member, query.cursor),
    getListingHint: async ({ member }) => ({ hint: await getListingHint(context, member) }),
  };
}
