import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createQueryNumberSchema, createTextSchema, idSchema, timestampSchema } from './primitives';

export const sequenceSchema = z.int32().min(0);
export const messageBodySchema = createTextSchema('A message', TEXT_LIMITS.messageBody);

export const messageSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  senderId: idSchema,
  clientId: idSchema,
  sequence: z.int().describe('Counts from 1 in each match, without gaps.'),
  body: z.string().describe('Empty when isDeleted is true.'),
  isDeleted: z.boolean().describe('The sender deleted their account.'),
  hasMoneyReminder: z.boolean(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({ clientId: idSchema, body: messageBodySchema });

export const outgoingMessageSchema = newMessageSchema.extend({ matchId: idSchema });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const messageQuerySchema = z.object({
  since: createQueryNumberSchema(sequenceSchema)
    .optional()
    .describe('Returns the oldest page after this sequence.'),
  before: createQueryNumberSchema(sequenceSchema)
    .optional()
    .describe('Returns the newest page before this sequence.'),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z.object({
  messages: z.array(messageSchema).describe('In ascending sequence. The newest page by default.'),
  hasMore: z.boolean().describe('More messages follow (with since) or precede (without it).'),
});
export type MessagePage = z.infer<typeof messagePageSchema>;
