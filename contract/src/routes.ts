import { z } from 'zod';

import type { RouteDefinition } from './routeDefinition';
import * as auth from './schemas/auth';
import * as deck from './schemas/deck';
import * as items from './schemas/items';
import * as matches from './schemas/matches';
import * as members from './schemas/members';
import * as messages from './schemas/messages';
import { cursorQuerySchema, idParamsSchema, idSchema, photoKeySchema } from './schemas/primitives';
import * as safety from './schemas/safety';
import * as swipes from './schemas/swipes';

const nextCursor = z.string().nullable();

/** The HTTP API. The server's routes, the typed client and the OpenAPI document derive from it. */
export const API_ROUTES = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Get the OpenAPI document',
    response: z.looseObject({}),
  },
  getAppleAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    summary: 'Get the passkey association file for iOS',
    response: z.looseObject({}),
  },
  getAndroidAssociation: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    summary: 'Get the passkey association file for Android',
    response: z.array(z.looseObject({})),
  },

  startEmailSignIn: {
    method: 'POST',
    path: '/auth/email/start',
    access: 'public',
    summary: 'E-mail a sign-in code',
    body: auth.emailStartSchema,
  },
  verifyEmailSignIn: {
    method: 'POST',
    path: '/auth/email/verify',
    access: 'public',
    summary: 'Exchange a code for a session, creating the account if needed',
    body: auth.emailVerificationSchema,
    response: auth.sessionSchema,
  },
  startPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkey/register/start',
    access: 'active',
    summary: 'Get the options for creating a passkey',
    response: auth.passkeyChallengeSchema,
  },
  verifyPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkey/register/verify',
    access: 'active',
    summary: 'Store a new passkey',
    body: auth.passkeyRegistrationSchema,
    response: members.memberSchema,
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/sign-in/start',
    access: 'public',
    summary: 'Get the options for signing in with a passkey',
    response: auth.passkeyChallengeSchema,
  },
  verifyPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/sign-in/verify',
    access: 'public',
    summary: 'Exchange a passkey assertion for a session',
    body: auth.passkeySignInSchema,
    response: auth.sessionSchema,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/auth/session',
    access: 'session',
    summary: 'Sign out this device',
  },

  getMe: {
    method: 'GET',
    path: '/me',
    access: 'session',
    summary: 'Get the signed-in member',
    response: members.memberSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'active',
    summary: 'Update the profile or settings',
    body: members.profileUpdateSchema,
    response: members.memberSchema,
  },
  deleteMe: { method: 'DELETE', path: '/me', access: 'session', summary: 'Delete the account' },
  setPushHandle: {
    method: 'PUT',
    path: '/me/push-handle',
    access: 'active',
    summary: "Set or clear this device's push handle",
    body: members.pushHandleSchema,
  },
  searchCities: {
    method: 'GET',
    path: '/cities',
    access: 'active',
    summary: 'Search cities by name prefix',
    query: members.cityQuerySchema,
    response: z.object({ cities: z.array(members.citySchema) }),
  },

  uploadPhoto: {
    method: 'POST',
    path: '/media',
    access: 'active',
    summary: 'Upload a photo',
    fileField: 'photo',
    response: items.uploadSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/media/:key',
    access: 'public',
    summary: 'Download a photo or thumbnail',
    params: z.object({ key: photoKeySchema }),
    responseType: 'image/webp',
  },

  suggestItem: {
    method: 'POST',
    path: '/items/suggest',
    access: 'member',
    summary: 'Suggest a title, category and value for a photo',
    body: z.object({ photoKey: photoKeySchema }),
    response: items.suggestionSchema,
  },
  createItem: {
    method: 'POST',
    path: '/items',
    access: 'member',
    summary: 'Post an item; idempotent on clientId',
    body: items.newItemSchema,
    response: items.itemSchema,
  },
  listItems: {
    method: 'GET',
    path: '/items',
    access: 'member',
    summary: "List the member's items, newest first",
    response: z.object({ items: z.array(items.itemSchema) }),
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    access: 'member',
    summary: 'Edit, pause or resume an item',
    params: idParamsSchema,
    body: items.itemUpdateSchema,
    response: items.itemSchema,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    access: 'member',
    summary: 'Delete an item and its photo, cancelling its open match',
    params: idParamsSchema,
  },

  getDeck: {
    method: 'GET',
    path: '/deck',
    access: 'member',
    summary: 'Get a page of cards',
    query: deck.deckQuerySchema,
    response: deck.deckPageSchema,
  },
  getWiderRadius: {
    method: 'GET',
    path: '/deck/wider-radius',
    access: 'member',
    summary: 'Find the next radius step that has cards',
    query: deck.deckFilterSchema,
    response: z.object({ widerRadius: deck.widerRadiusSchema.nullable() }),
  },
  getFairCount: {
    method: 'GET',
    path: '/deck/fair-count',
    access: 'member',
    summary: 'Count the nearby items that are fair for a value',
    query: deck.fairCountQuerySchema,
    response: z.object({ itemCount: z.int() }),
  },

  recordSwipes: {
    method: 'POST',
    path: '/swipes',
    access: 'member',
    summary: 'Record swipes in order; the first swipe on an item stands until it is undone',
    body: swipes.swipeBatchSchema,
    response: z.object({ results: z.array(swipes.swipeResultSchema) }),
  },
  deleteSwipe: {
    method: 'DELETE',
    path: '/swipes/:itemId',
    access: 'member',
    summary: 'Undo a swipe or remove a want',
    params: z.object({ itemId: idSchema }),
    query: swipes.undoQuerySchema,
  },
  listWants: {
    method: 'GET',
    path: '/wants',
    access: 'member',
    summary: "List the member's wants, newest first",
    query: cursorQuerySchema,
    response: z.object({ wants: z.array(swipes.wantSchema), nextCursor }),
  },
  getListingHint: {
    method: 'GET',
    path: '/wants/listing-hint',
    access: 'member',
    summary: 'Suggest the value of the next item to list',
    response: z.object({ hint: swipes.listingHintSchema.nullable() }),
  },

  listMatches: {
    method: 'GET',
    path: '/matches',
    access: 'member',
    summary: 'List matches by latest activity',
    query: cursorQuerySchema,
    response: matches.matchPageSchema,
  },
  getMatchSummary: {
    method: 'GET',
    path: '/matches/summary',
    access: 'member',
    summary: 'Get the tab badge and the matches to announce',
    response: matches.matchSummarySchema,
  },
  getMatch: {
    method: 'GET',
    path: '/matches/:id',
    access: 'member',
    summary: 'Get a match',
    params: idParamsSchema,
    response: matches.matchSchema,
  },
  markMatchSeen: {
    method: 'POST',
    path: '/matches/:id/seen',
    access: 'member',
    summary: 'Record that the match was announced',
    params: idParamsSchema,
  },
  markMatchRead: {
    method: 'POST',
    path: '/matches/:id/read',
    access: 'member',
    summary: 'Record that the chat was opened and read up to a sequence',
    params: idParamsSchema,
    body: z.object({ sequence: messages.sequenceSchema }),
  },
  markMatchSwapped: {
    method: 'POST',
    path: '/matches/:id/swapped',
    access: 'member',
    summary: 'Mark the swap done for this member',
    params: idParamsSchema,
    response: matches.matchSchema,
  },
  cancelMatch: {
    method: 'POST',
    path: '/matches/:id/cancel',
    access: 'member',
    summary: 'Cancel an open match',
    params: idParamsSchema,
    response: matches.matchSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/matches/:id/messages',
    access: 'member',
    summary: 'Get a page of messages',
    params: idParamsSchema,
    query: messages.messageQuerySchema,
    response: messages.messagePageSchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/matches/:id/messages',
    access: 'member',
    summary: 'Send a message; idempotent on clientId',
    params: idParamsSchema,
    body: messages.newMessageSchema,
    response: messages.messageSchema,
  },

  createBlock: {
    method: 'POST',
    path: '/blocks',
    access: 'member',
    summary: 'Block a member',
    body: z.object({ blockedId: idSchema }),
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'member',
    summary: 'List blocked members',
    response: z.object({ blocks: z.array(safety.blockSchema) }),
  },
  deleteBlock: {
    method: 'DELETE',
    path: '/blocks/:blockedId',
    access: 'member',
    summary: 'Unblock a member',
    params: z.object({ blockedId: idSchema }),
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: 'Report a member or an item',
    body: safety.newReportSchema,
  },

  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    summary: 'List reports: open ones oldest first, others newest first',
    query: safety.reportQuerySchema,
    response: z.object({ reports: z.array(safety.reportSchema), nextCursor }),
  },
  dismissReport: {
    method: 'POST',
    path: '/moderation/reports/:id/dismiss',
    access: 'moderator',
    summary: 'Dismiss a report',
    params: idParamsSchema,
  },
  hideItem: {
    method: 'POST',
    path: '/moderation/items/:id/hide',
    access: 'moderator',
    summary: 'Hide an item and mark its open reports actioned',
    params: idParamsSchema,
  },
  restoreItem: {
    method: 'POST',
    path: '/moderation/items/:id/restore',
    access: 'moderator',
    summary: 'Restore a hidden item',
    params: idParamsSchema,
  },
  suspendMember: {
    method: 'POST',
    path: '/moderation/members/:id/suspend',
    access: 'moderator',
    summary: 'Suspend a member and mark their open reports actioned',
    params: idParamsSchema,
  },
  reinstateMember: {
    method: 'POST',
    path: '/moderation/members/:id/reinstate',
    access: 'moderator',
    summary: 'End a suspension',
    params: idParamsSchema,
  },
} as const satisfies Record<string, RouteDefinition>;

export type ApiRoutes = typeof API_ROUTES;
export type RouteName = keyof ApiRoutes;

export type RouteResponse<Name extends RouteName> = ApiRoutes[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;
