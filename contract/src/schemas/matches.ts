import { z } from 'zod';

import { MATCH_STATUSES } from '../enums';
import { publicItemSchema } from './items';
import { publicMemberSchema } from './members';
import { messageSchema } from './messages';
import { idSchema, timestampSchema } from './primitives';

/** A match from the viewpoint of one of its members. */
export const matchSchema = z.object({
  id: idSchema,
  status: z.enum(MATCH_STATUSES),
  otherMember: publicMemberSchema.extend({ isDeleted: z.boolean() }),
  myItem: publicItemSchema.nullable().describe('Null when the item is deleted or hidden.'),
  theirItem: publicItemSchema.nullable().describe('Null when the item is deleted or hidden.'),
  swappedByMe: z.boolean(),
  swappedByOther: z.boolean(),
  isWritable: z.boolean().describe('The chat accepts messages.'),
  isSeen: z.boolean().describe('A device of this member has announced the match.'),
  isOpened: z.boolean().describe('This member has opened the chat.'),
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type Match = z.infer<typeof matchSchema>;

export const matchPageSchema = z.object({
  matches: z.array(matchSchema),
  nextCursor: z.string().nullable(),
});
export type MatchPage = z.infer<typeof matchPageSchema>;

export const matchSummarySchema = z.object({
  badgeCount: z
    .int()
    .describe('Matches with unread messages, plus open matches whose chat was never opened.'),
  unseenMatches: z.array(matchSchema).describe('The newest open matches with isSeen false.'),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;
