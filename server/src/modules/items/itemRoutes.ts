import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { createItem, deleteItem, listItems, updateItem } from './itemService';

export function createItemRoutes(
  context: ServerContext,
): RouteHandlers<'createItem' | 'listItems' | 'updateItem' | 'deleteItem'> {
  return {
    createItem: ({ member, body }) => createItem(context, member.id, body),
    listItems: async ({ member }) => ({ items: await listItems(context, member.id) }),
    updateItem: ({ member, params, body }) => updateItem(context, member.id, params.id, body),
    deleteItem: ({ member, params }) => deleteItem(context, member.id, params.id),
  };
}
