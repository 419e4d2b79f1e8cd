import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { countFairItems, findWiderRadius, listDeckCards } from './deckService';

export function createDeckRoutes(
  context: ServerContext,
): RouteHandlers<'getDeck' | 'getWiderRadius' | 'getFairCount'> {
  return {
    getDeck: ({ member, query }) => listDeckCards(context, member, query),
    getWiderRadius: async ({ member, query }) => ({
      widerRadius: await findWiderRadius(context, member, query),
    }),
    getFairCount: async ({ member, query: { value, currency = member.currency } }) => ({
      itemCount: await countFairItems(context, member, { value, currency }),
    }),
  };
}
