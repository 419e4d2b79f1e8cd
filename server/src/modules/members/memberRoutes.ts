import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { searchCities } from '../cities/cityService';
import { setPushHandle } from '../notifications/notificationService';
import { deleteAccount } from './accountDeletionService';
import { loadMemberView } from './memberViews';
import { updateProfile } from './profileService';

export function createMemberRoutes(
  context: ServerContext,
): RouteHandlers<'getMe' | 'updateMe' | 'deleteMe' | 'setPushHandle' | 'searchCities'> {
  return {
    getMe: ({ member }) => loadMemberView(context, member),
    updateMe: async ({ member, body }) =>
      loadMemberView(context, await updateProfile(context, member.id, body)),
    deleteMe: ({ member }) => deleteAccount(context, member.id),
    setPushHandle: ({ deviceId, body }) => setPushHandle(context, deviceId, body.pushHandle),
    searchCities: async ({ query }) => ({
      cities: await searchCities(context, query.query, query.country),
    }),
  };
}
