import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { suggestItem } from './suggestionService';

export function createSuggestionRoutes(context: ServerContext): RouteHandlers<'suggestItem'> {
  return {
    async suggestItem({ member, body }) {
      await context.rateLimiter.consumeQuota('suggestions', member.id);
      return suggestItem(context, member, body.photoKey);
    },
  };
}
