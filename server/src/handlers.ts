import type { ServerContext } from './context';
import type { RouteHandlers } from './infrastructure/http/routeHandlers';
import type { JobHandlers } from './infrastructure/jobs';
import { createAuthRoutes } from './modules/auth/authRoutes';
import { createChatRoutes } from './modules/chat/chatRoutes';
import { createDeckRoutes } from './modules/deck/deckRoutes';
import { createItemRoutes } from './modules/items/itemRoutes';
import { createMatchRoutes } from './modules/matching/matchRoutes';
import { createMediaRoutes } from './modules/media/mediaRoutes';
import { deletePhotoFiles, deleteUnusedUploads } from './modules/media/mediaService';
import { eraseMember } from './modules/members/accountDeletionService';
import { markIdleMembers } from './modules/members/activityService';
import { createMemberRoutes } from './modules/members/memberRoutes';
import { createModerationRoutes } from './modules/moderation/moderationRoutes';
import { sendPush } from './modules/notifications/notificationService';
import { createSafetyRoutes } from './modules/safety/safetyRoutes';
import { createSuggestionRoutes } from './modules/suggestions/suggestionRoutes';
import { createSwipeRoutes } from './modules/swipes/swipeRoutes';
import { deleteExpiredRows } from './modules/system/systemRepository';
import { createSystemRoutes } from './modules/system/systemRoutes';

export function createRouteHandlers(context: ServerContext): RouteHandlers {
  return {
    ...createSystemRoutes(context),
    ...createAuthRoutes(context),
    ...createMemberRoutes(context),
    ...createMediaRoutes(context),
    ...createSuggestionRoutes(context),
    ...createItemRoutes(context),
    ...createDeckRoutes(context),
    ...createSwipeRoutes(context),
    ...createMatchRoutes(context),
    ...createChatRoutes(context),
    ...createSafetyRoutes(context),
    ...createModerationRoutes(context),
  };
}

export function createJobHandlers(context: ServerContext): JobHandlers {
  return {
    deletePhotoFiles: ({ photoKeys }) => deletePhotoFiles(context, photoKeys),
    eraseMember: ({ memberId }) => eraseMember(context, memberId),
    registerPushTarget: async (target) => context.pushGateway?.register(target),
    unregisterPushTarget: async (target) => context.pushGateway?.unregister(target),
    sendPush: (payload) => sendPush(context, payload),
    deleteExpiredRows: () => deleteExpiredRows(context.database),
    deleteUnusedUploads: () => deleteUnusedUploads(context),
    markIdleMembers: () => markIdleMembers(context),
  };
}
